import type { LatLon } from '@sunny/sun';
import type { Dataset, Language } from '@sunny/terraces';
import { buildTimeline, type TimelineShape } from './buildTimeline';
import { emptyEntry } from './describeEntry';
import { parseSharedState } from './sharedState';
import { snapshotTimeline } from './snapshotTimeline';
import { timelineOf } from './timelineOf';
import type { EmptyState, WidgetTimeline } from './types';

export interface TimelineRequest extends TimelineShape {
  /** What the app stored; empty if it never ran. */
  readonly shared: string;
  /** The phone's language, for when the app has not said which it uses. */
  readonly language: Language;
}

/** The widget's whole job. Whatever is missing or damaged, there is something true to draw. */
export function timelineFromShared(
  request: TimelineRequest,
  openTerracesNear: (place: LatLon) => Dataset,
): WidgetTimeline {
  const { shared, nowMs, language } = request;
  const state = parseSharedState(shared);
  const only = (empty: EmptyState) =>
    timelineOf([emptyEntry(nowMs, empty, state?.language ?? language)], nowMs);
  if (!state) return only(shared === '' ? 'noLocation' : 'unavailable');
  if (!state.location) return only('noLocation');

  try {
    return buildTimeline(openTerracesNear(state.location), state, request);
  } catch {
    return snapshotTimeline(state, nowMs);
  }
}
