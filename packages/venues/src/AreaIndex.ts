import type { LatLon } from '@sunny/sun';
import { BoxIndex } from './BoxIndex';
import { boxOf, contains, metresTo } from './geometry';
import type { Area } from './model';
import { nearest } from './nearest';

export class AreaIndex {
  readonly #index: BoxIndex<Area>;

  constructor(areas: readonly Area[]) {
    this.#index = new BoxIndex(areas, (area) => boxOf(area.geometry));
  }

  at(place: LatLon): Area | undefined {
    return this.#index.around(place, 0).find((area) => contains(area.geometry, place));
  }

  nearestTo(place: LatLon, limitM: number): Area | undefined {
    const areas = this.#index.around(place, limitM);
    return nearest(areas, (area) => metresTo(area.geometry, place), limitM);
  }
}
