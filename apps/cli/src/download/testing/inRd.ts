import type { Position } from 'geojson';
import { toRd, type LonLat } from '../geo/rd';

/** To the millimetre, as the services give it. */
export function pointInRd(position: Position): Position {
  return toRd(position as LonLat).map((metres) => Math.round(metres * 1000) / 1000);
}

export function polygonInRd(rings: Position[][]): Position[][] {
  return rings.map((ring) => ring.map(pointInRd));
}
