import type { Map, MapOptions, VectorTileSource } from 'maplibre-gl';
import { ZOOM_RANGE } from '../cameraLimits';
import { SOURCES } from '../style/sources';
import type { Camera } from '../../../types/view';
import { followSize } from './followSize';
import type { MapLibre } from './loadMapLibre';

/** A flat, north-up map. It throws where the browser has no WebGL. */
export function createMap(
  library: MapLibre,
  options: Camera & Pick<MapOptions, 'container' | 'style' | 'interactive'>,
): Map {
  const map = new library.Map({
    ...options,
    ...ZOOM_RANGE,
    maxPitch: 0,
    dragRotate: false,
    touchPitch: false,
    renderWorldCopies: false,
    attributionControl: false,
    trackResize: false,
    // Enlarging the deepest tiles takes fewer draw calls than cutting them into smaller ones.
    zoomLevelsToOverscale: undefined,
    // The style is bundled, and a test validates it.
    validateStyle: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  followSize(map);

  // A missing tile leaves the plain ground, as it should offline. Any other error is a fault.
  map.on('error', (event) => {
    if (!('sourceId' in event && event.sourceId === SOURCES.tiles)) console.error(event.error);
  });

  // MapLibre asks for the tiles' address only once, which fails when the app starts offline.
  function reloadTiles() {
    const tiles = map.getSource<VectorTileSource>(SOURCES.tiles);
    tiles?.setUrl(tiles.url);
  }
  window.addEventListener('online', reloadTiles);
  map.on('remove', () => window.removeEventListener('online', reloadTiles));

  // Browser tests and the benchmark read from here what is drawn.
  Object.assign(map.getContainer(), { maplibre: map });
  return map;
}
