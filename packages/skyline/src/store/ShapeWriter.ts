import Flatbush from 'flatbush';
import type { Position } from 'geojson';
import { Column, sharedArray } from './Column';
import { END, PAGE_BITS, UNITS_PER_DEGREE, unitsPerStep, type ShapeData } from './shapeFormat';

/** Small nodes let the caster rule out more of a town with each test. */
const CHILDREN_PER_NODE = 4;

const toUnits = (degrees: number | undefined) => Math.round(degrees! * UNITS_PER_DEGREE);

/** Packs shapes, one at a time, into about four bytes a vertex. */
export class ShapeWriter {
  private readonly boxes = new Column(Int32Array);
  private readonly addresses = new Column(Uint32Array);
  private readonly pages: Uint16Array[] = [];
  private page: Uint16Array = new Uint16Array(0);
  private used = 0;

  /** Adds the rings of a polygon, or lines. Returns false, adding nothing, if they hold no edge. */
  add(givenPaths: Position[][]): boolean {
    const paths = givenPaths.filter((path) => path.length > 1);
    if (paths.length === 0) return false;

    let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
    let words = 1;
    for (const path of paths) {
      words += 2 * path.length + 1;
      for (const position of path) {
        west = Math.min(west, toUnits(position[0]));
        east = Math.max(east, toUnits(position[0]));
        south = Math.min(south, toUnits(position[1]));
        north = Math.max(north, toUnits(position[1]));
      }
    }
    for (const side of [west, south, east, north]) this.boxes.push(side);

    const page = this.pageWithRoomFor(words);
    this.addresses.push((this.pages.length - 1) * 2 ** PAGE_BITS + this.used);
    const step = unitsPerStep(east - west, north - south);
    for (const path of paths) {
      for (const position of path) {
        page[this.used++] = (toUnits(position[0]) - west) / step;
        page[this.used++] = (toUnits(position[1]) - south) / step;
      }
      page[this.used++] = END;
    }
    page[this.used++] = END;
    return true;
  }

  /** Shapes are renumbered so that neighbours lie together: shape `i` was added as `order[i]`. */
  finish(): { shapes: ShapeData; order: ArrayLike<number> } {
    const count = this.addresses.length;
    const { boxes, firstChild, order } = count > 0 ? this.buildTree(count) : emptyTree();
    const addresses = this.addresses.reordered(order);
    return { shapes: { count, boxes, firstChild, addresses, pages: this.pages }, order };
  }

  /** Flatbush packs the tree. We walk its arrays ourselves, as its queries know no heights. */
  private buildTree(count: number) {
    const tree = new Flatbush(count, CHILDREN_PER_NODE, Int32Array, SharedArrayBuffer);
    const { boxes } = this;
    for (let i = 0; i < 4 * count; i += 4) {
      tree.add(boxes.at(i), boxes.at(i + 1), boxes.at(i + 2), boxes.at(i + 3));
    }
    tree.finish();

    const root = tree._indices.length - 1;
    const firstChild = sharedArray(Uint32Array, root - count + 2).fill(root);
    for (let node = count; node <= root; node++)
      firstChild[node - count] = tree._indices[node]! / 4;
    return {
      boxes: tree._boxes as Int32Array,
      firstChild,
      order: tree._indices.subarray(0, count),
    };
  }

  private pageWithRoomFor(words: number): Uint16Array {
    if (this.used + words > this.page.length) {
      this.page = new Uint16Array(new SharedArrayBuffer(2 * Math.max(words, 2 ** PAGE_BITS)));
      this.pages.push(this.page);
      this.used = 0;
    }
    return this.page;
  }
}

/** A root without children. */
function emptyTree() {
  return { boxes: new Int32Array(4), firstChild: new Uint32Array(2), order: [] };
}
