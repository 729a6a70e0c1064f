import type { RdBox, RdPoint } from './rd';

/** Rows in a column, so that a square is one number. The country is under 700 km high. */
const ROWS = 1000;

/** Squares on the national grid, of a kilometre or more. */
export class Grid {
  constructor(private readonly sizeM: number) {}

  squareAt([x, y]: RdPoint): number {
    return Math.floor(x / this.sizeM) * ROWS + Math.floor(y / this.sizeM);
  }

  boxOf(square: number): RdBox {
    const column = Math.floor(square / ROWS);
    const [x, y] = [column * this.sizeM, (square - column * ROWS) * this.sizeM];
    return [x, y, x + this.sizeM, y + this.sizeM];
  }

  /** The squares that come within `reachM` of any site, in ascending order. */
  squaresNear(sites: readonly RdPoint[], reachM: number): number[] {
    const squares = new Set<number>();
    const steps = Math.ceil(reachM / this.sizeM);
    for (const [x, y] of sites) {
      const home = this.squareAt([x, y]);
      for (let east = -steps; east <= steps; east++) {
        for (let north = -steps; north <= steps; north++) {
          const square = home + east * ROWS + north;
          const [minX, minY, maxX, maxY] = this.boxOf(square);
          const gapM = Math.hypot(Math.max(minX - x, 0, x - maxX), Math.max(minY - y, 0, y - maxY));
          if (gapM <= reachM) squares.add(square);
        }
      }
    }
    return [...squares].sort((a, b) => a - b);
  }
}
