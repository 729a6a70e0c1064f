import type { LatLon } from '@sunny/sun';
import type { Cell } from '../dataset/Cell';
import type { Dataset } from '../dataset/Dataset';
import { lonScaleAt } from '../distance';
import { CELLS_PER_DEG } from '../format/grid';

/** Picks indexes from a cell. */
export type Finder = (cell: Cell) => number[];

const gapDeg = (degrees: number, cellNumber: number) =>
  Math.max(cellNumber / CELLS_PER_DEG - degrees, degrees - (cellNumber + 1) / CELLS_PER_DEG, 0);

/**
 * The first finder's nearest rows, then the next one's, up to the limit. They are ordered by
 * distance on a flat map, then by row. Cells are visited from near to far, until none can do better.
 */
export function nearestFound(dataset: Dataset, near: LatLon, limit: number, finders: Finder[]) {
  const lonScale = lonScaleAt(near.lat);
  const squared = (latDeg: number, lonDeg: number) => latDeg ** 2 + (lonDeg * lonScale) ** 2;
  const cells = dataset.cells
    .map((cell) => {
      const { x, y } = cell.packed;
      return { cell, closest: squared(gapDeg(near.lat, y), gapDeg(near.lon, x)) };
    })
    .sort((a, b) => a.closest - b.closest);

  function nearestOf(find: Finder): number[] {
    const best: { row: number; away: number }[] = [];
    let reach = Infinity;
    for (const { cell, closest } of cells) {
      if (closest > reach) break;
      for (const index of find(cell)) {
        const away = squared(cell.latOf(index) - near.lat, cell.lonOf(index) - near.lon);
        if (away > reach) continue;
        const row = cell.firstRow + index;
        const place = best.findIndex((other) => (away - other.away || row - other.row) < 0);
        best.splice(place < 0 ? best.length : place, 0, { row, away });
        if (best.length > limit) best.pop();
        reach = best[limit - 1]?.away ?? Infinity;
      }
    }
    return best.map(({ row }) => row);
  }

  const rows = new Set<number>();
  for (const find of finders) {
    if (rows.size < limit) for (const row of nearestOf(find)) rows.add(row);
  }
  return [...rows].slice(0, limit);
}
