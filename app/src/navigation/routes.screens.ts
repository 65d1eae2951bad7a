import { SharedRouteScreen } from '@/screens/app/routes/SharedRoute.screen';
import type { ScreenTable } from './screen-table';

export type RoutesParams = {
  SharedRoute: { id: string };
};

export const routesScreens: ScreenTable<RoutesParams> = {
  SharedRoute: { component: SharedRouteScreen, title: (t) => t('routes:shared.title') },
};
