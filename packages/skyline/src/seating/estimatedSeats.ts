import type { LatLon } from '@sunny/sun';
import { LocalFrame } from '../geometry/LocalFrame';
import type { Scene } from '../Scene';
import type { Seat } from './seat';

/** The outdoor places nearest to an address. */
export function estimatedSeats(scene: Scene, address: LatLon): Seat[] {
  const frame = new LocalFrame(address);
  const seats: Seat[] = [];
  for (let radiusM = 1; radiusM < 150 && seats.length < 24; radiusM++) {
    for (let turn = 0; turn < 6.28; turn += 0.2) {
      const place = frame.placeAt(radiusM * Math.sin(turn), radiusM * Math.cos(turn));
      if (!scene.isIndoors(place)) seats.push({ ...place, weight: 1 });
    }
  }
  return seats;
}
