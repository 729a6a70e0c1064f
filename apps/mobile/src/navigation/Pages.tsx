import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useDataset } from '../contexts/DatasetContext';
import { useStrings } from '../contexts/LanguageContext';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { FiltersPage } from '../pages/Filters/FiltersPage';
import { ListPage } from '../pages/List/ListPage';
import { NearbyPage } from '../pages/Nearby/NearbyPage';
import { TerracePage } from '../pages/Terrace/TerracePage';
import type { StackRoutes } from '../types/routes';
import { STACK_PRESENTATION, stackScene } from './scenes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

export function Pages() {
  const strings = useStrings();
  const dataset = useDataset();
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack.Navigator
      screenLayout={stackScene}
      screenOptions={{
        headerShown: false,
        animation,
        presentation: STACK_PRESENTATION,
        // From iOS 26 a swipe anywhere goes back by default, which would take over a drag of the slider.
        fullScreenGestureEnabled: false,
      }}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen
        name="Nearby"
        component={NearbyPage}
        options={{ title: strings.lists.nearby }}
      />
      <Stack.Screen name="List" component={ListPage} options={{ title: strings.lists.inView }} />
      <Stack.Screen
        name="Filters"
        component={FiltersPage}
        options={{ title: strings.filters.title }}
      />
      <Stack.Screen
        name="Terrace"
        component={TerracePage}
        options={({ route }) => ({ title: dataset.byId(route.params.terraceId)?.name })}
      />
    </Stack.Navigator>
  );
}
