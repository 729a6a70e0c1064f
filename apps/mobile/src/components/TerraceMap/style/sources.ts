import type { LatLon } from '@sunny/sun';
import type { Feature, FeatureCollection, GeoJsonProperties } from 'geojson';

export const SOURCES = {
  tiles: 'tiles',
  demoTown: 'demo-town',
  pins: 'pins',
  /** The user's position and the selected terrace. */
  highlights: 'highlights',
} as const;

export const collectionOf = (features: Feature[]): FeatureCollection => ({
  type: 'FeatureCollection',
  features,
});

export const pointAt = ({ lat, lon }: LatLon, properties: GeoJsonProperties): Feature => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [lon, lat] },
  properties,
});
