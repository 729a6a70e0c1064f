import { addDays, floorToSample, instantOf, SAMPLE_MS, wallClock } from '@sunny/sun';
import type { Dataset } from '@sunny/terraces';
import { emptyEntry } from './describeEntry';
import { entryAt } from './entryAt';
import type { WidgetSettings } from './sharedState';
import { timelineOf } from './timelineOf';
import type { WidgetEntry, WidgetTimeline } from './types';

/** WidgetKit renders every entry ahead of time, and has been seen to give up at about 400. */
export const MAX_ENTRIES = 100;

export interface TimelineShape {
  readonly nowMs: number;
  readonly rowCount: number;
  /** At least 2, because the last entry only marks the end. */
  readonly maxEntries?: number;
}

const looksOf = ({ headline, note, rows }: WidgetEntry) => JSON.stringify([headline, note, rows]);

/**
 * An entry for every change from now through tomorrow. Where those are too many, the timeline ends
 * at the first change that does not fit. Its last entry asks to open the app, and shows only if
 * the system has ignored the reload.
 */
export function buildTimeline(
  dataset: Dataset,
  settings: WidgetSettings,
  { nowMs, rowCount, maxEntries = MAX_ENTRIES }: TimelineShape,
): WidgetTimeline {
  const endMs = instantOf(addDays(wallClock(nowMs).date, 2), 0);
  const entries: [WidgetEntry, ...WidgetEntry[]] = [entryAt(dataset, settings, nowMs, rowCount)];
  let shown = looksOf(entries[0]);
  let atMs = floorToSample(nowMs) + SAMPLE_MS;
  for (; atMs < endMs; atMs += SAMPLE_MS) {
    const entry = entryAt(dataset, settings, atMs, rowCount);
    const looks = looksOf(entry);
    if (looks === shown) continue;
    if (entries.length === maxEntries - 1) break;
    entries.push(entry);
    shown = looks;
  }
  return timelineOf([...entries, emptyEntry(atMs, 'unavailable', settings.language)], nowMs);
}
