import { sunIntervals, wallClock, type SunInterval } from '@sunny/sun';
import type { Terrace } from '@sunny/terraces';

/** The interval that is running at a moment, else the next one that day. */
export const comingSun = (terrace: Terrace, atMs: number): SunInterval | undefined =>
  sunIntervals(terrace, wallClock(atMs).date).find((interval) => interval.endMs > atMs);
