import type { Terrace } from '../model';
import type { FilterName } from './filters';

export interface Match {
  readonly terrace: Terrace;
  readonly distanceM: number;
  /** When its sun ends or, in shade mode, its shade. */
  readonly untilMs: number;
}

export type ListResult =
  | { readonly state: 'ok'; readonly matches: Match[] }
  | { readonly state: 'sunDown' | 'noLocation' | 'noData' }
  /** `emptiedBy` is empty when no filter is to blame. */
  | { readonly state: 'none'; readonly emptiedBy: FilterName[] };
