import { instantOf, MINUTE_MS, MINUTES_PER_DAY, wallClock } from '@sunny/sun';
import type { WidgetTimeline } from './types';

const MIN_RELOAD_MS = 15 * MINUTE_MS;

/**
 * Asks for a reload at midnight, when there is a new tomorrow, or halfway through the entries if
 * that is sooner: the system may grant it hours late.
 */
export function timelineOf(entries: WidgetTimeline['entries'], nowMs: number): WidgetTimeline {
  const midnightMs = instantOf(wallClock(nowMs).date, MINUTES_PER_DAY);
  const lastMs = entries.at(-1)?.atMs ?? nowMs;
  const halfwayMs = lastMs > nowMs ? Math.floor((nowMs + lastMs) / 2) : Infinity;
  return { entries, reloadAtMs: Math.max(nowMs + MIN_RELOAD_MS, Math.min(midnightMs, halfwayMs)) };
}
