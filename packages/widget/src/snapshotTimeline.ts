import { formatTime, instantOf, wallClock } from '@sunny/sun';
import { describeEntry, emptyEntry } from './describeEntry';
import type { SharedState } from './sharedState';
import { timelineOf } from './timelineOf';
import type { WidgetTimeline } from './types';
import { wording } from './wording';

/** For when the terraces cannot be read: the app's last answer, for as long as it is true. */
export function snapshotTimeline(state: SharedState, nowMs: number): WidgetTimeline {
  const { terraceId, sunUntil, computedAt, isDemo } = state.snapshot;
  const unavailableFrom = (atMs: number) => emptyEntry(atMs, 'unavailable', state.language);
  if (terraceId === null || sunUntil === null) return timelineOf([unavailableFrom(nowMs)], nowMs);

  const computedMs = Date.parse(computedAt);
  const untilMinute = Number(sunUntil.slice(0, 2)) * 60 + Number(sunUntil.slice(3));
  const untilMs = instantOf(wallClock(computedMs).date, untilMinute);
  if (nowMs < computedMs || nowMs >= untilMs) return timelineOf([unavailableFrom(nowMs)], nowMs);

  const spots = [{ ...state.snapshot, terraceId, sunUntil }];
  const remark = wording[state.language].asOf(formatTime(computedMs));
  const entry = describeEntry(nowMs, { spots, isDemo, remark }, state);
  return timelineOf([entry, unavailableFrom(untilMs)], nowMs);
}
