import path from 'node:path';
import { buildDataset } from '../src/build/buildDataset';
import { formatReport } from '../src/build/formatReport';
import { readDataset } from '../src/datasetFile';
import { silentProgress } from '../src/Progress';
import { sourcesFolder } from './sourcesFolder';

/** Builds the given files in this thread, and reads the dataset back. */
export async function buildFrom(files, options = {}) {
  const sources = sourcesFolder(files);
  const out = path.join(sources, '../dataset.json');
  const report = await buildDataset({
    sources,
    out,
    workers: 1,
    progress: silentProgress,
    ...options,
  });
  const { dataset } = await readDataset(out);
  return { terraces: dataset.all(), info: dataset.info, report, text: formatReport(report) };
}
