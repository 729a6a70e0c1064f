import type { LatLon } from '@sunny/sun';
import { medianSkyline } from './casting/medianSkyline';
import { RayFan } from './casting/RayFan';
import { fitHorizon } from './fitting/fitHorizon';
import { SunPaths } from './fitting/SunPaths';
import { restsOnEstimates } from './heights/restsOnEstimates';
import type { Scene } from './Scene';
import { centralSeat } from './seating/centralSeat';
import { estimatedSeats } from './seating/estimatedSeats';
import { mappedSeats, type Seating } from './seating/mappedSeats';

export interface SurveyRequest extends LatLon {
  /** Where a source says that the seats are. Seating that is indoors is set aside. */
  seating?: Seating | undefined;
}

export type Survey =
  | (LatLon & {
      horizon: number[];
      position: 'permit' | 'mapped' | 'estimated';
      heights: 'measured' | 'estimated';
    })
  | { dropped: 'noOutdoorSpace' };

const FINE_FAN = new RayFan(720);
/** Guessed seats blur every edge by degrees anyway. */
const COARSE_FAN = new RayFan(216);

/** Where a venue's guests sit, and the horizon above which at least half of them have sun. */
export function surveyTerrace(scene: Scene, venue: SurveyRequest): Survey {
  const known = venue.seating ? mappedSeats(scene, venue.seating) : [];
  const position = venue.seating && known.length > 0 ? venue.seating.kind : 'estimated';
  const seats = position === 'estimated' ? estimatedSeats(scene, venue) : known;
  if (seats.length === 0) return { dropped: 'noOutdoorSpace' };

  const pin = centralSeat(scene, seats);
  const groundM = scene.groundAt(pin);
  const fan = position === 'estimated' ? COARSE_FAN : FINE_FAN;
  const paths = SunPaths.at(pin.lat, fan.count);
  return {
    lat: pin.lat,
    lon: pin.lon,
    horizon: fitHorizon(medianSkyline(scene, fan, seats, groundM), paths),
    position,
    heights: restsOnEstimates(scene, fan, pin, groundM) ? 'estimated' : 'measured',
  };
}
