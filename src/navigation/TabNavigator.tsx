import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { ErrorBoundary } from '@/components/ui';
import type { TabParamList } from '@/lib/routes';
import { MessagesScreen } from '@/screens/chat/MessagesScreen';
import { CommunityScreen } from '@/screens/community/CommunityScreen';
import { DirectoryScreen } from '@/screens/directory/DirectoryScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';

import { TabBar } from './tab-bar/TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Directory" component={DirectoryScreen} />
      <Tab.Screen name="Community" component={CommunityScreen} />
      <Tab.Screen name="Messages" component={MessagesScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
