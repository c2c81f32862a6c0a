import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import type { TabParamList } from '@/lib/routes';

import { TabBar } from './tab-bar/TabBar';
import { TAB_SCREENS } from './tabs';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Directory" component={TAB_SCREENS.Directory} />
      <Tab.Screen name="Community" component={TAB_SCREENS.Community} />
      <Tab.Screen name="Messages" component={TAB_SCREENS.Messages} />
      <Tab.Screen name="Profile" component={TAB_SCREENS.Profile} />
    </Tab.Navigator>
  );
}
