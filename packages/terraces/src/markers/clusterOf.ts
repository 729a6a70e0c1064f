import type { GridCell } from './groupInCells';
import { CELL_PT, cellSize, shiftOfLine } from './markerArea';
import { latOfY, lonOfX, worldSizePt } from './mercator';
import type { Cluster } from './types';

/** The room that a cluster's bubble needs on screen. */
export const BUBBLE_PT = { width: 62, height: 32 };
/** A close-up spreads a cluster's terraces over this many points, which fits a small phone. */
const CLOSE_UP_PT = 280;
const STREET_ZOOM = 16;

const clamp = (value: number, min: number, max: number) => Math.min(Math.max(value, min), max);

/** A cluster at its terraces' mean position, moved just enough to keep its bubble in its cell. */
export function clusterOf(cell: GridCell, level: number): Cluster {
  const { line, column, rows, minX, maxX, minY, maxY } = cell;
  const { width, height } = cellSize(level);
  const left = column + shiftOfLine(line);
  const marginX = BUBBLE_PT.width / 2 / CELL_PT.width;
  const marginY = BUBBLE_PT.height / 2 / CELL_PT.height;
  const x = clamp(cell.sumX / rows.length, (left + marginX) * width, (left + 1 - marginX) * width);
  const y = clamp(
    cell.sumY / rows.length,
    (line + marginY) * height,
    (line + 1 - marginY) * height,
  );

  const fittingZoom = Math.log2(CLOSE_UP_PT / worldSizePt(0) / Math.max(maxX - minX, maxY - minY));
  return {
    key: `${level}/${column}/${line}`,
    lat: latOfY(y),
    lon: lonOfX(x),
    rows,
    closeUp: {
      center: { lat: latOfY((minY + maxY) / 2), lon: lonOfX((minX + maxX) / 2) },
      zoom: Math.max(Math.min(fittingZoom, STREET_ZOOM), level + 1.5),
    },
  };
}
