import { MINUTES_PER_DAY, wallClock, type DateKey, type Span } from '@sunny/sun';
import type { ViewStyle } from 'react-native';

/** How far along a day's wall clock an instant lies, from 0 to 100. */
export function percentOfDay(epochMs: number, date: DateKey): number {
  const clock = wallClock(epochMs);
  if (clock.date !== date) return clock.date < date ? 0 : 100;
  return (100 * clock.minuteOfDay) / MINUTES_PER_DAY;
}

/** The part of a day's strip that a span covers. */
export const stretchOf = ({ startMs, endMs }: Span, date: DateKey): ViewStyle => ({
  position: 'absolute',
  top: 0,
  bottom: 0,
  left: `${percentOfDay(startMs, date)}%`,
  right: `${100 - percentOfDay(endMs, date)}%`,
});
