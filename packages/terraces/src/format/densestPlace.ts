import type { LatLon } from '@sunny/sun';
import { groupBy } from '../groupBy';

/** Squares of about 550 m in the Netherlands: the heart of a town. */
const SQUARE_LAT_DEG = 0.005;
const SQUARE_LON_DEG = 0.008;
/** Shifted grids keep a square's edge from cutting the busiest spot in two. */
const SHIFTS = [0, 0.25, 0.5, 0.75];

/** The mean of the places in the fullest square. There must be at least one place. */
export function densestPlace(places: readonly LatLon[]): LatLon {
  const squares = SHIFTS.flatMap((shift) => {
    const keyOf = ({ lat, lon }: LatLon) =>
      `${Math.floor(lat / SQUARE_LAT_DEG + shift)} ${Math.floor(lon / SQUARE_LON_DEG + shift)}`;
    return [...groupBy(places, keyOf).values()];
  });
  const fullest = squares.reduce((best, square) => (square.length > best.length ? square : best));
  const meanOf = (axis: keyof LatLon) =>
    Number((fullest.reduce((sum, place) => sum + place[axis], 0) / fullest.length).toFixed(5)) + 0;
  return { lat: meanOf('lat'), lon: meanOf('lon') };
}
