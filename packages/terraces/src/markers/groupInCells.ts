import type { Dataset } from '../dataset/Dataset';
import { cellSize, shiftOfLine, type MarkerArea } from './markerArea';
import { xOfLon, yOfLat } from './mercator';

/** The terraces in one cell of the markers' grid. X and y are in Mercator units. */
export interface GridCell {
  readonly line: number;
  readonly column: number;
  readonly rows: number[];
  sumX: number;
  sumY: number;
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

/** The area's cells that hold any of `rows`. Rows outside the area are dropped. */
export function groupInCells(dataset: Dataset, rows: readonly number[], area: MarkerArea) {
  const { minColumn, maxColumn, minLine, maxLine } = area;
  const { width, height } = cellSize(area.level);
  const cells = new Map<number, GridCell>();

  for (const row of rows) {
    const { lat, lon } = dataset.placeOf(row);
    const x = xOfLon(lon);
    const y = yOfLat(lat);
    const line = Math.floor(y / height);
    const column = Math.floor(x / width - shiftOfLine(line));
    if (line < minLine || line > maxLine || column < minColumn || column > maxColumn) continue;

    const key = (line - minLine) * (maxColumn - minColumn + 1) + column - minColumn;
    let cell = cells.get(key);
    if (!cell) {
      cell = { line, column, rows: [], sumX: 0, sumY: 0, minX: x, maxX: x, minY: y, maxY: y };
      cells.set(key, cell);
    }
    cell.rows.push(row);
    cell.sumX += x;
    cell.sumY += y;
    if (x < cell.minX) cell.minX = x;
    if (x > cell.maxX) cell.maxX = x;
    if (y < cell.minY) cell.minY = y;
    if (y > cell.maxY) cell.maxY = y;
  }
  return [...cells.values()];
}
