import { SAMPLE_MS, sunOverArea, type AreaSun } from '@sunny/sun';
import { CELLS_PER_DEG } from '../format/grid';
import { MAX_TERRACES } from '../limits';
import type { Cell } from './Cell';

/** About 3 MB: three hours over the whole country, or weeks over one town. */
const MAX_KEPT = 20_000;

/** One sun position for each cell and sample, kept because "until" asks for the same ones often. */
export class AreaSuns {
  private readonly known = new Map<number, AreaSun>();

  over(cell: Cell, sampleMs: number): AreaSun {
    const key = (sampleMs / SAMPLE_MS) * MAX_TERRACES + cell.firstRow;
    let sun = this.known.get(key);
    if (!sun) {
      const { x, y } = cell.packed;
      const centre = { lat: (y + 0.5) / CELLS_PER_DEG, lon: (x + 0.5) / CELLS_PER_DEG };
      if (this.known.size >= MAX_KEPT) this.known.clear();
      this.known.set(key, (sun = sunOverArea(sampleMs, centre, 0.5 / CELLS_PER_DEG)));
    }
    return sun;
  }
}
