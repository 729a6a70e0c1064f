import type { Settings } from '@sunny/settings';
import { readDataset } from '../datasetFile';
import { ensureDataset } from '../ensure/ensureDataset';
import { withProgress } from '../withProgress';
import { assembleSite } from './assembleSite';
import { readWebApp } from './readWebApp';

/** The web app with the dataset that the settings lead to. */
export async function loadSite(settings: Settings) {
  const app = await readWebApp(settings.webAppFolder ?? undefined);
  const file = await withProgress((progress) => ensureDataset(settings, progress));
  const { dataset, json } = await readDataset(file);
  const site = assembleSite(app, Buffer.from(JSON.stringify(json)), settings.app);
  const { terraceCount, demo } = dataset.info;
  const summary = `${terraceCount} ${demo ? 'made-up ' : ''}terrace${terraceCount === 1 ? '' : 's'}`;
  return { site, summary };
}
