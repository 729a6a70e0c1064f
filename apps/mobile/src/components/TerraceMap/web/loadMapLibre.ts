import type * as MapLibreModule from 'maplibre-gl';

export type MapLibre = typeof MapLibreModule;

/**
 * Loads the copy of maplibre-gl that the page preloads. It stays out of the app's bundle, so the
 * first screen does not wait for it, and it finds its worker beside itself.
 */
export function loadMapLibre(): Promise<MapLibre> {
  const { href } = document.getElementById('maplibre') as HTMLLinkElement;
  return import(/* @metro-ignore */ href);
}
