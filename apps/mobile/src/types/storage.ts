import type { Forecast, GridCell } from '@sunny/weather';
import type { Favourite } from './favourite';
import type { Settings } from './settings';

export type StorageProblem = 'saveFailed' | 'loadFailed' | 'setAside' | 'newerVersion';

/** All that outlasts a restart. */
export interface StoredState {
  favourites: Favourite[];
  settings: Settings;
  forecasts: Record<GridCell, Forecast>;
}
