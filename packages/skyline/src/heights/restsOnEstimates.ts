import type { LatLon } from '@sunny/sun';
import type { RayFan } from '../casting/RayFan';
import { SkylineCaster } from '../casting/SkylineCaster';
import { SunPaths } from '../fitting/SunPaths';
import { RADIANS_PER_DEGREE } from '../geometry/LocalFrame';
import type { Scene } from '../Scene';

/** One shed without a height should not mark a whole measured square as estimated. */
const TOLERATED_SHARE = 0.1;

/** Whether buildings of estimated height cast more than a tenth of a seat's shade. */
export function restsOnEstimates(scene: Scene, fan: RayFan, seat: LatLon, groundM: number) {
  if (scene.data.estimatedHeightCount === 0) return false;
  const { slopes, buildings } = new SkylineCaster(scene, fan).cast(seat, groundM);
  const paths = SunPaths.at(seat.lat, fan.count);
  let [shadeMinutes, estimatedMinutes] = [0, 0];
  slopes.forEach((slope, ray) => {
    const minutes = paths.minutesBelow(ray, Math.atan(slope) / RADIANS_PER_DEGREE);
    shadeMinutes += minutes;
    if (scene.data.buildings.isEstimated[buildings[ray]!]) estimatedMinutes += minutes;
  });
  return estimatedMinutes > TOLERATED_SHARE * shadeMinutes;
}
