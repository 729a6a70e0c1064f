import { addDays, MINUTE_MS, wallClock, type DateKey } from './amsterdamTime';
import { formatTime } from './formatTime';
import { daySpan, firstSampleWhere, type Span } from './samples';
import type { LatLon } from './sunPosition';
import { isSunUp, sunStateAt, type Site } from './sunState';

export interface SunInterval extends Span {
  /** HH:MM in Amsterdam. */
  readonly start: string;
  readonly end: string;
  readonly minutes: number;
}

function toInterval(startMs: number, endMs: number): SunInterval {
  const minutes = (endMs - startMs) / MINUTE_MS;
  return { startMs, endMs, start: formatTime(startMs), end: formatTime(endMs), minutes };
}

/** Merges the consecutive samples of a day that pass a test. */
export function intervalsWhere(date: DateKey, test: (sampleMs: number) => boolean): SunInterval[] {
  const day = daySpan(date);
  const intervals: SunInterval[] = [];
  let startMs = firstSampleWhere(day, test);
  while (startMs < day.endMs) {
    const endMs = firstSampleWhere({ startMs, endMs: day.endMs }, (sampleMs) => !test(sampleMs));
    intervals.push(toInterval(startMs, endMs));
    startMs = firstSampleWhere({ startMs: endMs, endMs: day.endMs }, test);
  }
  return intervals;
}

export function sunIntervals(site: Site, date: DateKey): SunInterval[] {
  return intervalsWhere(date, (sampleMs) => sunStateAt(site, sampleMs) === 'sunny');
}

/** From that date's sunrise to its sunset, in whole samples. Empty in a polar night. */
export function daylight(place: LatLon, date: DateKey): SunInterval {
  const [first] = intervalsWhere(date, (sampleMs) => isSunUp(place, sampleMs));
  const { startMs } = daySpan(date);
  return first ?? toInterval(startMs, startMs);
}

/** The interval that is running at a moment, else the next one that day. */
export function comingSun(site: Site, epochMs: number): SunInterval | undefined {
  return sunIntervals(site, wallClock(epochMs).date).find(({ endMs }) => endMs > epochMs);
}

/** The running interval, else the next one today, else tomorrow's first. */
export function nextSun(site: Site, epochMs: number): SunInterval | null {
  const tomorrow = addDays(wallClock(epochMs).date, 1);
  return comingSun(site, epochMs) ?? sunIntervals(site, tomorrow)[0] ?? null;
}
