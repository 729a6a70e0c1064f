import type { SunInterval } from '@sunny/sun';
import type { Strings } from './en';
import { formatSpan } from './formatSpan';

/** A line for each interval, "Sun 11:15–15:45 (4 h 30 min)", or the one line "No direct sun". */
export function describeIntervals(intervals: readonly SunInterval[], { sun, time }: Strings) {
  if (intervals.length === 0) return [sun.none];
  return intervals.map(
    (each) => `${sun.interval(formatSpan(each))} (${time.duration(each.minutes)})`,
  );
}
