import { LocalFrame } from '../geometry/LocalFrame';
import type { Scene } from '../Scene';
import type { Seat } from './seat';

/** Enough that rounding a pin's position cannot move it indoors. */
const CLEARANCE_M = 0.3;

/** The seat with the shortest walk to all others. Unlike a centroid, it is always outdoors. */
export function centralSeat(scene: Scene, seats: readonly Seat[]): Seat {
  const frame = new LocalFrame(seats[0]!);
  const xs = seats.map((seat) => frame.xOf(seat.lon));
  const ys = seats.map((seat) => frame.yOf(seat.lat));
  const walksM = seats.map((_, from) =>
    seats.reduce(
      (sum, seat, to) =>
        sum + seat.weight * Math.sqrt((xs[to]! - xs[from]!) ** 2 + (ys[to]! - ys[from]!) ** 2),
      0,
    ),
  );
  const ranked = [...seats.keys()].sort((a, b) => walksM[a]! - walksM[b]!).map((i) => seats[i]!);
  return ranked.find((seat) => !scene.hasBuildingWithin(seat, CLEARANCE_M)) ?? ranked[0]!;
}
