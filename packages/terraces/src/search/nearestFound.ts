import type { LatLon } from '@sunny/sun';
import type { Cell } from '../dataset/Cell';
import type { Dataset } from '../dataset/Dataset';
import { lonScaleAt } from '../distance';
import { CELLS_PER_DEG } from '../format/grid';

/**
 * The nearest rows that `find` picks from their cells, by distance on a flat map, then by row.
 * Cells are visited from near to far, until none can hold a nearer one.
 */
export function nearestFound(
  dataset: Dataset,
  { near, limit }: { near: LatLon; limit: number },
  find: (cell: Cell) => number[],
): number[] {
  const lonScale = lonScaleAt(near.lat);
  const squared = (latDeg: number, lonDeg: number) => latDeg ** 2 + (lonDeg * lonScale) ** 2;
  const gap = (degrees: number, cellNumber: number) =>
    Math.max(cellNumber / CELLS_PER_DEG - degrees, degrees - (cellNumber + 1) / CELLS_PER_DEG, 0);
  const cells = dataset.cells
    .map((cell) => ({
      cell,
      away: squared(gap(near.lat, cell.packed.y), gap(near.lon, cell.packed.x)),
    }))
    .sort((a, b) => a.away - b.away);

  const best: { row: number; away: number }[] = [];
  let reach = limit > 0 ? Infinity : -1;
  for (const { cell, away: cellAway } of cells) {
    if (cellAway > reach) break;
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
