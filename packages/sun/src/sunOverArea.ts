import { BIN_WIDTH_DEG, binsAround } from './horizon';
import { sunPosition, type LatLon } from './sunPosition';

const RADIANS = Math.PI / 180;
const HIGHEST_RISE_DEG = 90;

/**
 * One sun position that stands in for a whole area. Where it clears a skyline, or stays behind it,
 * by more than `slackDeg + slackPerRise * |rise from bin to nextBin|`, so does the sun at every
 * place in the area. Any closer case needs the sunny test itself.
 */
export interface AreaSun {
  readonly sampleMs: number;
  /** In all of the area. At sunrise and sunset neither may hold. */
  readonly isUp: boolean;
  readonly isDown: boolean;
  readonly elevationDeg: number;
  readonly bin: number;
  readonly nextBin: number;
  readonly share: number;
  readonly slackDeg: number;
  readonly slackPerRise: number;
}

/** The area reaches `reachDeg` from its centre, in both latitude and longitude. */
export function sunOverArea(sampleMs: number, centre: LatLon, reachDeg: number): AreaSun {
  const { azimuthDeg, elevationDeg } = sunPosition(sampleMs, centre);
  const { bin, nextBin, share } = binsAround(azimuthDeg);

  // A move over the globe tilts the sky by the arc travelled, and turns north by at most the change
  // in longitude. The tilt also shifts the azimuth, the more so the higher the sun stands.
  const arcDeg = reachDeg * Math.SQRT2;
  const highestDeg = Math.min(elevationDeg + arcDeg, 90);
  const turnInBins = (reachDeg + arcDeg * Math.tan(highestDeg * RADIANS)) / BIN_WIDTH_DEG;

  // Past a bin's centre the skyline has another slope, which may be the steepest there is.
  const mayPassCentre = share < turnInBins || share > 1 - turnInBins;
  const slackDeg = arcDeg + (mayPassCentre ? HIGHEST_RISE_DEG * turnInBins : 0);
  return {
    sampleMs,
    isUp: elevationDeg > arcDeg,
    isDown: highestDeg <= 0,
    elevationDeg,
    bin,
    nextBin,
    share,
    slackDeg,
    slackPerRise: mayPassCentre ? 0 : turnInBins,
  };
}
