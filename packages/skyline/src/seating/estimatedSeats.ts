import type { LatLon } from '@sunny/sun';
import type { Scene } from '../Scene';
import { sampleCells, standsFor } from './sampleCells';
import type { Seat } from './seat';
import { SeatModel } from './SeatModel';
import { traitRows } from './seatTraits';
import seatWeights from './seatWeights.json';
import { Surroundings } from './Surroundings';

const SEAT_COUNT = 95;
/** How cells happen to fall on walls and gaps sways a guess, so two grids share the seats. */
const TURNS_RAD = [0, Math.PI / 4];
const MODEL = new SeatModel(seatWeights);

/** Seats around an address, as dense as the terrace is likely there; none without open land. */
export function estimatedSeats(scene: Scene, address: LatLon): Seat[] {
  const plans = TURNS_RAD.map((turnRad) => {
    const around = Surroundings.of(scene, address, turnRad);
    return { around, cells: sampleCells(around.seatCells) };
  }).filter(({ cells }) => cells.length > 0);

  // A seat at every equal step of odds along the cells spreads them evenly, with no randomness.
  const seats: Seat[] = [];
  let owed = 0.5;
  for (const { around, cells } of plans) {
    const { frame, grid } = around;
    const chances = MODEL.chances(traitRows(around, cells, MODEL.traits));
    const odds = chances.map((chance, i) => chance * standsFor(cells[i]!));
    const oddsPerSeat = (odds.reduce((sum, value) => sum + value, 0) * plans.length) / SEAT_COUNT;
    cells.forEach((cell, i) => {
      owed += odds[i]! / oddsPerSeat;
      const weight = Math.floor(owed);
      owed -= weight;
      if (weight > 0) seats.push({ ...frame.placeAt(grid.xOf(cell), grid.yOf(cell)), weight });
    });
  }
  return seats;
}
