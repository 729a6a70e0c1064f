import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  Map: undefined;
  Favourites: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Nearby: undefined;
  List: undefined;
  Filters: undefined;
  /** `atMs` is the moment that a shared link asks for. */
  Terrace: { terraceId: string; atMs?: number };
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged, so it cannot be an alias
    interface RootParamList extends StackRoutes {}
  }
}
