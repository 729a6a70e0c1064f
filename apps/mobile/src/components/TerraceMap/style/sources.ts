import type { LatLon } from '@sunny/sun';
import type { Feature, FeatureCollection, GeoJsonProperties } from 'geojson';

export const SOURCES = {
  tiles: 'tiles',
  demoTown: 'demo-town',
  pins: 'pins',
  /** The user's position and the selected terrace. */
  highlights: 'highlights',
} as const;

/**
 * For sources of dots. Up to this zoom a phone's view is one or two tiles, which keeps recolouring
 * cheap, and a position is still exact to 20 cm. Dots are not cut at a tile's edge.
 */
export const DOT_TILING = { maxzoom: 13, buffer: 0 } as const;

export const collectionOf = (features: Feature[]): FeatureCollection => ({
  type: 'FeatureCollection',
  features,
});

export const pointAt = ({ lat, lon }: LatLon, properties: GeoJsonProperties): Feature => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [lon, lat] },
  properties,
});
