import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform } from 'react-native';
import { useStrings } from '../contexts/LanguageContext';
import { FavouritesPage } from '../pages/Favourites/FavouritesPage';
import { MapPage } from '../pages/Map/MapPage';
import { SettingsPage } from '../pages/Settings/SettingsPage';
import type { TabRoutes } from '../types/routes';
import { tabScene } from './scenes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
/** A browser's Back retraces every step. Android's goes to the first tab. */
const BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'firstRoute';
const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function Tabs() {
  const { tabs } = useStrings();
  return (
    <Tab.Navigator
      tabBar={tabBar}
      backBehavior={BACK_BEHAVIOR}
      screenLayout={tabScene}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Map" component={MapPage} options={{ title: tabs.map }} />
      <Tab.Screen
        name="Favourites"
        component={FavouritesPage}
        options={{ title: tabs.favourites }}
      />
      <Tab.Screen name="Settings" component={SettingsPage} options={{ title: tabs.settings }} />
    </Tab.Navigator>
  );
}
