import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { BreatheTab } from '../screens/tabs/BreatheTab';
import { FavoritesTab } from '../screens/tabs/FavoritesTab';
import { GuidedTab } from '../screens/tabs/GuidedTab';
import { HistoryTab } from '../screens/tabs/HistoryTab';
import { HomeTab } from '../screens/tabs/HomeTab';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen component={HomeTab} name="Home" />
      <Tab.Screen component={BreatheTab} name="Breathe" />
      <Tab.Screen component={GuidedTab} name="Guided" />
      <Tab.Screen component={HistoryTab} name="History" />
      <Tab.Screen component={FavoritesTab} name="Favorites" />
    </Tab.Navigator>
  );
}
