import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '@/components/OfflineNotice';
import { PagedList } from '@/components/PagedList';
import { useChallengePages } from '@/stores/challenges.store';
import { useIsOnline } from '@/stores/device.store';
import { ChallengeCard } from './ChallengeCard';

interface ChallengeListProps {
  show: 'active' | 'ended';
  groupId?: string;
  header?: ReactElement;
  empty: ReactElement;
}

export function ChallengeList({ show, groupId, header, empty }: ChallengeListProps): ReactNode {
  const { t } = useTranslation('challenges');
  const isOnline = useIsOnline();
  const query = useChallengePages(show, groupId);
  const offlineHeader = (
    <>
      <OfflineNotice message={t('offline')} />
      {header}
    </>
  );

  return (
    <PagedList
      query={query}
      keyOf={({ id }) => id}
      renderItem={(challenge) => <ChallengeCard challenge={challenge} />}
      header={isOnline ? header : offlineHeader}
      empty={empty}
    />
  );
}
