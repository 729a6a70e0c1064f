import type { LatLon } from '@sunny/sun';
import type { Scene } from '../Scene';
import { CELLS, SIDE } from './Grid';
import type { Seat } from './seat';
import { SeatModel } from './SeatModel';
import { traitRows } from './seatTraits';
import seatWeights from './seatWeights.json';
import { Surroundings } from './Surroundings';

const SEAT_COUNT = 95;
/** How cells happen to fall on walls and gaps sways a guess, so two grids share the seats. */
const TURNS_RAD = [0, Math.PI / 4];
const MODEL = new SeatModel(seatWeights);

/** Each cell's place on a Z-shaped curve, on which cells that are close mostly stay close. */
const CURVE_RANKS = Uint16Array.from({ length: CELLS }, (_, cell) => {
  const spread = (value: number) => parseInt(value.toString(2), 4);
  return spread(cell % SIDE) + 2 * spread(Math.floor(cell / SIDE));
});

/** Seats around an address, as dense as the terrace is likely there; none without open land. */
export function estimatedSeats(scene: Scene, address: LatLon, model = MODEL): Seat[] {
  const plans = TURNS_RAD.map((turnRad) => Surroundings.of(scene, address, turnRad)).filter(
    ({ seatCells }) => seatCells.length > 0,
  );

  // A seat at every equal step of chance along the curve spreads them evenly, with no randomness.
  const seats: Seat[] = [];
  let owed = 0.5;
  for (const around of plans) {
    const { frame, grid } = around;
    const cells = around.seatCells.toSorted((a, b) => CURVE_RANKS[a]! - CURVE_RANKS[b]!);
    const chances = model.chances(traitRows(around, cells, model.traits));
    cells.forEach((cell, i) => {
      owed += (chances[i]! * SEAT_COUNT) / plans.length;
      const weight = Math.floor(owed);
      owed -= weight;
      if (weight > 0) seats.push({ ...frame.placeAt(grid.xOf(cell), grid.yOf(cell)), weight });
    });
  }
  return seats;
}
