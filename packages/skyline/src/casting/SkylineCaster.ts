import type { LatLon } from '@sunny/sun';
import FlatQueue from 'flatqueue';
import { LocalFrame } from '../geometry/LocalFrame';
import type { Scene } from '../Scene';
import type { BuildingData } from '../store/sceneData';
import { UNITS_PER_DEGREE } from '../store/shapeFormat';
import type { RayFan } from './RayFan';
import { Silhouette } from './Silhouette';

/** The eyes of someone seated. */
const EYE_M = 1.2;

/**
 * Casts exact skylines. It takes the parts of the town that could stand highest first, and skips
 * each part that cannot show above what is drawn already. So there is no radius: a tower counts
 * from kilometres away, and the houses behind the first row cost almost nothing.
 */
export class SkylineCaster {
  private readonly silhouette: Silhouette;
  private readonly data: BuildingData;
  private readonly queue = new FlatQueue<number>();

  constructor(
    private readonly scene: Scene,
    fan: RayFan,
  ) {
    this.silhouette = new Silhouette(fan);
    this.data = scene.data.buildings;
  }

  /** `groundM` is NaN on unknown ground. The result is overwritten by the next cast. */
  cast(seat: LatLon, groundM: number): Silhouette {
    const { silhouette, queue } = this;
    const { buildings } = this.scene;
    const { count, firstChild, boxes } = buildings.data;
    const frame = new LocalFrame(seat);
    const eyeX = seat.lon * UNITS_PER_DEGREE;
    const eyeY = seat.lat * UNITS_PER_DEGREE;
    const unitXM = frame.metresPerLon / UNITS_PER_DEGREE;
    const unitYM = frame.metresPerLat / UNITS_PER_DEGREE;

    silhouette.clear();
    queue.push(buildings.root, 0);
    for (let parent = queue.pop(); parent !== undefined; parent = queue.pop()) {
      for (let node = firstChild[parent - count]!; node < firstChild[parent - count + 1]!; node++) {
        const riseM = this.riseOf(node, groundM);
        const threat = silhouette.threatOf(
          (boxes[4 * node]! - eyeX) * unitXM,
          (boxes[4 * node + 1]! - eyeY) * unitYM,
          (boxes[4 * node + 2]! - eyeX) * unitXM,
          (boxes[4 * node + 3]! - eyeY) * unitYM,
          riseM,
        );
        if (threat === 0) continue;
        if (node < count) silhouette.draw(node, buildings.outlineOf(node, frame), riseM);
        else queue.push(node, -threat);
      }
    }
    return silhouette;
  }

  /** How far a node's roofs reach above the eye. Where a ground level is unknown, all is level. */
  private riseOf(node: number, groundM: number): number {
    const { heightM, roofM, shapes } = this.data;
    if (Number.isNaN(groundM) || roofM[node] === -Infinity) return heightM[node]! - EYE_M;
    const aboveSeatM = roofM[node]! - groundM;
    // An inner node may also hold buildings without a ground level.
    return (node < shapes.count ? aboveSeatM : Math.max(aboveSeatM, heightM[node]!)) - EYE_M;
  }
}
