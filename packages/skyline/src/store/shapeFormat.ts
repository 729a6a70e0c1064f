/**
 * Shapes in shared memory, with a packed R-tree over them.
 *
 * Nodes `0..count-1` of the tree are the shapes themselves; the last node is the root.
 * A vertex is two 16-bit steps from the south-west corner of its shape's box. A path ends with
 * END, and a shape with a second END.
 */
export interface ShapeData {
  readonly count: number;
  /** West, south, east and north of each node, in units of 1e-7°. */
  readonly boxes: Int32Array;
  /** The children of node `count + i` are the nodes from `firstChild[i]` up to `firstChild[i + 1]`. */
  readonly firstChild: Uint32Array;
  /** Where each shape's vertices start: the page in the high bits, the word in the low ones. */
  readonly addresses: Uint32Array;
  readonly pages: readonly Uint16Array[];
}

/** 1e-7° is about a centimetre, and is also what OpenStreetMap stores. */
export const UNITS_PER_DEGREE = 1e7;
export const END = 0xffff;
export const PAGE_BITS = 22;

/** A step is one unit in any shape up to about 450 m across, and doubles for larger ones. */
export function unitsPerStep(widthUnits: number, heightUnits: number): number {
  let step = 1;
  while (Math.max(widthUnits, heightUnits) >= (END - 1) * step) step *= 2;
  return step;
}
