import type { LatLon } from '@sunny/sun';
import FlatQueue from 'flatqueue';
import { LocalFrame } from '../geometry/LocalFrame';
import type { Scene } from '../Scene';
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
  private readonly queue = new FlatQueue<number>();

  constructor(
    private readonly scene: Scene,
    fan: RayFan,
  ) {
    this.silhouette = new Silhouette(fan);
  }

  /** `groundM` is NaN on unknown ground. The result is overwritten by the next cast. */
  cast(seat: LatLon, groundM: number): Silhouette {
    const { silhouette, queue } = this;
    const { buildings } = this.scene;
    const { count, firstChild } = buildings.data;
    const frame = new LocalFrame(seat);

    silhouette.clear();
    queue.push(buildings.root, 0);
    for (let node = queue.pop(); node !== undefined; node = queue.pop()) {
      if (this.threatOf(node, frame, groundM) === 0) continue;
      if (node < count) {
        silhouette.draw(node, buildings.outlineOf(node, frame), this.riseOf(node, groundM));
        continue;
      }
      for (let child = firstChild[node - count]!; child < firstChild[node - count + 1]!; child++) {
        const threat = this.threatOf(child, frame, groundM);
        if (threat > 0) queue.push(child, -threat);
      }
    }
    return silhouette;
  }

  private threatOf(node: number, frame: LocalFrame, groundM: number): number {
    const { boxes } = this.scene.buildings.data;
    return this.silhouette.threatOf(
      frame.xOf(boxes[4 * node]! / UNITS_PER_DEGREE),
      frame.yOf(boxes[4 * node + 1]! / UNITS_PER_DEGREE),
      frame.xOf(boxes[4 * node + 2]! / UNITS_PER_DEGREE),
      frame.yOf(boxes[4 * node + 3]! / UNITS_PER_DEGREE),
      this.riseOf(node, groundM),
    );
  }

  /** How far a node's roofs reach above the eye. Where a ground level is unknown, all is level. */
  private riseOf(node: number, groundM: number): number {
    const { heightM, roofM, shapes } = this.scene.data.buildings;
    if (Number.isNaN(groundM) || roofM[node] === -Infinity) return heightM[node]! - EYE_M;
    const aboveSeatM = roofM[node]! - groundM;
    // An inner node may also hold buildings without a ground level.
    return (node < shapes.count ? aboveSeatM : Math.max(aboveSeatM, heightM[node]!)) - EYE_M;
  }
}
