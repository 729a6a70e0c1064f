import { floorToSample, sunPosition, type LatLon } from '@sunny/sun';
import { boxAround, boxHolds, DEFAULT_FILTERS, distanceBetween } from '@sunny/terraces';
import { Moment, NEARBY_RADIUS_M, type Dataset, type Match } from '@sunny/terraces';

const METRES_PER_DEG = 111_319;
/** Within the radius, a distance on a flat map is less than 2 m from the rounded haversine. */
const SLACK_M = 4;
/** Far enough below the horizon to be night in all of the radius. */
const NIGHT_DEG = -0.1;

interface Neighbour {
  readonly row: number;
  readonly roughM: number;
  exactM: number | undefined;
}

/**
 * What `findNearby` lists under the default filters, for one place at many moments. Calling that
 * for each sample of two days leaves 25 MB of garbage, and a widget is killed at 30. This sorts
 * the terraces once, and at each moment reads only as far as the last one that it lists.
 */
export class NearbyWatch {
  private readonly neighbours: readonly Neighbour[];

  constructor(
    private readonly dataset: Dataset,
    private readonly from: LatLon,
  ) {
    const isCovered = boxHolds(dataset.info.bbox, from);
    const lonScale = Math.cos((from.lat * Math.PI) / 180);
    this.neighbours = (isCovered ? dataset.rowsIn(boxAround(from, NEARBY_RADIUS_M)) : [])
      .map((row) => {
        const { lat, lon } = dataset.placeOf(row);
        const roughM = METRES_PER_DEG * Math.hypot(lat - from.lat, (lon - from.lon) * lonScale);
        return { row, roughM, exactM: undefined };
      })
      .sort((a, b) => a.roughM - b.roughM);
  }

  hasTerraces(): boolean {
    return this.neighbours.some((neighbour) => this.distanceTo(neighbour) <= NEARBY_RADIUS_M);
  }

  /** The terraces that are sunny and not closed, by distance and then by id. */
  sunnyAt(atMs: number, limit: number): Neighbour[] {
    if (sunPosition(floorToSample(atMs), this.from).elevationDeg < NIGHT_DEG) return [];
    const moment = new Moment(this.dataset, atMs);
    const found: Neighbour[] = [];
    let reachM = NEARBY_RADIUS_M + SLACK_M;
    for (const neighbour of this.neighbours) {
      const { row, roughM } = neighbour;
      if (roughM > reachM) break;
      if (moment.stateOf(row) !== 'sunny' || !moment.passesAll(row, DEFAULT_FILTERS)) continue;
      if (this.distanceTo(neighbour) > NEARBY_RADIUS_M) continue;
      if (found.push(neighbour) === limit) reachM = roughM + SLACK_M;
    }
    const compareIds = (a: Neighbour, b: Neighbour) =>
      this.dataset.idOf(a.row) < this.dataset.idOf(b.row) ? -1 : 1;
    return found
      .sort((a, b) => this.distanceTo(a) - this.distanceTo(b) || compareIds(a, b))
      .slice(0, limit);
  }

  matchOf(neighbour: Neighbour, atMs: number): Match {
    return {
      terrace: this.dataset.terraceAt(neighbour.row),
      distanceM: this.distanceTo(neighbour),
      untilMs: new Moment(this.dataset, atMs).untilOf(neighbour.row),
    };
  }

  private distanceTo(neighbour: Neighbour): number {
    return (neighbour.exactM ??= distanceBetween(this.from, this.dataset.placeOf(neighbour.row)));
  }
}
