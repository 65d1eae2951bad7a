import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useOpenPendingInvite } from '@/screens/app/invites/hooks/useOpenPendingInvite';
import { BrandSlab } from './components/BrandSlab';
import { TabSlab } from './components/TabSlab';
import { tabs, type TabParams } from './tabs';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  useOpenPendingInvite();

  return (
    <>
      <BrandSlab />
      <Tabs.Navigator
        tabBar={(props) => <TabSlab {...props} />}
        screenOptions={{ headerShown: false }}
      >
        {tabs.map(({ name, component }) => (
          <Tabs.Screen key={name} name={name} component={component} />
        ))}
      </Tabs.Navigator>
    </>
  );
}
