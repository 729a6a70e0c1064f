import type { Progress } from '../Progress';
import { collectSources, type Sources } from './collectSources';
import type { SourceFile } from './listSourceFiles';
import { readFeatures } from './readFeatures';

export interface SkippedFeatures {
  count: number;
  /** File, line, name and cause of the first ones. */
  readonly descriptions: string[];
}

const MAX_SKIPPED_NAMED = 1000;

export async function readSources(
  files: readonly SourceFile[],
  progress: Progress,
): Promise<Sources & { readonly skipped: SkippedFeatures; readonly emptyFiles: string[] }> {
  const collector = collectSources({
    hasCoverage: files.some(({ layer }) => layer === 'coverage'),
  });
  const skipped: SkippedFeatures = { count: 0, descriptions: [] };
  const emptyFiles: string[] = [];
  const totalBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);

  progress.step('Reading sources', totalBytes);
  for (const file of files) {
    const count = await readFeatures(file.path, {
      onFeature: collector.take[file.layer],
      onSkipped(description) {
        if (skipped.count++ < MAX_SKIPPED_NAMED) skipped.descriptions.push(description);
      },
      onRead: (bytes) => progress.advance(bytes),
    });
    if (!count) emptyFiles.push(file.path);
  }
  progress.step('Indexing buildings and estimating heights');
  return { ...collector.finish(), skipped, emptyFiles };
}
