import { createHash } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { wallClock } from '@sunny/sun';
import { packDataset, type DataSource, type DemoTown, type Terrace } from '@sunny/terraces';
import { currentTime } from '../clock';
import { writeDataset } from '../datasetFile';

interface Content {
  readonly terraces: readonly Terrace[];
  readonly sources: readonly DataSource[];
  readonly demo?: DemoTown;
}

/** Writes the dataset and returns its size in bytes. Its version is a digest of the terraces. */
export async function saveDataset(out: string, content: Content): Promise<number> {
  const digest = createHash('sha256');
  for (const terrace of content.terraces) digest.update(JSON.stringify(terrace));
  const version = digest.digest('hex').slice(0, 8);
  const builtAt = wallClock(currentTime()).date;
  await writeDataset(out, packDataset({ ...content, version, builtAt }));
  return (await stat(out)).size;
}
