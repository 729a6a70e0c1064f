import { HOUR_MS, type Span } from '@sunny/sun';
import type { Forecast } from './forecast';
import { skyOf } from './skyOf';

/** The parts of a terrace's sunny intervals that are forecast to be mostly clear. */
export function bestHours(intervals: readonly Span[], forecast: Forecast | null): Span[] {
  const clearHours = (forecast?.hours ?? []).filter((h) => skyOf(h.cloudCoverPct) === 'clear');
  const best: Span[] = [];
  for (const interval of intervals) {
    for (const hour of clearHours) {
      const startMs = Math.max(interval.startMs, hour.startMs);
      const endMs = Math.min(interval.endMs, hour.startMs + HOUR_MS);
      if (startMs >= endMs) continue;
      const previous = best.at(-1);
      const joined = previous?.endMs === startMs ? best.pop() : undefined;
      best.push({ startMs: joined?.startMs ?? startMs, endMs });
    }
  }
  return best;
}
