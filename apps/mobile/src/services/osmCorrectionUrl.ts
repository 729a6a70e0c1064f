import type { LatLon } from '@sunny/sun';

/** OpenStreetMap's form for a note at this place. Unlike its editor, it needs no account. */
export function osmCorrectionUrl({ lat, lon }: LatLon): string {
  return `https://www.openstreetmap.org/note/new#map=19/${lat}/${lon}`;
}
