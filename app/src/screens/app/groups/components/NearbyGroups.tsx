import { useNavigation } from '@react-navigation/native';
import type { LatLng } from '@wayfellow/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { OfflineNotice } from '@/components/OfflineNotice';
import { PagedList } from '@/components/PagedList';
import { QueryView } from '@/components/QueryView';
import { Tag } from '@/components/Tag';
import { useFormat } from '@/lib/useFormat';
import { useIsOnline } from '@/stores/device.store';
import { useNearbyGroups } from '@/stores/groups.store';
import { useWhereabouts } from '../hooks/useWhereabouts';
import { GroupRow } from './GroupRow';
import { NoPosition } from './NoPosition';

export function NearbyGroups(): ReactNode {
  const query = useWhereabouts();
  return (
    <QueryView query={query}>
      {(whereabouts) =>
        whereabouts.point ? (
          <GroupsAround point={whereabouts.point} />
        ) : (
          <NoPosition
            reason={whereabouts.reason}
            isChecking={query.isFetching}
            onCheckAgain={query.refetch}
          />
        )
      }
    </QueryView>
  );
}

function GroupsAround({ point }: { point: LatLng }): ReactNode {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const format = useFormat();
  const query = useNearbyGroups(point);
  const isOnline = useIsOnline();
  return (
    <PagedList
      query={query}
      keyOf={({ id }) => id}
      header={isOnline ? undefined : <OfflineNotice />}
      renderItem={(group) => (
        <GroupRow
          group={group}
          fact={t('nearby.away', { distance: format.roundDistance(group.distanceM).text })}
          trailing={group.myRole ? <Tag label={t('joined')} tone="success" /> : undefined}
        />
      )}
      empty={
        <EmptyState
          icon={MapPin}
          title={t('nearby.empty.title')}
          message={t('nearby.empty.message')}
          action={{ label: t('form.newTitle'), onPress: () => navigation.navigate('NewGroup') }}
        />
      }
    />
  );
}
