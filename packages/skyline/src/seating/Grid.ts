import type { Outline } from '../geometry/Outline';

/** Cells from the middle to the edge. */
export const REACH = 34;
export const SIDE = 2 * REACH + 1;
export const CELLS = SIDE * SIDE;

/** A square of cells around the origin of a local frame, in rows from the south. */
export class Grid {
  readonly reachM: number;

  constructor(readonly cellM: number) {
    this.reachM = REACH * cellM;
  }

  xOf(cell: number): number {
    return ((cell % SIDE) - REACH) * this.cellM;
  }

  yOf(cell: number): number {
    return (((cell / SIDE) | 0) - REACH) * this.cellM;
  }

  /** Metres from the origin to a cell's centre. */
  distanceOf(cell: number): number {
    return Math.sqrt(this.xOf(cell) ** 2 + this.yOf(cell) ** 2);
  }

  /** -1 outside the grid. */
  cellAt(x: number, y: number): number {
    const column = Math.floor(x / this.cellM + REACH + 0.5);
    const row = Math.floor(y / this.cellM + REACH + 0.5);
    return column < 0 || column >= SIDE || row < 0 || row >= SIDE ? -1 : row * SIDE + column;
  }

  /** Sets the cells whose centre lies inside an area. */
  fill(cells: Uint8Array, area: Outline, value: number): void {
    let [southM, northM] = [Infinity, -Infinity];
    for (let i = 1; i < area.length; i += 4) {
      southM = Math.min(southM, area.edges[i]!);
      northM = Math.max(northM, area.edges[i]!);
    }
    for (let row = this.firstFrom(southM); row < this.firstFrom(northM); row++) {
      const crossings = area.crossingsAt((row - REACH) * this.cellM);
      for (let i = 1; i < crossings.length; i += 2) {
        const end = row * SIDE + this.firstFrom(crossings[i]!);
        for (let cell = row * SIDE + this.firstFrom(crossings[i - 1]!); cell < end; cell++) {
          cells[cell] = value;
        }
      }
    }
  }

  /** Visits points at most half a cell apart along the edges, with the edge's unit direction. */
  trace(
    { edges, length }: Outline,
    visit: (x: number, y: number, dx: number, dy: number, stepM: number) => void,
  ) {
    for (let i = 0; i < length; i += 4) {
      const [ax, ay] = [edges[i]!, edges[i + 1]!];
      const lengthM = Math.sqrt((edges[i + 2]! - ax) ** 2 + (edges[i + 3]! - ay) ** 2);
      const [dx, dy] = [(edges[i + 2]! - ax) / lengthM, (edges[i + 3]! - ay) / lengthM];
      const stepM = lengthM / Math.ceil((2 * lengthM) / this.cellM);
      // Only the stretch nearest the origin can touch the grid.
      const nearestM = -(ax * dx + ay * dy);
      const endM = Math.min(lengthM, nearestM + 1.5 * this.reachM);
      for (let atM = Math.max(stepM / 2, nearestM - 1.5 * this.reachM); atM < endM; atM += stepM) {
        visit(ax + atM * dx, ay + atM * dy, dx, dy, stepM);
      }
    }
  }

  /** The first row or column whose centre is at or past a coordinate. */
  private firstFrom(metres: number): number {
    return Math.max(0, Math.min(SIDE, Math.ceil(metres / this.cellM) + REACH));
  }
}
