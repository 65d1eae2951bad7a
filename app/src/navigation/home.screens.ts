import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ScreenTable } from './screen-table';
import { TabNavigator } from './TabNavigator';
import type { TabParams } from './tabs';

export type HomeParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
};

export const homeScreens: ScreenTable<HomeParams> = {
  Tabs: { component: TabNavigator, title: (t) => t('appName'), options: { headerShown: false } },
};
