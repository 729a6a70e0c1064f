import { readSettings } from '@sunny/settings';
import { download } from '../download/download';
import { UserError } from '../UserError';
import { withProgress } from '../withProgress';

interface Options {
  municipality?: string;
  country?: true;
  out: string;
}

export async function runDownload({ municipality, country, out }: Options): Promise<void> {
  if (!municipality && !country) throw new UserError('Give --municipality NAME or --country.');
  const area = municipality ? { municipality } : 'country';
  const { services } = readSettings(process.env);
  await withProgress((progress) => download({ area, out, services, progress }));
}
