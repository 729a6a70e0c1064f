import type { LatLon } from '@sunny/sun';
import type { Dataset } from '../dataset/Dataset';
import { flatDistance } from '../distance';
import { candidateOf, type Candidate } from './ranking';

/** How far rows are from one place. Each is worked out once, and exactly only when asked. */
export class Distances {
  private readonly rough = new Map<number, number>();
  private readonly exact = new Map<number, Candidate>();

  constructor(
    private readonly dataset: Dataset,
    private readonly from: LatLon,
  ) {}

  /** Never more than the exact distance and, within a few kilometres, at most 1% and 1 m less. */
  atLeastM(row: number): number {
    let distanceM = this.rough.get(row);
    if (distanceM === undefined) {
      this.rough.set(row, (distanceM = flatDistance(this.from, this.dataset.placeOf(row)) - 1));
    }
    return distanceM;
  }

  readonly compareRoughly = (a: number, b: number) => this.atLeastM(a) - this.atLeastM(b);

  candidateAt(row: number): Candidate {
    let candidate = this.exact.get(row);
    if (!candidate) this.exact.set(row, (candidate = candidateOf(this.dataset, row, this.from)));
    return candidate;
  }
}
