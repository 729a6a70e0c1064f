import { LocalFrame } from '../geometry/LocalFrame';
import type { Seat } from './seat';

/** The seat with the shortest walk to all others. Unlike a centroid, it is always outdoors. */
export function centralSeat(seats: readonly Seat[]): Seat {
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
  return seats[walksM.indexOf(Math.min(...walksM))]!;
}
