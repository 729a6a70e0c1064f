import { floorToSample } from '@sunny/sun';
import type { Dataset } from '@sunny/terraces';
import { describeEntry, emptyEntry } from './describeEntry';
import { locationAge } from './locationAge';
import type { WidgetSettings } from './sharedState';
import { sunnySpots } from './sunnySpots';
import type { WidgetEntry } from './types';
import { wording } from './wording';

/** The medium widget's rows. Every other size shows one. */
export const MAX_ROWS = 3;

/** What the widget shows at one moment. */
export function entryAt(
  dataset: Dataset,
  settings: WidgetSettings,
  atMs: number,
  rowCount: number,
): WidgetEntry {
  const { location, language } = settings;
  if (!location) return emptyEntry(atMs, 'noLocation', language);

  const { state, spots } = sunnySpots(dataset, location, atMs, rowCount);
  const age = locationAge(floorToSample(atMs) - Date.parse(location.at), language);
  // After dark the answer is the same anywhere, so the location's age is left out.
  const remark = state === 'noData' ? wording[language].noData : state === 'sunDown' ? null : age;
  return describeEntry(atMs, { spots, remark, isDemo: dataset.info.demo !== undefined }, settings);
}
