import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { FixedPage } from '@/layouts/FixedPage';
import type { ScreenProps } from '@/navigation/screens';
import { ChallengeList } from './components/ChallengeList';

export function EndedChallengesScreen({ route }: ScreenProps<'EndedChallenges'>): ReactNode {
  const { t } = useTranslation('challenges');
  return (
    <FixedPage>
      <ChallengeList
        show="ended"
        groupId={route.params.groupId}
        empty={<EmptyState icon={Flag} title={t('ended.none')} message={t('ended.noneMessage')} />}
      />
    </FixedPage>
  );
}
