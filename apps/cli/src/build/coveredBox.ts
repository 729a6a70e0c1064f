import type { LatLon } from '@sunny/sun';
import { boxAround, NEARBY_RADIUS_M, type Bbox } from '@sunny/terraces';

/** Everywhere that a terrace is near, so that a step past the outermost one still finds it. */
export function coveredBox(terraces: readonly LatLon[]): Bbox {
  return terraces
    .map((terrace) => boxAround(terrace, NEARBY_RADIUS_M))
    .reduce((a, b) => [
      Math.min(a[0], b[0]),
      Math.min(a[1], b[1]),
      Math.max(a[2], b[2]),
      Math.max(a[3], b[3]),
    ]);
}
