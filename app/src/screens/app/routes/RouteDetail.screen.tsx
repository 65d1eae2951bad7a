import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { GpxButton } from '@/components/GpxButton';
import { MapCard } from '@/components/MapCard';
import { SyncBadge } from '@/components/SyncBadge';
import { ScrollPage } from '@/layouts/ScrollPage';
import type { ScreenProps } from '@/navigation/screens';
import { useAccount } from '@/stores/account.store';
import { useRouteLines, useSavedRoute } from '@/stores/routes.store';
import { BestTimes } from './components/BestTimes';
import { RouteActions } from './components/RouteActions';
import { RouteHeadline } from './components/RouteHeadline';
import { StartOnRouteButton } from './components/StartOnRouteButton';

export function RouteDetailScreen({
  navigation,
  route: { params },
}: ScreenProps<'RouteDetail'>): ReactNode {
  const { t } = useTranslation('routes');
  const { routes, sessions } = useAccount();
  const route = useSavedRoute(params.id);
  const lines = useRouteLines(params.id);

  if (!route) return <EmptyState icon={Trash} tone="muted" title={t('detail.gone')} />;
  const { id, name, distanceM, sourceSessionId } = route;

  function start(): void {
    const source = sourceSessionId === null ? null : sessions.find(sourceSessionId);
    navigation.navigate('Picker', { routeId: id, type: source?.type });
  }

  return (
    <ScrollPage footer={<StartOnRouteButton onStart={start} />}>
      <RouteHeadline name={name} distanceM={distanceM} />
      <SyncBadge item={route} onRetry={() => routes.retrySync(id)} />
      <MapCard lines={lines} />
      <BestTimes route={route} />
      <GpxButton from="routes" item={route} />
      <RouteActions route={route} />
    </ScrollPage>
  );
}
