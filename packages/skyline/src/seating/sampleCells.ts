import { CELLS, columnOf, rowOf, SIDE } from './Grid';

/** In cells from the address. Few seats are far away, and the ground there is most of the work. */
const HALF_FROM = 8;
const QUARTER_FROM = 16;

const STANDS_FOR = Uint8Array.from({ length: CELLS }, (_, cell) => {
  const [column, row] = [columnOf(cell), rowOf(cell)];
  const distance = Math.hypot(column, row);
  if (distance < HALF_FROM) return 1;
  if (distance < QUARTER_FROM) return (column + row) % 2 === 0 ? 2 : 0;
  return column % 2 === 0 && row % 2 === 0 ? 4 : 0;
});

/** Each cell's place on a Z-shaped curve, on which cells that are close mostly stay close. */
const CURVE_RANKS = Uint16Array.from({ length: CELLS }, (_, cell) => {
  const spread = (value: number) => parseInt(value.toString(2), 4);
  return spread(cell % SIDE) + 2 * spread(Math.floor(cell / SIDE));
});

/** All near cells and a sample of the far ones, with neighbours mostly next to each other. */
export function sampleCells(cells: number[]): number[] {
  return cells
    .filter((cell) => standsFor(cell) > 0)
    .sort((a, b) => CURVE_RANKS[a]! - CURVE_RANKS[b]!);
}

/** How many cells a sampled one stands for. */
export function standsFor(cell: number): number {
  return STANDS_FOR[cell]!;
}
