import { safeWebsite } from '@sunny/terraces';
import { openLink } from './openLink';

/** Opens http and https only, since anyone can edit a venue's website on OpenStreetMap. */
export async function openWebsite(url: string): Promise<boolean> {
  const safeUrl = safeWebsite(url);
  return safeUrl !== undefined && openLink(safeUrl);
}
