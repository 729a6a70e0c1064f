import { addDays, floorToSample, instantOf, SAMPLE_MS, wallClock } from '@sunny/sun';
import type { Dataset } from '@sunny/terraces';
import { emptyEntry } from './describeEntry';
import { fitEntries } from './fitEntries';
import type { WidgetSettings } from './sharedState';
import { timelineOf } from './timelineOf';
import type { WidgetEntry, WidgetTimeline } from './types';
import { watchEntries } from './watchEntries';

/** WidgetKit renders every entry ahead of time, and has been seen to give up at about 400. */
export const MAX_ENTRIES = 100;

export interface TimelineShape {
  readonly nowMs: number;
  readonly rowCount: number;
  /** For Android, which cannot schedule what comes next. */
  readonly isPresentOnly?: boolean;
}

/**
 * An entry for every change from now through tomorrow, or as far as fits. The last entry asks to
 * open the app, and shows only if the system has ignored the reload.
 */
export function buildTimeline(
  dataset: Dataset,
  settings: WidgetSettings,
  { nowMs, rowCount, isPresentOnly }: TimelineShape,
): WidgetTimeline {
  const nextMs = floorToSample(nowMs) + SAMPLE_MS;
  const endMs = isPresentOnly ? nextMs : instantOf(addDays(wallClock(nowMs).date, 2), 0);
  const entryAt = watchEntries(dataset, settings, rowCount);
  const present = entryAt(nowMs);
  const changes: WidgetEntry[] = [];
  for (let atMs = nextMs; atMs < endMs; atMs += SAMPLE_MS) {
    const entry = entryAt(atMs);
    if (entry !== (changes.at(-1) ?? present)) changes.push(entry);
  }

  const room = MAX_ENTRIES - 2;
  const fitted = fitEntries(changes, room);
  const end = emptyEntry(fitted[room]?.atMs ?? endMs, 'unavailable', settings.language);
  return timelineOf([present, ...fitted.slice(0, room), end], nowMs);
}
