import { instantOf, MINUTE_MS, MINUTES_PER_DAY, wallClock, type DateKey } from './amsterdamTime';

export const SAMPLE_MINUTES = 5;
export const SAMPLE_MS = SAMPLE_MINUTES * MINUTE_MS;

/** A stretch of time that excludes its end. */
export interface Span {
  readonly startMs: number;
  readonly endMs: number;
}

/** Every moment is judged at its sample, so that pin, row, detail and widget agree. */
export function floorToSample(epochMs: number): number {
  return Math.floor(epochMs / SAMPLE_MS) * SAMPLE_MS;
}

/** Midnight to midnight in Amsterdam: 23, 24 or 25 hours. */
export function daySpan(date: DateKey): Span {
  return { startMs: instantOf(date, 0), endMs: instantOf(date, MINUTES_PER_DAY) };
}

/** From a moment's sample to the next midnight. */
export function restOfDay(epochMs: number): Span {
  return { startMs: floorToSample(epochMs), endMs: daySpan(wallClock(epochMs).date).endMs };
}

/** The first sample of a span that passes a test, or the span's end. */
export function firstSampleWhere(span: Span, test: (sampleMs: number) => boolean): number {
  for (let sampleMs = span.startMs; sampleMs < span.endMs; sampleMs += SAMPLE_MS) {
    if (test(sampleMs)) return sampleMs;
  }
  return span.endMs;
}
