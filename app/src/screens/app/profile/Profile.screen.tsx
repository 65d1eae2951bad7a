import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SignInAgainNotice } from '@/components/SignInAgainNotice';
import { Text } from '@/components/Text';
import { TotalsOverview } from '@/components/TotalsOverview';
import { ScrollPage } from '@/layouts/ScrollPage';
import { useUnsyncedCount, useUser } from '@/stores/account.store';
import { useSessionTotals } from '@/stores/sessions.store';
import { useSignOut } from './hooks/useSignOut';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation('profile');
  const { displayName, contact } = useUser();
  const totals = useSessionTotals(null);
  const unsyncedCount = useUnsyncedCount();
  const signOut = useSignOut();
  return (
    <ScrollPage>
      <View className="items-center gap-3 py-2">
        <Avatar name={displayName} size={88} />
        <View className="w-full gap-0.5">
          <Text variant="title" className="text-center text-2xl">
            {displayName}
          </Text>
          <Text tone="muted" className="text-center">
            {contact}
          </Text>
        </View>
      </View>
      <SignInAgainNotice />
      <Card title={t('allTime')}>
        <TotalsOverview totals={totals} />
      </Card>
      <RowGroup>
        {unsyncedCount === 0 ? (
          <Row icon={CloudCheck} title={t('synced')} />
        ) : (
          <Row icon={CloudUpload} title={t('unsynced', { count: unsyncedCount })} />
        )}
        <Row
          icon={LogOut}
          title={t('signOut.action')}
          tone="danger"
          trailing={null}
          onPress={signOut}
        />
      </RowGroup>
    </ScrollPage>
  );
}
