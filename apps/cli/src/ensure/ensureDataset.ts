import type { Settings } from '@sunny/settings';
import envPaths from 'env-paths';
import path from 'node:path';
import { version } from '../../package.json';
import { isDataset } from '../datasetFile';
import { buildDemo } from '../demo/buildDemo';
import { download } from '../download/download';
import type { Progress } from '../Progress';
import { UserError } from '../UserError';
import { BuiltDatasets } from './BuiltDatasets';

/**
 * Returns the file of the first dataset that can be had: the one that was asked for, one from the
 * sources that were asked for, the real one of last time, Amsterdam downloaded, or the demo town.
 * What was asked for never falls back to something else.
 */
export async function ensureDataset(settings: Settings, progress: Progress): Promise<string> {
  if (settings.datasetFile) return settings.datasetFile;

  const folder = settings.dataFolder ?? envPaths('sunny-terraces', { suffix: '' }).cache;
  const built = new BuiltDatasets(path.resolve(folder, 'datasets'), progress);
  if (settings.sourcesFolder) return built.from(settings.sourcesFolder);

  const latest = await built.latest();
  if (latest) return latest;

  try {
    const out = path.resolve(folder, 'amsterdam');
    await download({
      area: { municipality: 'Amsterdam' },
      out,
      services: settings.services,
      progress,
    });
    return await built.from(out);
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    progress.done();
    progress.note(`No real data: ${error.message}\nUsing a made-up demo town for now.`);
  }

  // Kept apart from the real ones, so the next start tries for real data again.
  const out = path.resolve(folder, `demo-${version}.json`);
  if (!(await isDataset(out))) await buildDemo({ out, progress });
  return out;
}
