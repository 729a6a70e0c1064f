import { polygonsOf } from '@sunny/venues';
import type { Point } from 'geojson';
import { withQuery } from '../http/withQuery';
import { pointInRd, polygonInRd } from './inRd';
import { readLayers } from './readLayers';
import type { StandIn } from './types';

/** Amsterdam's register: HAL pages, with geometry in RD. */
export async function permitsStandIn(folder: string): Promise<StandIn> {
  const rows: object[] = [];
  await readLayers(folder, ['permits'], ({ properties, geometry }) => {
    const premises = properties.locatie as Point | null | undefined;
    const terrace = polygonsOf(geometry).map(polygonInRd);
    rows.push({
      _links: { self: { id: rows.length + 1 } },
      id: rows.length + 1,
      zaaknaam: null,
      ...properties,
      locatie: premises ? { type: 'Point', coordinates: pointInRd(premises.coordinates) } : null,
      terrasgeometrie: terrace.length > 0 ? { type: 'MultiPolygon', coordinates: terrace } : null,
    });
  });

  return ({ url, headers }, pageLimit) => {
    if (!/^(\*\/\*|application\/hal\+json)$/.test(headers.accept ?? '')) {
      return { status: 406, body: { title: 'Could not satisfy the request Accept header.' } };
    }
    const asked = Object.fromEntries(url.searchParams);
    const size = Math.min(Number(asked._pageSize ?? 20), pageLimit);
    const number = Number(asked.page ?? 1);
    const hasNext = number * size < rows.length;
    const body = {
      _embedded: { exploitatievergunning: rows.slice((number - 1) * size, number * size) },
      _links: {
        self: { href: url.href },
        ...(hasNext && { next: { href: withQuery(url.href, { page: number + 1 }) } }),
      },
      page: { number, size, ...(asked._count === 'true' && { totalElements: rows.length }) },
    };
    return { headers: { 'Content-Type': 'application/hal+json' }, body };
  };
}
