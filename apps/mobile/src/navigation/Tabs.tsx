import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useStrings } from '../contexts/LanguageContext';
import { FavouritesPage } from '../pages/Favourites/FavouritesPage';
import { MapPage } from '../pages/Map/MapPage';
import { SettingsPage } from '../pages/Settings/SettingsPage';
import type { TabRoutes } from '../types/routes';
import { tabScene } from './scenes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function Tabs() {
  const { tabs } = useStrings();
  return (
    <Tab.Navigator tabBar={tabBar} screenLayout={tabScene} screenOptions={{ headerShown: false }}>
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
