import { formatTime, type LatLon } from '@sunny/sun';
import { DEFAULT_FILTERS, findNearby, type Dataset, type Terrace } from '@sunny/terraces';
import type { WidgetSnapshot } from './sharedState';

/** A terrace in the sun, before it is put into words. */
export interface Spot extends Pick<WidgetSnapshot, 'name' | 'distanceM' | 'doubt'> {
  readonly terraceId: string;
  /** HH:MM in Amsterdam. */
  readonly sunUntil: string;
}

function doubtOf({ confirmed, position }: Terrace): Spot['doubt'] {
  if (confirmed === false) return 'unconfirmed';
  return position === 'estimated' ? 'estimated' : null;
}

/** The app's own Nearby under its default filters, so that the two cannot disagree. */
export function sunnySpots(dataset: Dataset, from: LatLon, atMs: number, limit: number) {
  const result = findNearby(dataset, { from, atMs, filters: DEFAULT_FILTERS, limit });
  const matches = result.state === 'ok' ? result.matches : [];
  const spots = matches.map(({ terrace, distanceM, untilMs }): Spot => ({
    terraceId: terrace.id,
    name: terrace.name,
    distanceM,
    sunUntil: formatTime(untilMs),
    doubt: doubtOf(terrace),
  }));
  return { state: result.state, spots };
}
