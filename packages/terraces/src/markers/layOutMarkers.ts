import type { Dataset } from '../dataset/Dataset';
import { DEFAULT_FILTERS, type Filters } from '../queries/filters';
import { Moment } from '../queries/Moment';
import { clusterOf } from './clusterOf';
import { groupInCells, type GridCell } from './groupInCells';
import { boundsOfArea, markerAreaOf, type MarkerArea } from './markerArea';
import type { MarkerLayout } from './types';

/** From this zoom on, dots are far enough apart to tap even in the centre of Amsterdam. */
export const PINS_FROM_ZOOM = 13.5;

/** The filters that do not depend on the time. */
type KindFilters = Pick<Filters, 'categories' | 'confirmedOnly'>;

function rowsOfKind(dataset: Dataset, area: MarkerArea, kinds: KindFilters): number[] {
  const rows = dataset.rowsIn(boundsOfArea(area));
  if (kinds.categories.length === 0 && !kinds.confirmedOnly) return rows;
  const filters = { ...DEFAULT_FILTERS, ...kinds, openOnly: false };
  const anyTime = new Moment(dataset, 0);
  return rows.filter((row) => anyTime.passesAll(row, filters));
}

/** The fullest cells, as few as it takes for the markers to fit. */
function crowdedCells(cells: readonly GridCell[], maxMarkers: number): GridCell[] {
  let excess = cells.reduce((sum, cell) => sum + cell.rows.length, 0) - maxMarkers;
  const crowded: GridCell[] = [];
  for (const cell of [...cells].sort((a, b) => b.rows.length - a.rows.length)) {
    if (excess <= 0) break;
    crowded.push(cell);
    excess -= cell.rows.length - 1;
  }
  return crowded;
}

/**
 * One pin or one place in a cluster for every terrace in the area, in at most `maxMarkers` markers.
 * It reads only the area's terraces, and keeps the dataset's order, so a pan reorders nothing.
 */
export function layOutMarkers(
  dataset: Dataset,
  area: MarkerArea,
  kinds: KindFilters,
  maxMarkers: number,
): MarkerLayout {
  const cells = groupInCells(dataset, rowsOfKind(dataset, area, kinds), area);
  if (cells.length > maxMarkers) {
    const coarser = markerAreaOf(boundsOfArea(area), area.level - 1);
    return layOutMarkers(dataset, coarser, kinds, maxMarkers);
  }

  const clustered = new Set(
    area.level < PINS_FROM_ZOOM
      ? cells.filter((cell) => cell.rows.length > 1)
      : crowdedCells(cells, maxMarkers),
  );
  const pinRows = cells.flatMap((cell) => (clustered.has(cell) ? [] : cell.rows));
  return {
    pins: pinRows
      .sort((a, b) => a - b)
      .map((row) => ({ row, id: dataset.idOf(row), ...dataset.placeOf(row) })),
    clusters: cells
      .filter((cell) => clustered.has(cell))
      .map((cell) => clusterOf(cell, area.level)),
  };
}
