import type { LatLon } from '@sunny/sun';
import type { Scene } from '../Scene';
import { CELLS, SIDE } from './Grid';
import type { Seat } from './seat';
import { seatTraits, type SeatTrait } from './seatTraits';
import { SEAT_WEIGHTS } from './seatWeights';
import { Surroundings } from './Surroundings';

const SEAT_COUNT = 95;

/** Each cell's place on a Z-shaped curve, on which cells that are close mostly stay close. */
const CURVE_RANKS = Uint16Array.from({ length: CELLS }, (_, cell) => {
  const spread = (value: number) => parseInt(value.toString(2), 4);
  return spread(cell % SIDE) + 2 * spread(Math.floor(cell / SIDE));
});

/** Seats around an address, as dense as the terrace is likely there; none without open land. */
export function estimatedSeats(scene: Scene, address: LatLon): Seat[] {
  const around = Surroundings.of(scene, address);
  const { frame, grid } = around;
  const cells = around.seatCells.toSorted((a, b) => CURVE_RANKS[a]! - CURVE_RANKS[b]!);
  const odds = oddsOf(around, cells);
  const oddsPerSeat = odds.reduce((sum, value) => sum + value, 0) / SEAT_COUNT;

  // A seat at every equal step of odds along the curve spreads them evenly, with no randomness.
  const seats: Seat[] = [];
  let owed = 0.5;
  cells.forEach((cell, i) => {
    owed += odds[i]! / oddsPerSeat;
    const weight = Math.floor(owed);
    owed -= weight;
    if (weight > 0) seats.push({ ...frame.placeAt(grid.xOf(cell), grid.yOf(cell)), weight });
  });
  return seats;
}

function oddsOf(around: Surroundings, cells: number[]): Float64Array {
  const scores = new Float64Array(cells.length);
  for (const [name, trait] of Object.entries(seatTraits(around))) {
    const weight = SEAT_WEIGHTS[name as SeatTrait];
    for (let i = 0; i < cells.length; i++) scores[i]! += weight * trait(cells[i]!);
  }
  return scores.map(Math.exp);
}
