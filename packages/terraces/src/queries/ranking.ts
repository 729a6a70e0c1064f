import type { LatLon } from '@sunny/sun';
import type { Dataset } from '../dataset/Dataset';
import { distanceBetween } from '../distance';
import type { Match } from './ListResult';
import type { Moment } from './Moment';

/** A row that a list may show. */
export interface Candidate {
  readonly row: number;
  readonly distanceM: number;
  /** Known beforehand only where the list is sorted by it. */
  readonly untilMs?: number;
}

export function candidateOf(dataset: Dataset, row: number, from: LatLon): Candidate {
  return { row, distanceM: distanceBetween(from, dataset.placeOf(row)) };
}

/** The first few by longest stay where that is given, then by distance, then by id. */
export function bestOf(dataset: Dataset, candidates: Candidate[], limit: number): Candidate[] {
  const compare = (a: Candidate, b: Candidate) =>
    (b.untilMs ?? 0) - (a.untilMs ?? 0) ||
    a.distanceM - b.distanceM ||
    (dataset.idOf(a.row) < dataset.idOf(b.row) ? -1 : 1);
  return candidates.sort(compare).slice(0, limit);
}

export function matchOf(moment: Moment, { row, distanceM, untilMs }: Candidate): Match {
  const terrace = moment.dataset.terraceAt(row);
  return { terrace, distanceM, untilMs: untilMs ?? moment.untilOf(row) };
}
