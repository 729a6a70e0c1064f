import { floorToSample, isSunUp } from '@sunny/sun';
import type { Dataset } from '@sunny/terraces';
import { describeEntry, emptyEntry } from './describeEntry';
import { locationAge } from './locationAge';
import { NearbyWatch } from './NearbyWatch';
import type { WidgetSettings } from './sharedState';
import { spotOf } from './spotOf';
import type { WidgetEntry } from './types';
import { wording } from './wording';

/** The medium widget's rows. Every other size shows one. */
export const MAX_ROWS = 3;

/**
 * Gives a function from a moment to what the widget shows then. Asked for one sample after
 * another, it returns the same entry for as long as that holds.
 */
export function watchEntries(
  dataset: Dataset,
  settings: WidgetSettings,
  rowCount: number,
): (atMs: number) => WidgetEntry {
  const { location, language } = settings;
  if (!location) return (atMs) => emptyEntry(atMs, 'noLocation', language);

  const nearby = new NearbyWatch(dataset, location);
  const noData = nearby.hasTerraces() ? null : wording[language].noData;
  const locatedMs = Date.parse(location.at);
  const isDemo = dataset.info.demo !== undefined;
  let last: { key: string; entry: WidgetEntry } | undefined;

  return (atMs) => {
    const sunny = nearby.sunnyAt(atMs, rowCount);
    // After dark the answer is the same anywhere, so the location needs no remark.
    const isDark = sunny.length === 0 && !isSunUp(location, atMs);
    const remark = isDark
      ? null
      : (noData ?? locationAge(floorToSample(atMs) - locatedMs, language));
    // A terrace that stays listed keeps its "sun until".
    const key = `${sunny.map(({ row }) => row)} ${remark}`;
    if (last?.key !== key) {
      const spots = sunny.map((neighbour) => spotOf(nearby.matchOf(neighbour, atMs)));
      last = { key, entry: describeEntry(atMs, { spots, remark, isDemo }, settings) };
    }
    return last.entry;
  };
}
