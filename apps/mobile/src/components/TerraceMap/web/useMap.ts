import type { Map, StyleSpecification } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { collectionOf, DOT_TILING, SOURCES } from '../style/sources';
import type { MapStyle } from '../style/useMapStyle';
import type { TerraceMapProps } from '../types';
import { createMap } from './createMap';
import { loadMapLibre, type MapLibre } from './loadMapLibre';

export interface LoadedMap {
  map: Map;
  library: MapLibre;
}

function wholeStyle({ base, pinLayers }: MapStyle): StyleSpecification {
  const empty = { type: 'geojson', data: collectionOf([]), ...DOT_TILING } as const;
  return {
    ...base,
    sources: { ...base.sources, [SOURCES.pins]: empty, [SOURCES.highlights]: empty },
    layers: [...base.layers, ...pinLayers],
  };
}

/** The map in `container`, from the moment it can take pins, which is before any tile arrives. */
export function useMap(
  container: RefObject<HTMLElement | null>,
  style: MapStyle,
  { initialCamera, onUnavailable }: TerraceMapProps,
): LoadedMap | null {
  const [loaded, setLoaded] = useState<LoadedMap | null>(null);
  const shownStyle = useRef(style);

  const create = useEffectEvent((library: MapLibre, element: HTMLElement) => {
    shownStyle.current = style;
    return createMap(library, element, wholeStyle(style), initialCamera);
  });
  const giveUp = useEffectEvent(() => onUnavailable?.());

  useEffect(() => {
    let isWanted = true;
    let created: Map | undefined;
    loadMapLibre()
      .then((library) => {
        if (!isWanted || !container.current) return;
        const map = (created = create(library, container.current));
        map.once('style.load', () => setLoaded({ map, library }));
      })
      .catch(giveUp);
    return () => {
      isWanted = false;
      created?.remove();
    };
  }, [container]);

  // A new theme changes colours only, so the sources stay, with their tiles and pins.
  useEffect(() => {
    if (!loaded || style === shownStyle.current) return;
    shownStyle.current = style;
    loaded.map.setStyle(wholeStyle(style), {
      validate: false,
      transformStyle: (shown, next) => ({ ...next, sources: (shown ?? next).sources }),
    });
  }, [loaded, style]);

  return loaded;
}
