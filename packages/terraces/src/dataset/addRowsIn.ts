import { CELLS_PER_DEG } from '../format/grid';
import { LON_AT, readCoordinate } from '../format/record';
import type { Bbox } from '../model';
import type { Cell } from './Cell';
import { firstIndexWhere } from './firstIndexWhere';

/** Adds a cell's rows within a box, edges included. It reads as few positions as it can. */
export function addRowsIn(cell: Cell, bounds: Bbox, rows: number[]): void {
  const [minLon, minLat, maxLon, maxLat] = bounds;
  const { count, firstRow } = cell;
  const { x, y, records } = cell.packed;
  const isCutSouth = y / CELLS_PER_DEG < minLat;
  const isCutNorth = (y + 1) / CELLS_PER_DEG > maxLat;
  const isCutAside = x / CELLS_PER_DEG < minLon || (x + 1) / CELLS_PER_DEG > maxLon;
  const start = isCutSouth ? firstIndexWhere(count, (index) => cell.latOf(index) >= minLat) : 0;
  const end = isCutNorth ? firstIndexWhere(count, (index) => cell.latOf(index) > maxLat) : count;
  for (let index = start; index < end; index++) {
    if (isCutAside) {
      const lon = readCoordinate(records, index, LON_AT, x);
      if (lon < minLon || lon > maxLon) continue;
    }
    rows.push(firstRow + index);
  }
}
