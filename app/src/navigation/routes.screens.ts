import { RouteDetailScreen } from '@/screens/app/routes/RouteDetail.screen';
import { RoutesScreen } from '@/screens/app/routes/Routes.screen';
import { SharedRouteScreen } from '@/screens/app/routes/SharedRoute.screen';
import type { ScreenTable } from './screen-table';

export type RoutesParams = {
  Routes: undefined;
  RouteDetail: { id: string };
  SharedRoute: { id: string };
};

export const routesScreens: ScreenTable<RoutesParams> = {
  Routes: { component: RoutesScreen, title: (t) => t('routes:title') },
  RouteDetail: { component: RouteDetailScreen, title: (t) => t('routes:route') },
  SharedRoute: { component: SharedRouteScreen, title: (t) => t('routes:shared.title') },
};
