// A view of the whole country holds thousands of rows, and a list shows a hundred. These give a few
// candidates that are sure to include the best `limit`, ties and all, without judging every row.
import { MINUTE_MS, restOfDay, type LatLon, type SunState } from '@sunny/sun';
import type { Dataset } from '../dataset/Dataset';
import { boxAround } from '../distance';
import { Moment } from './Moment';
import { candidateOf, type Candidate } from './ranking';

const FIRST_RADIUS_M = 500;
/** The whole country, from anywhere in it. */
const LAST_RADIUS_M = 512_000;
const STRIDE_MS = 30 * MINUTE_MS;

interface Wish {
  readonly from: LatLon;
  readonly limit: number;
}

/** All within the smallest circle that holds enough. */
export function nearestRows(dataset: Dataset, rows: number[], { from, limit }: Wish): Candidate[] {
  const measured = (some: number[]) => some.map((row) => candidateOf(dataset, row, from));
  const listed = new Set(rows);
  for (let radiusM = FIRST_RADIUS_M; radiusM <= LAST_RADIUS_M; radiusM *= 2) {
    const inBox = dataset.rowsIn(boxAround(from, radiusM)).filter((row) => listed.has(row));
    if (inBox.length === rows.length) break;
    if (inBox.length < limit) continue;
    const inCircle = measured(inBox).filter(({ distanceM }) => distanceM <= radiusM);
    if (inCircle.length >= limit) return inCircle;
  }
  return measured(rows);
}

/** All that keep their state past the latest half hour that enough of them reach. */
export function longestRows(
  dataset: Dataset,
  rows: number[],
  { from, limit, atMs, state }: Wish & { readonly atMs: number; readonly state: SunState },
): Candidate[] {
  const { startMs, endMs } = restOfDay(atMs);
  // A row that lasts is in its state at every stride. The reverse need not hold.
  const strides = [{ sampleMs: startMs, rows }];
  for (let sampleMs = startMs + STRIDE_MS, left = rows; sampleMs < endMs; sampleMs += STRIDE_MS) {
    left = new Moment(dataset, sampleMs).rowsInState(left, state);
    if (left.length < limit) break;
    strides.push({ sampleMs, rows: left });
  }

  const moment = new Moment(dataset, atMs);
  const ends = new Map<number, number>();
  let lasting: number[] = [];
  for (const { sampleMs, rows: hopeful } of strides.reverse()) {
    for (const row of hopeful) if (!ends.has(row)) ends.set(row, moment.untilOf(row));
    lasting = hopeful.filter((row) => Number(ends.get(row)) > sampleMs);
    if (lasting.length >= limit) break;
  }
  return lasting.map((row) => ({ ...candidateOf(dataset, row, from), untilMs: ends.get(row) }));
}
