import { cornersOf } from './geometry';
import type { SourceFeature } from './model';
import { textOf } from './tags';

/** OSM itself allows 255. Street and number together still fit a dataset's longest text. */
const MAX_TEXT_CHARS = 400;
const MAX_CORNERS = 20_000;

const TEXT_KEYS = [
  'name',
  'brand',
  'alt_name',
  'old_name',
  'official_name',
  'addr:street',
  'addr:housenumber',
  'addr:city',
  'zaaknaam',
  'adres',
];

/** Why a venue's or a permit's feature is beyond our limits, if it is. */
export function faultOfVenue({ properties, geometry }: SourceFeature): string | undefined {
  const long = TEXT_KEYS.find((key) => (textOf(properties, key)?.length ?? 0) > MAX_TEXT_CHARS);
  if (long) return `its ${long} is longer than ${MAX_TEXT_CHARS} characters`;
  if (geometry && cornersOf(geometry).length > MAX_CORNERS) {
    return `its geometry has more than ${MAX_CORNERS} corners`;
  }
}
