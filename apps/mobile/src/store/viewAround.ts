import type { Camera, MapView } from '../types/view';

const PHONE = { widthPt: 390, heightPt: 700 };
/** MapLibre draws the world this wide at zoom 0. */
const WORLD_PT = 512;

/** What a phone's map would show there. Lists use it until the map reports, or without a map. */
export function viewAround({ center: { lat, lon }, zoom }: Camera): MapView {
  const degreesPerPt = 360 / (WORLD_PT * 2 ** zoom);
  const halfLon = (PHONE.widthPt / 2) * degreesPerPt;
  const halfLat = (PHONE.heightPt / 2) * degreesPerPt * Math.cos((lat * Math.PI) / 180);
  return {
    mapCenter: { lat, lon },
    zoom,
    bounds: [lon - halfLon, lat - halfLat, lon + halfLon, lat + halfLat],
  };
}
