import { getPosition } from 'suncalc';

export interface LatLon {
  readonly lat: number;
  readonly lon: number;
}

export interface SunPosition {
  /** Clockwise from true north. */
  readonly azimuthDeg: number;
  /** As seen, so with refraction. */
  readonly elevationDeg: number;
}

export function sunPosition(epochMs: number, place: LatLon): SunPosition {
  const { azimuth, altitude } = getPosition(new Date(epochMs), place.lat, place.lon);
  return { azimuthDeg: azimuth, elevationDeg: altitude };
}
