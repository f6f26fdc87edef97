import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useUnreadCount } from '@/api/hooks/conversations';
import { ConversationListScreen } from '@/screens/chat/ConversationListScreen';
import { CommunityListScreen } from '@/screens/communities/CommunityListScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { LibraryScreen } from '@/screens/library/LibraryScreen';
import { SearchScreen } from '@/screens/search/SearchScreen';

import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function MainTabs() {
  const unreadCount = useUnreadCount();

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Library" getComponent={() => LibraryScreen} />
      <Tab.Screen
        name="Chats"
        getComponent={() => ConversationListScreen}
        options={{ tabBarBadge: unreadCount || undefined }}
      />
      <Tab.Screen name="Communities" getComponent={() => CommunityListScreen} />
      <Tab.Screen name="Search" getComponent={() => SearchScreen} />
    </Tab.Navigator>
  );
}
