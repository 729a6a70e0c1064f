import { makeDataset } from '@sunny/terraces/testing';
import { MAX_ROWS, SHARED_STATE_KEY, timelineFromShared } from '@sunny/widget';
import { fakeWidgetHost } from './fakes/fakeWidgetHost';
import { TOWN } from './town';

/** What the iOS widget shows at a moment, from a timeline made now of what the app shared. */
export function widgetAt(atMs: number, terraces = TOWN) {
  const shared = fakeWidgetHost.appGroup.get(SHARED_STATE_KEY) ?? '';
  const shape = { nowMs: Date.now(), rowCount: MAX_ROWS };
  const { entries } = timelineFromShared({ shared, language: 'en', ...shape }, () =>
    makeDataset(terraces),
  );
  return entries.findLast((entry) => entry.atMs <= atMs) ?? entries[0];
}
