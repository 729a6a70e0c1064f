import type { ShapeData } from './shapeFormat';

export interface BuildingData {
  readonly shapes: ShapeData;
  /** For each node of the tree, the greatest height above the ground in it. */
  readonly heightM: Float32Array;
  /** For each node, its highest roof above NAP; -Infinity where no ground level is known. */
  readonly roofM: Float32Array;
  /** For each building, 1 if its height is an estimate. */
  readonly isEstimated: Uint8Array;
}

export interface StreetData {
  readonly shapes: ShapeData;
  /** For each street, its index in STREET_KINDS. */
  readonly kinds: Uint8Array;
}

/** Plain data over shared memory: worker threads receive it without a copy. */
export interface SceneData {
  readonly buildingCount: number;
  readonly estimatedHeightCount: number;
  readonly buildings: BuildingData;
  readonly streets: StreetData;
  readonly water: ShapeData;
}
