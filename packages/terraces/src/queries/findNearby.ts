import { daySpan, firstSampleWhere, isSunUp, sunPosition, floorToSample } from '@sunny/sun';
import type { DateKey, LatLon } from '@sunny/sun';
import type { Dataset } from '../dataset/Dataset';
import { AMSTERDAM, boxAround, boxHolds } from '../distance';
import type { Filters } from './filters';
import { filtersToBlame } from './filtersToBlame';
import type { ListResult } from './ListResult';
import { Moment } from './Moment';
import { bestMatches, candidateOf } from './ranking';

export const NEARBY_RADIUS_M = 3000;
/** In a town the first circle nearly always holds enough, and the rest is never read. */
const RADII_M = [200, 750, NEARBY_RADIUS_M];
/** The sun stands at most 0.03° higher within the radius. Below this it is night in all of it. */
const NIGHT_ALL_AROUND_DEG = -0.05;

interface NearbyQuery {
  readonly from: LatLon | null;
  readonly atMs: number;
  readonly filters: Filters;
  readonly limit?: number;
  readonly exceptId?: string;
}

function searchOutwards(dataset: Dataset, from: LatLon, query: NearbyQuery): ListResult {
  const { atMs, filters, limit = 3, exceptId } = query;
  const moment = new Moment(dataset, atMs);
  const isOther = (row: number) => exceptId === undefined || dataset.idOf(row) !== exceptId;
  let rows: number[] = [];
  let wanted: number[] = [];
  for (const radiusM of RADII_M) {
    rows = dataset.rowsIn(boxAround(from, radiusM));
    wanted = moment.rowsInWantedState(rows, filters).filter(isOther);
    const candidates = wanted
      .filter((row) => moment.passesAll(row, filters))
      .map((row) => candidateOf(dataset, row, from))
      .filter(({ distanceM }) => distanceM <= radiusM);
    if (candidates.length >= (radiusM < NEARBY_RADIUS_M ? limit : 1)) {
      return { state: 'ok', matches: bestMatches(moment, candidates, limit) };
    }
  }

  if (!isSunUp(from, atMs)) return { state: 'sunDown' };
  const isNear = (row: number) => candidateOf(dataset, row, from).distanceM <= NEARBY_RADIUS_M;
  if (!rows.some(isNear)) return { state: 'noData' };
  return { state: 'none', emptiedBy: filtersToBlame(moment, wanted.filter(isNear), filters) };
}

/** The nearest terraces that have the wanted sun or shade and pass the filters. */
export function findNearby(dataset: Dataset, query: NearbyQuery): ListResult {
  const { from, atMs } = query;
  if (!from || !boxHolds(dataset.info.bbox, from)) {
    // All times are Amsterdam's, so its sun also counts for someone far away.
    if (!isSunUp(AMSTERDAM, atMs)) return { state: 'sunDown' };
    return { state: from ? 'noData' : 'noLocation' };
  }
  const isNight = sunPosition(floorToSample(atMs), from).elevationDeg < NIGHT_ALL_AROUND_DEG;
  return isNight ? { state: 'sunDown' } : searchOutwards(dataset, from, query);
}

/** The first moment of a date at which Nearby lists anything. */
export function firstSunNear(
  dataset: Dataset,
  from: LatLon,
  date: DateKey,
  filters: Filters,
): number | null {
  const day = daySpan(date);
  const firstMs = firstSampleWhere(
    day,
    (atMs) => findNearby(dataset, { from, atMs, filters, limit: 1 }).state === 'ok',
  );
  return firstMs < day.endMs ? firstMs : null;
}
