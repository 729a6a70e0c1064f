import { openDataset, type PackedDataset } from '@sunny/terraces';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const FILE = join(__dirname, '../generated/dataset.json');

/** The dataset that the app bundles, which git ignores. */
export function readBundledDataset() {
  try {
    const packed = JSON.parse(readFileSync(FILE, 'utf8')) as PackedDataset;
    return { packed, dataset: openDataset(packed) };
  } catch (cause) {
    const advice =
      'Make it with `npm run dataset -- ensure --out apps/mobile/generated/dataset.json`';
    throw new Error(`Cannot use ${FILE}: ${(cause as Error).message}\n${advice}.`, { cause });
  }
}
