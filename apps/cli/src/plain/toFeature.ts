import type { Terrace } from '@sunny/terraces';
import type { Feature } from 'geojson';

export function toFeature({ lat, lon, ...properties }: Terrace): Feature {
  const geometry = { type: 'Point' as const, coordinates: [lon, lat] };
  return { type: 'Feature', id: properties.id, geometry, properties };
}
