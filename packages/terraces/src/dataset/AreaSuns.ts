import { sunOverArea, type AreaSun } from '@sunny/sun';
import { CELLS_PER_DEG } from '../format/grid';
import type { Cell } from './Cell';

/** About 3 MB: two hours over the whole country, or months over one town. */
const MAX_KEPT = 20_000;

/** One sun position for each cell and sample, kept because "until" asks for the same ones often. */
export class AreaSuns {
  private readonly bySample = new Map<number, Map<Cell, AreaSun>>();
  private kept = 0;

  over(cell: Cell, sampleMs: number): AreaSun {
    let byCell = this.bySample.get(sampleMs);
    const known = byCell?.get(cell);
    if (known) return known;

    const { x, y } = cell.packed;
    const centre = { lat: (y + 0.5) / CELLS_PER_DEG, lon: (x + 0.5) / CELLS_PER_DEG };
    const sun = sunOverArea(sampleMs, centre, 0.5 / CELLS_PER_DEG);
    if (!byCell) this.bySample.set(sampleMs, (byCell = new Map<Cell, AreaSun>()));
    byCell.set(cell, sun);
    if (++this.kept > MAX_KEPT) {
      this.bySample.clear();
      this.kept = 0;
    }
    return sun;
  }
}
