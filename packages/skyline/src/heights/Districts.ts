import type { LatLon } from '@sunny/sun';
import { LocalFrame } from '../geometry/LocalFrame';

/** About 200 m square in the Netherlands. */
const LAT_STEP_DEG = 0.0018;
const LON_STEP_DEG = 0.003;
const KEYS_PER_ROW = 2 ** 17;

export interface District {
  readonly key: number;
  readonly frame: LocalFrame;
  /** Ground that is built on. */
  builtM2: number;
  /** The share of the square kilometre around it that is built on. */
  density: number;
  /** Over its houses of known height: how many, and the sum of their excess over the typical. */
  knownCount: number;
  excessSum: number;
}

/** Totals over a fixed grid, so that an estimate does not depend on what else is in the sources. */
export class Districts {
  private readonly byKey = new Map<number, District>();

  at(place: LatLon): District {
    const row = Math.round(place.lat / LAT_STEP_DEG);
    const column = Math.round(place.lon / LON_STEP_DEG);
    const key = row * KEYS_PER_ROW + column;
    let district = this.byKey.get(key);
    if (!district) {
      const frame = new LocalFrame({ lat: row * LAT_STEP_DEG, lon: column * LON_STEP_DEG });
      district = { key, frame, builtM2: 0, density: 0, knownCount: 0, excessSum: 0 };
      this.byKey.set(key, district);
    }
    return district;
  }

  /** Call once every `builtM2` is complete. */
  measureDensities(): void {
    for (const district of this.byKey.values()) {
      const { metresPerLat, metresPerLon } = district.frame;
      const districtM2 = LAT_STEP_DEG * metresPerLat * LON_STEP_DEG * metresPerLon;
      district.density = this.sumAround(district, 2, 'builtM2') / (5 * 5 * districtM2);
    }
  }

  /** The total over a district and those up to `reach` steps from it. */
  sumAround({ key }: District, reach: number, total: 'builtM2' | 'knownCount' | 'excessSum') {
    let sum = 0;
    for (let row = -reach; row <= reach; row++) {
      for (let column = -reach; column <= reach; column++) {
        sum += this.byKey.get(key + row * KEYS_PER_ROW + column)?.[total] ?? 0;
      }
    }
    return sum;
  }
}
