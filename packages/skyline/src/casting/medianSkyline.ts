import quickselect from 'quickselect';
import { RADIANS_PER_DEGREE } from '../geometry/LocalFrame';
import type { Scene } from '../Scene';
import type { Seat } from '../seating/seat';
import type { RayFan } from './RayFan';
import { SkylineCaster } from './SkylineCaster';

/**
 * For each ray, the elevation in degrees above which the sun reaches at least half of the seats.
 * Each seat counts `weight` times.
 */
export function medianSkyline(
  scene: Scene,
  fan: RayFan,
  seats: readonly Seat[],
  groundM: number,
): Float64Array {
  const caster = new SkylineCaster(scene, fan);
  const total = seats.reduce((sum, seat) => sum + seat.weight, 0);
  const slopesByRay = new Array<number>(fan.count * total).fill(0);
  let column = 0;
  for (const seat of seats) {
    const { slopes } = caster.cast(seat, groundM);
    for (const end = column + seat.weight; column < end; column++) {
      for (let ray = 0; ray < fan.count; ray++) slopesByRay[ray * total + column] = slopes[ray]!;
    }
  }
  return Float64Array.from({ length: fan.count }, (_, ray) => {
    const first = ray * total;
    const middle = first + ((total - 1) >> 1);
    quickselect(slopesByRay, middle, first, first + total - 1);
    return Math.atan(slopesByRay[middle]!) / RADIANS_PER_DEGREE;
  });
}
