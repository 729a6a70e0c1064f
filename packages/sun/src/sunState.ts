import { binsOf, interpolateBins, type BinReader } from './horizon';
import { firstSampleWhere, floorToSample, restOfDay } from './samples';
import { sunPosition, type LatLon } from './sunPosition';

export type SunState = 'sunny' | 'shade' | 'night';

/** A place with a skyline: degrees of elevation for each of the horizon's bins. */
export interface Site extends LatLon {
  readonly horizon: ArrayLike<number>;
}

export function isSunUp(place: LatLon, epochMs: number): boolean {
  return sunPosition(floorToSample(epochMs), place).elevationDeg > 0;
}

/** The sunny test. It reads two bins, so a packed horizon need not be unpacked for it. */
export function sunStateBehind(readBin: BinReader, place: LatLon, epochMs: number): SunState {
  const { azimuthDeg, elevationDeg } = sunPosition(floorToSample(epochMs), place);
  if (elevationDeg <= 0) return 'night';
  return elevationDeg > interpolateBins(readBin, azimuthDeg) ? 'sunny' : 'shade';
}

export function sunStateAt(site: Site, epochMs: number): SunState {
  return sunStateBehind(binsOf(site.horizon), site, epochMs);
}

/** The end of the running stretch of sun or of shade; null at night. */
export function stateUntil(site: Site, epochMs: number): number | null {
  const state = sunStateAt(site, epochMs);
  if (state === 'night') return null;
  return firstSampleWhere(restOfDay(epochMs), (sampleMs) => sunStateAt(site, sampleMs) !== state);
}
