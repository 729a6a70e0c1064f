import { BUILDING } from './drawPlan';
import { SIDE, type Grid } from './Grid';

const REACH_M = 15;

/** For any cell, the share of the ground within 15 m along both axes that is not built on. */
export function openness(grid: Grid, plan: Uint8Array): (cell: number) => number {
  // A summed-area table: the open cells south and west of each corner.
  const stride = SIDE + 1;
  const sums = new Uint16Array(stride * stride);
  for (let row = 0; row < SIDE; row++) {
    for (let column = 0, inRow = 0; column < SIDE; column++) {
      if (!(plan[row * SIDE + column]! & BUILDING)) inRow++;
      sums[(row + 1) * stride + column + 1] = sums[row * stride + column + 1]! + inRow;
    }
  }

  const reach = Math.round(REACH_M / grid.cellM);
  return (cell) => {
    const west = Math.max(0, (cell % SIDE) - reach);
    const east = Math.min(SIDE, (cell % SIDE) + reach + 1);
    const south = Math.max(0, ((cell / SIDE) | 0) - reach);
    const north = Math.min(SIDE, ((cell / SIDE) | 0) + reach + 1);
    const open =
      sums[north * stride + east]! -
      sums[north * stride + west]! -
      sums[south * stride + east]! +
      sums[south * stride + west]!;
    return open / ((east - west) * (north - south));
  };
}
