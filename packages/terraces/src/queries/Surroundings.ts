import { floorToSample, sunPosition, type LatLon, type SunState } from '@sunny/sun';
import type { Dataset } from '../dataset/Dataset';
import { boxAround, boxHolds } from '../distance';
import { Distances } from './Distances';
import { wantedState, type FilterName, type Filters } from './filters';
import { filtersToBlame } from './filtersToBlame';
import type { Match } from './ListResult';
import { Moment } from './Moment';
import { bestOf, matchOf, type Candidate } from './ranking';

export const NEARBY_RADIUS_M = 3000;
/** In a town the first circle nearly always holds enough, and the rest is never read. */
const RADII_M = [150, 400, 1000, NEARBY_RADIUS_M];
/** The sun stands at most 0.03° higher within the radius. Below this it is night in all of it. */
const NIGHT_ALL_AROUND_DEG = -0.05;

export interface NearbyCriteria {
  readonly atMs: number;
  readonly filters: Filters;
  readonly limit?: number;
  readonly exceptId?: string;
}

/** The rows in the box around a circle, with room for their states. */
interface Circle {
  readonly rows: number[];
  readonly states: SunState[];
}

/**
 * The terraces within Nearby's reach of one place. It keeps what does not depend on the time, so
 * that the widget can ask for every sample of two days within its few megabytes.
 */
export class Surroundings {
  private readonly circles = new Map<number, Circle>();
  private readonly distances: Distances;

  constructor(
    private readonly dataset: Dataset,
    private readonly from: LatLon,
  ) {
    this.distances = new Distances(dataset, from);
  }

  hasTerraces(): boolean {
    return RADII_M.some((radiusM) => this.circle(radiusM).rows.some((row) => this.isNear(row)));
  }

  /** The nearest that have the wanted sun or shade and pass the filters. */
  listed({ atMs, filters, limit = 3, exceptId }: NearbyCriteria): Candidate[] {
    if (this.isNightAt(atMs)) return [];
    const { dataset, distances } = this;
    const moment = new Moment(dataset, atMs);
    const found: Candidate[] = [];
    for (const radiusM of RADII_M) {
      found.length = 0;
      let furthestM = 0;
      const rows = this.wantedRows(moment, radiusM, filters, exceptId);
      for (const row of rows.sort(distances.compareRoughly)) {
        if (distances.atLeastM(row) > (found.length < limit ? radiusM : furthestM)) break;
        const candidate = moment.passesAll(row, filters) && distances.candidateAt(row);
        if (!candidate || candidate.distanceM > radiusM) continue;
        if (found.push(candidate) <= limit) furthestM = Math.max(furthestM, candidate.distanceM);
      }
      if (found.length >= limit) break;
    }
    return bestOf(dataset, found, limit);
  }

  matchOf(candidate: Candidate, atMs: number): Match {
    return matchOf(new Moment(this.dataset, atMs), candidate);
  }

  /** For criteria under which nothing is listed. */
  filtersToBlame({ atMs, filters, exceptId }: NearbyCriteria): FilterName[] {
    const moment = new Moment(this.dataset, atMs);
    const wanted = this.wantedRows(moment, NEARBY_RADIUS_M, filters, exceptId);
    return filtersToBlame(
      moment,
      wanted.filter((row) => this.isNear(row)),
      filters,
    );
  }

  private isNightAt(atMs: number): boolean {
    return sunPosition(floorToSample(atMs), this.from).elevationDeg < NIGHT_ALL_AROUND_DEG;
  }

  private wantedRows(moment: Moment, radiusM: number, filters: Filters, exceptId?: string) {
    const { rows, states } = this.circle(radiusM);
    const wanted = moment.rowsInState(rows, wantedState(filters), states);
    if (exceptId === undefined) return wanted;
    return wanted.filter((row) => this.dataset.idOf(row) !== exceptId);
  }

  private circle(radiusM: number): Circle {
    let circle = this.circles.get(radiusM);
    if (!circle) {
      const { dataset, from } = this;
      const isCovered = boxHolds(dataset.info.bbox, from);
      const rows = isCovered ? dataset.rowsIn(boxAround(from, radiusM)) : [];
      this.circles.set(radiusM, (circle = { rows, states: new Array<SunState>(rows.length) }));
    }
    return circle;
  }

  private isNear(row: number): boolean {
    return this.distances.candidateAt(row).distanceM <= NEARBY_RADIUS_M;
  }
}
