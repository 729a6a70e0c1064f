import type { LatLon } from '@sunny/sun';
import { boxAround } from '../distance';

export const CELLS_PER_DEG = 10;
/** Positions are kept in steps of a millionth of a degree, which is 11 cm or less. */
export const STEPS_PER_DEG = 1_000_000;
export const STEPS_PER_CELL = STEPS_PER_DEG / CELLS_PER_DEG;

export const toSteps = (degrees: number) => Math.round(degrees * STEPS_PER_DEG);

/** A cell's x for a longitude, or its y for a latitude. Adding 0 turns -0 into 0. */
export const cellNumberOf = (degrees: number) => Math.floor(toSteps(degrees) / STEPS_PER_CELL) + 0;

/** Safe as part of a file name. */
export const cellKey = (x: number, y: number) => `${x}_${y}`;

/** The keys of all squares that a circle may touch, whether or not they have terraces. */
export function cellKeysNear(place: LatLon, radiusM: number): string[] {
  const [minLon, minLat, maxLon, maxLat] = boxAround(place, radiusM);
  const keys: string[] = [];
  for (let y = cellNumberOf(minLat); y <= cellNumberOf(maxLat); y++) {
    for (let x = cellNumberOf(minLon); x <= cellNumberOf(maxLon); x++) keys.push(cellKey(x, y));
  }
  return keys;
}
