import type { LatLon } from '@sunny/sun';
import type { Dataset } from '@sunny/terraces';
import type { WidgetSnapshot } from './sharedState';
import { sunnySpots } from './sunnySpots';

const NO_SPOT = { terraceId: null, name: '', distanceM: 0, sunUntil: null, doubt: null };

export function takeSnapshot(dataset: Dataset, from: LatLon | null, nowMs: number): WidgetSnapshot {
  const spot = from && sunnySpots(dataset, from, nowMs, 1).spots[0];
  return {
    state: spot ? 'ok' : from ? 'none' : 'noLocation',
    ...(spot ?? NO_SPOT),
    computedAt: new Date(nowMs).toISOString(),
    isDemo: dataset.info.demo !== undefined,
  };
}
