import { isSunUp, type LatLon } from '@sunny/sun';
import type { Dataset } from '../dataset/Dataset';
import { AMSTERDAM } from '../distance';
import type { Bbox } from '../model';
import { wantedState, type Filters } from './filters';
import { filtersToBlame } from './filtersToBlame';
import type { ListResult } from './ListResult';
import { Moment } from './Moment';
import { bestOf, matchOf } from './ranking';
import { longestRows, nearestRows } from './shortlists';

interface ViewQuery {
  readonly bounds: Bbox;
  /** Distances are from here. */
  readonly from: LatLon;
  readonly atMs: number;
  readonly filters: Filters;
  readonly sort: 'distance' | 'longest';
  readonly limit: number;
}

/** The terraces in a box that Nearby would accept. `total` counts them all, whatever the limit. */
export function listInView(dataset: Dataset, query: ViewQuery): ListResult & { total: number } {
  const { bounds, from, atMs, filters, sort, limit } = query;
  const moment = new Moment(dataset, atMs);
  const rows = dataset.rowsIn(bounds);
  if (rows.length === 0)
    return { state: isSunUp(AMSTERDAM, atMs) ? 'noData' : 'sunDown', total: 0 };

  const state = wantedState(filters);
  const wanted = moment.rowsInState(rows, state);
  const listed = wanted.filter((row) => moment.passesAll(row, filters));
  const total = listed.length;
  const shortlist = sort === 'longest' ? longestRows : nearestRows;
  const candidates = shortlist(dataset, listed, { from, limit, atMs, state });
  const matches = bestOf(dataset, candidates, limit).map((best) => matchOf(moment, best));
  if (total > 0) return { state: 'ok', matches, total };
  if (rows.every((row) => moment.stateOf(row) === 'night')) return { state: 'sunDown', total };
  return { state: 'none', emptiedBy: filtersToBlame(moment, wanted, filters), total };
}
