import { ANY_STREET, BUILDING } from './drawPlan';
import { CELLS, SIDE, type Grid } from './Grid';

/** An enclosed space smaller than this is a light well, not a courtyard. */
const SMALLEST_COURTYARD_M2 = 100;

/** A connected stretch of land and water between buildings. */
export interface OpenSpace {
  isEnclosed: boolean;
  isLightWell: boolean;
  hasStreet: boolean;
}

/** The open space that each cell belongs to; none for a cell indoors. */
export function openSpaces(grid: Grid, plan: Uint8Array): (cell: number) => OpenSpace | undefined {
  const spaces: (OpenSpace | undefined)[] = [undefined];
  const spaceByCell = new Uint16Array(CELLS);
  const members = new Uint16Array(CELLS);
  let count = 0;
  const join = (cell: number) => {
    if (spaceByCell[cell] || plan[cell]! & BUILDING) return;
    spaceByCell[cell] = spaces.length;
    members[count++] = cell;
  };

  for (let start = 0; start < CELLS; start++) {
    count = 0;
    join(start);
    if (count === 0) continue;
    let [isEnclosed, flags] = [true, 0];
    for (let i = 0; i < count; i++) {
      const cell = members[i]!;
      const column = cell % SIDE;
      flags |= plan[cell]!;
      if (column === 0 || column === SIDE - 1 || cell < SIDE || cell >= CELLS - SIDE) {
        isEnclosed = false;
      }
      if (column > 0) join(cell - 1);
      if (column < SIDE - 1) join(cell + 1);
      if (cell >= SIDE) join(cell - SIDE);
      if (cell < CELLS - SIDE) join(cell + SIDE);
    }
    const isLightWell = isEnclosed && count * grid.cellM ** 2 < SMALLEST_COURTYARD_M2;
    spaces.push({ isEnclosed, isLightWell, hasStreet: (flags & ANY_STREET) !== 0 });
  }
  return (cell) => spaces[spaceByCell[cell]!];
}
