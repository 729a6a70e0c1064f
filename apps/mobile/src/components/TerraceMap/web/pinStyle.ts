import type { StyleSpecification } from 'maplibre-gl';
import { collectionOf, DOT_TILING, SOURCES } from '../style/sources';
import type { MapStyle } from '../style/useMapStyle';

/** The pins alone, on a clear ground. Their sources start empty. */
export function pinStyle({ pinLayers }: MapStyle): StyleSpecification {
  const empty = { type: 'geojson', data: collectionOf([]), ...DOT_TILING } as const;
  return {
    version: 8,
    sources: { [SOURCES.pins]: empty, [SOURCES.highlights]: empty },
    layers: pinLayers,
  };
}
