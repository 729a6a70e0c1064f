import { daySpan, firstSampleWhere, isSunUp, type DateKey, type LatLon } from '@sunny/sun';
import type { Dataset } from '../dataset/Dataset';
import { AMSTERDAM, boxHolds } from '../distance';
import type { Filters } from './filters';
import type { ListResult } from './ListResult';
import { Surroundings, type NearbyCriteria } from './Surroundings';

/** The nearest terraces that have the wanted sun or shade and pass the filters, or why none do. */
export function findNearby(
  dataset: Dataset,
  query: NearbyCriteria & { readonly from: LatLon | null },
): ListResult {
  const { from, atMs } = query;
  if (!from || !boxHolds(dataset.info.bbox, from)) {
    // All times are Amsterdam's, so its sun also counts for someone far away.
    if (!isSunUp(AMSTERDAM, atMs)) return { state: 'sunDown' };
    return { state: from ? 'noData' : 'noLocation' };
  }
  const around = new Surroundings(dataset, from);
  const matches = around.listed(query).map((candidate) => around.matchOf(candidate, atMs));
  if (matches.length > 0) return { state: 'ok', matches };
  if (!isSunUp(from, atMs)) return { state: 'sunDown' };
  if (!around.hasTerraces()) return { state: 'noData' };
  return { state: 'none', emptiedBy: around.filtersToBlame(query) };
}

/** The first moment of a date at which Nearby lists anything. */
export function firstSunNear(
  dataset: Dataset,
  from: LatLon,
  date: DateKey,
  filters: Filters,
): number | null {
  const around = new Surroundings(dataset, from);
  const day = daySpan(date);
  const isListed = (atMs: number) => around.listed({ atMs, filters, limit: 1 }).length > 0;
  const firstMs = firstSampleWhere(day, isListed);
  return firstMs < day.endMs ? firstMs : null;
}
