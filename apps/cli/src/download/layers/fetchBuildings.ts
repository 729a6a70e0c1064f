import type { Feature, Polygon } from 'geojson';
import { Grid } from '../geo/Grid';
import { cornersOf, type RdBox, type RdPoint } from '../geo/rd';
import type { Job } from '../types';
import { CELLS, type RoofPart } from './askRoofParts';
import { fetchSquares } from './fetchSquares';

// What these leave out stays under 2.5° of skyline: 15 m from 400 m, and 215 m from 5 km.
const NEAR_M = 400;
const TALL_M = 15;
const FAR_M = 5000;
const BLOCKS = new Grid(5000);

/** More venues than a kilometre of beach has pavilions, which are not in the building register. */
const SITES_THAT_HAVE_A_BUILDING = 25;

/** Writes every roof part near the sites, the tall ones from far around, and the coverage. */
export async function fetchBuildings(job: Job, sites: readonly RdPoint[]): Promise<void> {
  const siteCounts = new Map<number, number>();
  for (const cell of sites.map((site) => CELLS.squareAt(site))) {
    siteCounts.set(cell, (siteCounts.get(cell) ?? 0) + 1);
  }
  const busiestFirst = [...siteCounts].sort(([, a], [, b]) => b - a);
  const busy = busiestFirst
    .filter(([, count], rank) => rank === 0 || count >= SITES_THAT_HAVE_A_BUILDING)
    .map(([cell]) => cell);

  // The busiest cell goes first, so that a service that has changed fails at once.
  const cells = new Set([...busy.slice(0, 1), ...CELLS.squaresNear(sites, NEAR_M)]);
  const builtCells = new Set(busy);
  const tallBlocks = new Set<number>();
  const strayIds = new Set<Feature['id']>();

  /** A part comes once for each cell and block that it touches. Its first cell keeps it. */
  const write = (parts: RoofPart[], fromCell?: number) => {
    const kept = parts.filter(({ feature: { id }, cells: touched }) => {
      const owner = touched.find((cell) => cells.has(cell));
      if (owner !== undefined) return owner === fromCell;
      return !strayIds.has(id) && strayIds.add(id);
    });
    return job.staged.add(
      'buildings',
      kept.map(({ feature }) => feature),
    );
  };

  const emptyCells = await fetchSquares(job, {
    label: 'Buildings',
    grid: CELLS,
    squares: [...cells],
    built: builtCells,
    mustHaveHeights: busy[0],
    take: (parts, cell) => {
      for (const { feature, cells: touched } of parts) {
        for (const other of touched) builtCells.add(other);
        if ((feature.properties.height ?? 0) <= TALL_M) continue;
        const [x, y] = CELLS.boxOf(touched[0] ?? cell);
        tallBlocks.add(BLOCKS.squareAt([x, y]));
      }
      return write(parts, cell);
    },
  });
  await fetchSquares(job, {
    label: 'Tall buildings',
    grid: BLOCKS,
    squares: BLOCKS.squaresNear(sites, FAR_M),
    minHeightM: TALL_M,
    built: tallBlocks,
    take: (parts) => write(parts),
  });

  // Nothing proves that a venue without any building around it stands in the open.
  const unproven = emptyCells.reduce((sum, cell) => sum + (siteCounts.get(cell) ?? 0), 0);
  if (unproven > 0) {
    job.progress.note(
      `Venues in a square kilometre without buildings: ${unproven}. The build will leave them out.`,
    );
  }
  for (const cell of emptyCells) cells.delete(cell);
  await job.staged.add(
    'coverage',
    [...cells].map((cell) => outlineOf(CELLS.boxOf(cell))),
  );
}

function outlineOf(box: RdBox): Feature<Polygon> {
  const corners = cornersOf(box);
  const coordinates = [[...corners, ...corners.slice(0, 1)]];
  return { type: 'Feature', properties: {}, geometry: { type: 'Polygon', coordinates } };
}
