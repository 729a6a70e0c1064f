import { bbox } from '@turf/bbox';
import Flatbush from 'flatbush';
import type { Geometry } from 'geojson';

/** Finds items by bounding box, so it can return a little more than a real service would. */
export class BoxIndex<Item> {
  private readonly items: Item[] = [];
  private readonly boxes: number[] = [];
  private tree?: Flatbush;

  add(geometry: Geometry, item: Item): void {
    this.items.push(item);
    this.boxes.push(...bbox(geometry));
  }

  /** In the order of adding. */
  search([minX = NaN, minY = NaN, maxX = NaN, maxY = NaN]: readonly number[]): Item[] {
    if (this.items.length === 0) return [];
    this.tree ??= this.plant();
    const found = this.tree.search(minX, minY, maxX, maxY).sort((a, b) => a - b);
    return found.map((index) => this.items[index] as Item);
  }

  private plant(): Flatbush {
    const tree = new Flatbush(this.items.length);
    for (let at = 0; at < this.boxes.length; at += 4) {
      tree.add(...(this.boxes.slice(at, at + 4) as [number, number, number, number]));
    }
    tree.finish();
    return tree;
  }
}
