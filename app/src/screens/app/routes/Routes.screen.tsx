import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import RouteIcon from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { OfflineNotice } from '@/components/OfflineNotice';
import { FixedPage } from '@/layouts/FixedPage';
import { PAGE_PADDING } from '@/layouts/page';
import type { ScreenProps } from '@/navigation/screens';
import { useAccount } from '@/stores/account.store';
import { useIsOnline } from '@/stores/device.store';
import { useRoutePages } from '@/stores/routes.store';
import { RouteRow } from './components/RouteRow';

export function RoutesScreen({ navigation }: ScreenProps<'Routes'>): ReactNode {
  const { t } = useTranslation('routes');
  const { sync } = useAccount();
  const isOnline = useIsOnline();
  const { rows, loadMore } = useRoutePages();
  const refresh = useMutation({ mutationFn: () => sync.syncNow() });

  const offline = (
    <View className="pb-3">
      <OfflineNotice message={t('offline')} />
    </View>
  );

  const empty = (
    <EmptyState
      icon={RouteIcon}
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        label: t('empty.action'),
        onPress: () => navigation.popTo('Tabs', { screen: 'History' }),
      }}
    />
  );

  return (
    <FixedPage>
      <FlashList
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View className="pb-3">
            <RouteRow route={item} />
          </View>
        )}
        ListHeaderComponent={isOnline ? null : offline}
        ListEmptyComponent={empty}
        onEndReached={loadMore}
        refreshing={refresh.isPending}
        onRefresh={refresh.mutate}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={PAGE_PADDING}
      />
    </FixedPage>
  );
}
