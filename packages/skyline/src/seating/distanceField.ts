import { CELLS, SIDE, type Grid } from './Grid';

/** Stands for any distance that the grid cannot tell. */
const FAR_M = 60;

export interface DistanceField {
  metres: Float32Array;
  /** The source cell that each cell is nearest to, or -1. */
  nearest: Int16Array;
}

/**
 * How far each cell is from the nearest source, in straight and diagonal steps that go around
 * barriers. A cell is a source or a barrier where its flags share a bit with that mask.
 */
export function distanceField(
  grid: Grid,
  flags: Uint8Array,
  sources: number,
  barriers = 0,
): DistanceField {
  const metres = new Float32Array(CELLS).fill(FAR_M);
  const nearest = new Int16Array(CELLS).fill(-1);
  let hasSource = false;
  for (let cell = 0; cell < CELLS; cell++) {
    if (!(flags[cell]! & sources)) continue;
    metres[cell] = 0;
    nearest[cell] = cell;
    hasSource = true;
  }

  const field = { metres, nearest };
  // Going around a barrier can take a second round.
  const rounds = hasSource ? (barriers ? 2 : 1) : 0;
  for (let round = 0; round < rounds; round++) {
    sweep(field, flags, sources | barriers, grid.cellM, 1);
    sweep(field, flags, sources | barriers, grid.cellM, -1);
  }
  return field;
}

/** Passes distances on to the north-east (direction 1) or back. The rim only gives. */
function sweep(
  { metres, nearest }: DistanceField,
  flags: Uint8Array,
  fixed: number,
  cellM: number,
  direction: number,
) {
  const diagonalM = cellM * Math.SQRT2;
  for (let row = 1; row < SIDE - 1; row++) {
    const first = direction > 0 ? row * SIDE + 1 : CELLS - 2 - row * SIDE;
    for (let i = 0, cell = first; i < SIDE - 2; i++, cell += direction) {
      if (flags[cell]! & fixed) continue;
      const beside = cell - direction;
      const behind = cell - direction * SIDE;
      const straight = metres[beside]! < metres[behind]! ? beside : behind;
      const diagonal = metres[behind - 1]! < metres[behind + 1]! ? behind - 1 : behind + 1;
      const straightWayM = metres[straight]! + cellM;
      const diagonalWayM = metres[diagonal]! + diagonalM;
      const wayM = straightWayM < diagonalWayM ? straightWayM : diagonalWayM;
      if (wayM >= metres[cell]!) continue;
      metres[cell] = wayM;
      nearest[cell] = nearest[wayM === straightWayM ? straight : diagonal]!;
    }
  }
}
