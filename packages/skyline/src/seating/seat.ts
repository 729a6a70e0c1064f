import type { LatLon } from '@sunny/sun';

/** A place outdoors where someone may sit. */
export interface Seat extends LatLon {
  /** A whole number: how many seats this one stands for. */
  weight: number;
}
