import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '@/components/Row';
import { SyncBadge } from '@/components/SyncBadge';
import { TrackThumbnail } from '@/components/TrackThumbnail';
import type { SavedRoute } from '@/database/routes.table';
import { useFormat } from '@/lib/useFormat';
import { useAccount } from '@/stores/account.store';

export function RouteRow({ route }: { route: SavedRoute }): ReactNode {
  const { t } = useTranslation('routes');
  const navigation = useNavigation();
  const { routes } = useAccount();
  const format = useFormat();
  const { id, name, distanceM, createdAt, thumbnail, syncState } = route;

  return (
    <View className="overflow-hidden rounded-3xl bg-surface">
      <Row
        leading={<TrackThumbnail polylines={thumbnail} />}
        title={name}
        detail={t('detail.summary', {
          distance: format.distance(distanceM).text,
          day: format.day(createdAt),
        })}
        onPress={() => navigation.navigate('RouteDetail', { id })}
      />
      {syncState !== 'synced' && (
        <View className="px-4 pb-3">
          <SyncBadge item={route} onRetry={() => routes.retrySync(id)} />
        </View>
      )}
    </View>
  );
}
