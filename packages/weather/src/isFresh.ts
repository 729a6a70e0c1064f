import { HOUR_MS, wallClock } from '@sunny/sun';
import type { Forecast } from './forecast';

/** A forecast lasts 60 minutes, and ends with its day, since it then lacks the new tomorrow. */
export function isFresh({ fetchedAtMs }: Forecast, nowMs: number): boolean {
  const ageMs = nowMs - fetchedAtMs;
  return ageMs >= 0 && ageMs < HOUR_MS && wallClock(fetchedAtMs).date === wallClock(nowMs).date;
}
