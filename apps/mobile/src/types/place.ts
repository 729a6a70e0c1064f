import type { LatLon } from '@sunny/sun';

/** A street, address or town from the geocoder. */
export interface Place extends LatLon {
  key: string;
  label: string;
  detail?: string;
}
