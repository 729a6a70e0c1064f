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
  const slopesByRay = new Float32Array(fan.count * total);
  let column = 0;
  for (const seat of seats) {
    const { slopes } = caster.cast(seat, groundM);
    for (const end = column + seat.weight; column < end; column++) {
      for (let ray = 0; ray < fan.count; ray++) slopesByRay[ray * total + column] = slopes[ray]!;
    }
  }
  return Float64Array.from({ length: fan.count }, (_, ray) => {
    const slopes = slopesByRay.subarray(ray * total, (ray + 1) * total).sort();
    return Math.atan(slopes[(total - 1) >> 1]!) / RADIANS_PER_DEGREE;
  });
}
