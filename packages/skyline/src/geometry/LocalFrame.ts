import type { LatLon } from '@sunny/sun';

const EQUATOR_RADIUS_M = 6_378_137;
const ECCENTRICITY_SQUARED = 0.00669437999014;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Metres east (x) and true north (y) of an origin, on the plane that touches WGS84 there. */
export class LocalFrame {
  readonly metresPerLon: number;
  readonly metresPerLat: number;

  constructor(readonly origin: LatLon) {
    const latRad = origin.lat * RADIANS_PER_DEGREE;
    const squash = 1 - ECCENTRICITY_SQUARED * Math.sin(latRad) ** 2;
    const primeVerticalM = EQUATOR_RADIUS_M / Math.sqrt(squash);
    const meridianM = (primeVerticalM * (1 - ECCENTRICITY_SQUARED)) / squash;
    this.metresPerLon = primeVerticalM * Math.cos(latRad) * RADIANS_PER_DEGREE;
    this.metresPerLat = meridianM * RADIANS_PER_DEGREE;
  }

  xOf(lon: number): number {
    return (lon - this.origin.lon) * this.metresPerLon;
  }

  yOf(lat: number): number {
    return (lat - this.origin.lat) * this.metresPerLat;
  }

  placeAt(x: number, y: number): LatLon {
    return {
      lat: this.origin.lat + y / this.metresPerLat,
      lon: this.origin.lon + x / this.metresPerLon,
    };
  }
}
