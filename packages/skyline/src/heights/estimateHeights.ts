import type { ShapeData } from '../store/shapeFormat';

/** Replaces each NaN among the buildings' heights. */
export function estimateHeights(shapes: ShapeData, heightsM: Float32Array): void {
  for (let i = 0; i < shapes.count; i++) if (Number.isNaN(heightsM[i])) heightsM[i] = 11;
}
