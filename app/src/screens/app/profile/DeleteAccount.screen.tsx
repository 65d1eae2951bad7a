import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { OfflineNotice } from '@/components/OfflineNotice';
import { RowGroup } from '@/components/RowGroup';
import { SignInAgainNotice } from '@/components/SignInAgainNotice';
import { ScrollPage } from '@/layouts/ScrollPage';
import { Prompt } from '@/screens/onboarding/components/Prompt';
import { useUser } from '@/stores/account.store';
import { ExportRow } from './components/ExportRow';
import { PointsCard } from './components/PointsCard';
import { useDeleteAccount } from './hooks/useDeleteAccount';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation('profile');
  const { contact } = useUser();
  const { askToDelete, isDeleting } = useDeleteAccount();
  return (
    <ScrollPage
      footer={
        <Button
          label={t('deletion.action')}
          variant="danger"
          size="lg"
          isBusy={isDeleting}
          onPress={askToDelete}
        />
      }
    >
      <OfflineNotice message={t('deletion.offline')} />
      <SignInAgainNotice />
      <Prompt headline={t('deletion.headline')} message={t('deletion.about', { contact })} />
      <RowGroup>
        <ExportRow />
      </RowGroup>
      <PointsCard icon={Trash} tone="danger" words={t('deletion.goes', { returnObjects: true })} />
      <PointsCard icon={Users} tone="muted" words={t('deletion.stays', { returnObjects: true })} />
    </ScrollPage>
  );
}
