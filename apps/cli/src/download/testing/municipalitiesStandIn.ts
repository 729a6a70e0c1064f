import { withQuery } from '../http/withQuery';
import { readLayers } from './readLayers';
import type { StandIn } from './types';

/** PDOK's OGC API: GeoJSON in degrees, with a link to the next page. */
export async function municipalitiesStandIn(folder: string): Promise<StandIn> {
  const all: object[] = [];
  await readLayers(folder, ['municipalities'], ({ properties, geometry }) => {
    const { naam, code = String(9000 + all.length) } = properties;
    const fields = { naam, code, identificatie: `GM${code}` };
    all.push({ type: 'Feature', id: `${all.length}`, properties: fields, geometry });
  });

  return ({ url }, pageLimit) => {
    const start = Number(url.searchParams.get('cursor'));
    const end = start + Math.min(Number(url.searchParams.get('limit') ?? 10), pageLimit);
    const features = all.slice(start, end);
    const links = [{ rel: 'self', href: url.href }];
    if (end < all.length) links.push({ rel: 'next', href: withQuery(url.href, { cursor: end }) });
    return {
      body: { type: 'FeatureCollection', links, numberReturned: features.length, features },
    };
  };
}
