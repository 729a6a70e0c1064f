import type { Terrace } from '@sunny/terraces';
import type { Exclusion, LeftOut, Lookalike, Venue } from '@sunny/venues';
import type { SkippedFeatures } from '../sources/readSources';

export type DropReason = Exclusion | 'outsideCoverage' | 'noBuildings' | 'noOutdoorSpace';

/** What became of the venues. */
export interface Outcome {
  readonly terraces: readonly Terrace[];
  /** The kept venues that the sources list more than once. */
  readonly merged: readonly Venue[];
  readonly dropped: readonly LeftOut<DropReason>[];
  readonly lookalikes: readonly Lookalike[];
}

export interface BuildReport extends Outcome {
  readonly out: string;
  readonly sizeBytes: number;
  readonly read: {
    readonly venues: number;
    readonly permits: number;
    readonly buildings: number;
    readonly estimatedHeights: number;
  };
  readonly skipped: SkippedFeatures;
  readonly emptyFiles: readonly string[];
  readonly ignoredFiles: readonly string[];
}
