import type { SunState } from '@sunny/sun';
import type { Category } from '../model';

export interface Filters {
  readonly mode: 'sun' | 'shade';
  readonly minStayMinutes: 0 | 30 | 60 | 120;
  /** Empty means all. */
  readonly categories: readonly Category[];
  /** Skips venues known to be closed. Unknown hours count as open. */
  readonly openOnly: boolean;
  readonly confirmedOnly: boolean;
}

export type FilterName = Exclude<keyof Filters, 'mode'>;

export const DEFAULT_FILTERS: Filters = {
  mode: 'sun',
  minStayMinutes: 0,
  categories: [],
  openOnly: true,
  confirmedOnly: false,
};

export const wantedState = ({ mode }: Filters): SunState => (mode === 'sun' ? 'sunny' : 'shade');
