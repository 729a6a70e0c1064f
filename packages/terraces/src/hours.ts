import { firstSampleWhere, floorToSample, intervalsWhere, minuteOfWeekAt } from '@sunny/sun';
import { MINUTE_MS, MINUTES_PER_DAY, type DateKey, type Span } from '@sunny/sun';
import type { Terrace, WeeklyHours } from './model';

export type OpenState = 'open' | 'closed' | 'unknown';
type Venue = Pick<Terrace, 'hours' | 'permitHours'>;

function covers(hours: WeeklyHours, minuteOfWeek: number): boolean {
  for (const span of hours) if (minuteOfWeek < span[1]) return minuteOfWeek >= span[0];
  return false;
}

/** Permit hours only limit: they never say "open". */
export function openStateOfWeek({ hours, permitHours }: Venue, minuteOfWeek: number): OpenState {
  if (permitHours && !covers(permitHours, minuteOfWeek)) return 'closed';
  if (!hours) return 'unknown';
  return covers(hours, minuteOfWeek) ? 'open' : 'closed';
}

/** Judged at the moment's sample, like the sun. */
export function openState(venue: Venue, epochMs: number): OpenState {
  return openStateOfWeek(venue, minuteOfWeekAt(floorToSample(epochMs)));
}

const closedTest = (venue: Venue) => (sampleMs: number) => openState(venue, sampleMs) === 'closed';

/** The parts of a day on which the terrace is known to be closed. */
export function closedSpans(venue: Venue, date: DateKey): Span[] {
  return intervalsWhere(date, closedTest(venue)).map(({ startMs, endMs }) => ({ startMs, endMs }));
}

/** When the venue or its terrace next closes. Null if it is closed, or stays open for 24 hours. */
export function closesAt(venue: Venue, epochMs: number): number | null {
  const startMs = floorToSample(epochMs);
  const endMs = startMs + MINUTES_PER_DAY * MINUTE_MS;
  const closesMs = firstSampleWhere({ startMs, endMs }, closedTest(venue));
  return closesMs === startMs || closesMs === endMs ? null : closesMs;
}
