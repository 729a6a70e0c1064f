import type { LatLon } from '@sunny/sun';

/** MapLibre calls the longitude `lng`. */
export const placeOf = ({ lat, lng }: { lat: number; lng: number }): LatLon => ({ lat, lon: lng });
