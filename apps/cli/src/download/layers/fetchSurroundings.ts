import type { Bbox } from '@sunny/terraces';
import { boxOf } from '@sunny/venues';
import type { Feature } from 'geojson';
import { Grid } from '../geo/Grid';
import { cornersOf, type RdPoint } from '../geo/rd';
import { ServiceFailure } from '../http/ServiceFailure';
import type { Job } from '../types';
import { askOverpass, boxFilter } from './askOverpass';

/** Streets and water only serve to place seats, so they are asked for just around each venue. */
const REACH_M = 75;
const SITES_PER_QUERY = 200;
/** Near sites share a query, so that the river that passes them all is not sent again and again. */
const DISTRICTS = new Grid(5000);
/** So many venues cannot all be far from a street. */
const SITES_THAT_HAVE_A_STREET = 10;

const FILTERS = [
  ['streets', '["highway"]'],
  ['water', '["natural"="water"]'],
] as const;

/** Writes the streets and water around the sites. */
export async function fetchSurroundings(job: Job, sites: readonly RdPoint[]): Promise<void> {
  const boxes = sites
    .toSorted((a, b) => DISTRICTS.squareAt(a) - DISTRICTS.squareAt(b) || a[0] - b[0])
    .map(boxAround);
  job.progress.step('Streets and water', boxes.length * FILTERS.length);
  const seen = new Set<Feature['id']>();

  for (let first = 0; first < boxes.length; first += SITES_PER_QUERY) {
    const batch = boxes.slice(first, first + SITES_PER_QUERY);
    for (const [layer, filter] of FILTERS) {
      const union = batch.map((box) => `wr${filter}${boxFilter(box)};`).join('\n');
      const { features } = await askOverpass(job, `(\n${union}\n);\nout body geom;`, (found) => {
        if (layer === 'streets' && found.length === 0 && batch.length >= SITES_THAT_HAVE_A_STREET) {
          throw new ServiceFailure(`sent no streets around ${batch.length} venues`, {
            isPassing: true,
          });
        }
      });
      const fresh = features.filter(({ id }) => !seen.has(id));
      for (const { id } of fresh) seen.add(id);
      await job.staged.add(layer, fresh);
      job.progress.advance(batch.length);
    }
  }
}

function boxAround([x, y]: RdPoint): Bbox {
  const coordinates = cornersOf([x - REACH_M, y - REACH_M, x + REACH_M, y + REACH_M]);
  return boxOf({ type: 'MultiPoint', coordinates });
}
