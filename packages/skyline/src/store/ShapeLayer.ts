import type { LatLon } from '@sunny/sun';
import type { LocalFrame } from '../geometry/LocalFrame';
import { Outline } from '../geometry/Outline';
import { END, PAGE_BITS, UNITS_PER_DEGREE, unitsPerStep, type ShapeData } from './shapeFormat';

/** Finds and unpacks the shapes that a ShapeWriter stored. */
export class ShapeLayer {
  readonly root: number;
  private readonly outline = new Outline();

  constructor(
    readonly data: ShapeData,
    private readonly kind: 'areas' | 'lines',
  ) {
    this.root = data.boxes.length / 4 - 1;
  }

  /** The shapes whose box comes within `reachM` of the frame's origin along both axes. */
  near(frame: LocalFrame, reachM: number): number[] {
    const { boxes, firstChild, count } = this.data;
    const southWest = frame.placeAt(-reachM, -reachM);
    const northEast = frame.placeAt(reachM, reachM);
    const west = southWest.lon * UNITS_PER_DEGREE;
    const south = southWest.lat * UNITS_PER_DEGREE;
    const east = northEast.lon * UNITS_PER_DEGREE;
    const north = northEast.lat * UNITS_PER_DEGREE;

    const found: number[] = [];
    const waiting = [this.root];
    for (let node = waiting.pop(); node !== undefined; node = waiting.pop()) {
      for (let child = firstChild[node - count]!; child < firstChild[node - count + 1]!; child++) {
        const box = 4 * child;
        if (boxes[box]! > east || boxes[box + 2]! < west) continue;
        if (boxes[box + 1]! > north || boxes[box + 3]! < south) continue;
        (child < count ? found : waiting).push(child);
      }
    }
    return found;
  }

  /** The middle of a shape's box. */
  centreOf(shape: number): LatLon {
    const { boxes } = this.data;
    return {
      lat: (boxes[4 * shape + 1]! + boxes[4 * shape + 3]!) / (2 * UNITS_PER_DEGREE),
      lon: (boxes[4 * shape]! + boxes[4 * shape + 2]!) / (2 * UNITS_PER_DEGREE),
    };
  }

  /** A shape's edges in the frame. The result is overwritten by this layer's next call. */
  outlineOf(shape: number, frame: LocalFrame): Outline {
    const { boxes, addresses, pages } = this.data;
    const { outline } = this;
    const west = boxes[4 * shape]!;
    const south = boxes[4 * shape + 1]!;
    const step = unitsPerStep(boxes[4 * shape + 2]! - west, boxes[4 * shape + 3]! - south);
    const westM = frame.xOf(west / UNITS_PER_DEGREE);
    const southM = frame.yOf(south / UNITS_PER_DEGREE);
    const stepXM = (step * frame.metresPerLon) / UNITS_PER_DEGREE;
    const stepYM = (step * frame.metresPerLat) / UNITS_PER_DEGREE;
    const words = pages[addresses[shape]! >>> PAGE_BITS]!;

    outline.length = 0;
    for (let at = addresses[shape]! & ((1 << PAGE_BITS) - 1); words[at] !== END; at++) {
      const firstX = westM + words[at]! * stepXM;
      const firstY = southM + words[at + 1]! * stepYM;
      let x = firstX;
      let y = firstY;
      for (at += 2; words[at] !== END; at += 2) {
        const nextX = westM + words[at]! * stepXM;
        const nextY = southM + words[at + 1]! * stepYM;
        outline.addEdge(x, y, nextX, nextY);
        x = nextX;
        y = nextY;
      }
      const isOpenRing = this.kind === 'areas' && (x !== firstX || y !== firstY);
      if (isOpenRing) outline.addEdge(x, y, firstX, firstY);
    }
    return outline;
  }

  /** Metres from the frame's origin to an area; 0 inside it. */
  distanceTo(shape: number, frame: LocalFrame): number {
    const outline = this.outlineOf(shape, frame);
    return outline.contains(0, 0) ? 0 : outline.distanceTo(0, 0);
  }
}
