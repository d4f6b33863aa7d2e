import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { FloatingTabBar, TABS } from './FloatingTabBar';
import type { TabRoutes } from './routes';
import { SCREEN_LOADERS } from './screenLoaders';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator tabBar={(props) => <FloatingTabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} getComponent={SCREEN_LOADERS[name]} />
      ))}
    </Tabs.Navigator>
  );
}
