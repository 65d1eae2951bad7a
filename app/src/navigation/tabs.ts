import type { i18n } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import type { ComponentType } from 'react';
import { CompeteScreen } from '@/screens/app/compete/Compete.screen';
import { GroupsScreen } from '@/screens/app/groups/Groups.screen';
import { HistoryScreen } from '@/screens/app/history/History.screen';
import { HomeScreen } from '@/screens/app/home/Home.screen';

export type TabParams = {
  Home: undefined;
  History: undefined;
  Groups: undefined;
  Compete: { section: 'challenges' | 'events' } | undefined;
};

export interface Tab {
  name: keyof TabParams;
  component: ComponentType;
  icon: LucideIcon;
  title(t: i18n['t']): string;
}

/** In the bar's order. Start goes in the middle. */
export const tabs: Tab[] = [
  { name: 'Home', component: HomeScreen, icon: House, title: (t) => t('tabs.home') },
  { name: 'History', component: HistoryScreen, icon: ChartColumn, title: (t) => t('tabs.history') },
  { name: 'Groups', component: GroupsScreen, icon: Users, title: (t) => t('tabs.groups') },
  { name: 'Compete', component: CompeteScreen, icon: Trophy, title: (t) => t('tabs.compete') },
];
