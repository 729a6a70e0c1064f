import type { LatLon } from '@sunny/sun';
import { DEFAULT_FILTERS, findNearby, type Dataset } from '@sunny/terraces';
import type { WidgetSnapshot } from './sharedState';
import { spotOf } from './spotOf';

const NO_SPOT = { terraceId: null, name: '', distanceM: 0, sunUntil: null, doubt: null };

export function takeSnapshot(dataset: Dataset, from: LatLon | null, nowMs: number): WidgetSnapshot {
  const nearby = findNearby(dataset, { from, atMs: nowMs, filters: DEFAULT_FILTERS, limit: 1 });
  const match = nearby.state === 'ok' ? nearby.matches[0] : undefined;
  return {
    state: match ? 'ok' : from ? 'none' : 'noLocation',
    ...(match ? spotOf(match) : NO_SPOT),
    computedAt: new Date(nowMs).toISOString(),
    isDemo: dataset.info.demo !== undefined,
  };
}
