/**
 * The edges of one shape in a local frame, four numbers each: ax, ay, bx, by in metres.
 * It is refilled for shape after shape, so that hot loops allocate nothing.
 */
export class Outline {
  edges = new Float64Array(256);
  /** How many numbers of `edges` are in use. */
  length = 0;

  addEdge(ax: number, ay: number, bx: number, by: number): void {
    if (this.length === this.edges.length) {
      const larger = new Float64Array(this.length * 2);
      larger.set(this.edges);
      this.edges = larger;
    }
    const { edges, length } = this;
    edges[length] = ax;
    edges[length + 1] = ay;
    edges[length + 2] = bx;
    edges[length + 3] = by;
    this.length += 4;
  }

  /** Where the edges cross the line at `y`, from west to east. Between each pair lies the inside. */
  crossingsAt(y: number): number[] {
    const { edges } = this;
    const crossings: number[] = [];
    for (let i = 0; i < this.length; i += 4) {
      const ay = edges[i + 1]!;
      const by = edges[i + 3]!;
      if (ay > y === by > y) continue;
      const x = edges[i]! + ((edges[i + 2]! - edges[i]!) * (y - ay)) / (by - ay);
      let at = crossings.length;
      for (; at > 0 && crossings[at - 1]! > x; at--) crossings[at] = crossings[at - 1]!;
      crossings[at] = x;
    }
    return crossings;
  }

  /** By the even-odd rule, so holes and rings that cross themselves need no repair. */
  contains(x: number, y: number): boolean {
    return this.crossingsAt(y).filter((crossing) => crossing > x).length % 2 === 1;
  }

  /** Square metres inside the edges, if holes wind against the outer ring as GeoJSON has them. */
  area(): number {
    const { edges } = this;
    let twice = 0;
    for (let i = 0; i < this.length; i += 4) {
      twice += edges[i]! * edges[i + 3]! - edges[i + 1]! * edges[i + 2]!;
    }
    return Math.abs(twice) / 2;
  }

  /** Metres from a point to the nearest edge. */
  distanceTo(x: number, y: number): number {
    const { edges } = this;
    let nearestSquared = Infinity;
    for (let i = 0; i < this.length; i += 4) {
      const px = x - edges[i]!;
      const py = y - edges[i + 1]!;
      const dx = edges[i + 2]! - edges[i]!;
      const dy = edges[i + 3]! - edges[i + 1]!;
      const along = Math.max(0, Math.min(1, (px * dx + py * dy) / (dx * dx + dy * dy || 1)));
      nearestSquared = Math.min(nearestSquared, (px - along * dx) ** 2 + (py - along * dy) ** 2);
    }
    return Math.sqrt(nearestSquared);
  }
}
