import type { SourceFeature } from '@sunny/venues';
import { listSourceFiles, type Layer } from '../../sources/listSourceFiles';
import { readFeatures } from '../../sources/readFeatures';

/** Hands over each sound feature in some layers of a sources folder. */
export async function readLayers(
  folder: string,
  layers: readonly Layer[],
  onFeature: (feature: SourceFeature) => void,
): Promise<void> {
  const { files } = await listSourceFiles(folder);
  for (const file of files.filter(({ layer }) => layers.includes(layer))) {
    await readFeatures(file.path, { onFeature, onSkipped() {}, onRead() {} });
  }
}
