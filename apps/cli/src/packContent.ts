import { createHash } from 'node:crypto';
import { wallClock } from '@sunny/sun';
import { packDataset, type DatasetContent, type PackedDataset } from '@sunny/terraces';
import { currentTime } from './clock';

export type Content = Partial<DatasetContent> & Pick<DatasetContent, 'terraces'>;

/** Packs terraces. Unless given, the version is a digest of them and the date is today. */
export function packContent(content: Content): PackedDataset {
  const {
    version = digestOf(content),
    builtAt = wallClock(currentTime()).date,
    sources = [],
  } = content;
  return packDataset({ ...content, version, builtAt, sources });
}

function digestOf({ terraces }: Content): string {
  const digest = createHash('sha256');
  for (const terrace of terraces) digest.update(JSON.stringify(terrace));
  return digest.digest('hex').slice(0, 8);
}
