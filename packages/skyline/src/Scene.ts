import type { LatLon } from '@sunny/sun';
import { LocalFrame } from './geometry/LocalFrame';
import type { SceneData } from './store/sceneData';
import { ShapeLayer } from './store/ShapeLayer';

/** How far to look for a known ground level, nearest first. */
const GROUND_REACHES_M = [15, 60, 240];

/** One thread's view of a finished SceneBuilder. */
export class Scene {
  readonly buildings: ShapeLayer;
  readonly streets: ShapeLayer;
  readonly water: ShapeLayer;

  constructor(readonly data: SceneData) {
    this.buildings = new ShapeLayer(data.buildings.shapes, 'areas');
    this.streets = new ShapeLayer(data.streets.shapes, 'lines');
    this.water = new ShapeLayer(data.water, 'areas');
  }

  hasBuildingWithin(place: LatLon, radiusM: number): boolean {
    const frame = new LocalFrame(place);
    return this.buildings
      .near(frame, radiusM)
      .some((building) => this.buildings.distanceTo(building, frame) <= radiusM);
  }

  isIndoors(place: LatLon): boolean {
    return this.hasBuildingWithin(place, 0);
  }

  /** Ground level above NAP, from that of the nearest buildings; NaN where none has one. */
  groundAt(place: LatLon): number {
    const { heightM, roofM } = this.data.buildings;
    if (roofM[this.buildings.root] === -Infinity) return NaN;

    const frame = new LocalFrame(place);
    for (const reachM of GROUND_REACHES_M) {
      let [sum, totalWeight] = [0, 0];
      for (const building of this.buildings.near(frame, reachM)) {
        if (roofM[building] === -Infinity) continue;
        const weight = 1 / (1 + this.buildings.distanceTo(building, frame)) ** 2;
        sum += weight * (roofM[building]! - heightM[building]!);
        totalWeight += weight;
      }
      if (totalWeight > 0) return sum / totalWeight;
    }
    return NaN;
  }
}
