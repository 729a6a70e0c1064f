import type { Map, StyleSpecification } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { TerraceMapProps } from '../types';
import { createMap } from './createMap';
import { loadMapLibre, type MapLibre } from './loadMapLibre';

export interface LoadedMap {
  map: Map;
  library: MapLibre;
}

interface Options extends Pick<TerraceMapProps, 'initialCamera' | 'onUnavailable'> {
  isInteractive: boolean;
}

/** The map in `container`, from the moment it has its style, which is before any tile arrives. */
export function useMap(
  container: RefObject<HTMLElement | null>,
  style: StyleSpecification,
  { initialCamera, onUnavailable, isInteractive }: Options,
): LoadedMap | null {
  const [loaded, setLoaded] = useState<LoadedMap | null>(null);
  const shownStyle = useRef(style);

  const create = useEffectEvent((library: MapLibre, element: HTMLElement) => {
    shownStyle.current = style;
    return createMap(library, {
      container: element,
      style,
      interactive: isInteractive,
      ...initialCamera,
    });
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
    loaded.map.setStyle(style, {
      validate: false,
      transformStyle: (shown, next) => ({ ...next, sources: (shown ?? next).sources }),
    });
  }, [loaded, style]);

  return loaded;
}
