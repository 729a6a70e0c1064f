import type { Terrace } from '@sunny/terraces';
import { directionsUrl } from './directionsUrl';
import { openLink } from './openLink';

/** False when no maps app opened. */
export function openDirections(terrace: Terrace): Promise<boolean> {
  return openLink(directionsUrl(terrace));
}
