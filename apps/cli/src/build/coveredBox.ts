import type { LatLon } from '@sunny/sun';
import { boxAround, joinBoxes, NEARBY_RADIUS_M, type Bbox } from '@sunny/terraces';

/** Everywhere that a terrace is near, so that a step past the outermost one still finds it. */
export function coveredBox(terraces: readonly LatLon[]): Bbox {
  return terraces.map((terrace) => boxAround(terrace, NEARBY_RADIUS_M)).reduce(joinBoxes);
}
