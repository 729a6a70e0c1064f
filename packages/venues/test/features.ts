import { LocalFrame } from '@sunny/skyline';

/** Made-up features, placed in metres east and north of one spot in Amsterdam. */
export const FRAME = new LocalFrame({ lat: 52.37, lon: 4.9 });

export function at(x, y) {
  const { lat, lon } = FRAME.placeAt(x, y);
  return [lon, lat];
}

export const point = (x, y) => ({ type: 'Point', coordinates: at(x, y) });

export const box = (west, south, east, north) => ({
  type: 'Polygon',
  coordinates: [
    [at(west, south), at(east, south), at(east, north), at(west, north), at(west, south)],
  ],
});

export const feature = (geometry, properties = {}) => ({ type: 'Feature', properties, geometry });

export const osm = (name, x, y, tags = {}) =>
  feature(point(x, y), { name, amenity: 'cafe', ...tags });

export const permit = (zaaknaam, x, y, fields = {}, terrace = box(x - 2, y - 8, x + 2, y - 5)) =>
  feature(terrace, { zaaknaam, zaakCategorie: 'Café', locatie: point(x, y), ...fields });

export const permitHours = (
  sundayFrom,
  sundayTo,
  fridayFrom = sundayFrom,
  fridayTo = sundayTo,
) => ({
  oTijdenTerrasZoDoVan: sundayFrom,
  oTijdenTerrasZoDoTot: sundayTo,
  oTijdenTerrasVrZaVan: fridayFrom,
  oTijdenTerrasVrZaTot: fridayTo,
});
