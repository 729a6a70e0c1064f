import { centreOf, faultOfVenue, type SourceFeature } from '@sunny/venues';
import { FeatureFault, FileFault } from './faults';
import { MAX_VENUE_FEATURES, MAX_VENUES_IN_ONE_SPOT } from './limits';

/** The features of venues/ or permits/, which stay in memory and so have limits of their own. */
export class VenueLayer {
  readonly features: SourceFeature[] = [];
  readonly #countsBySpot = new Map<string, number>();

  add(feature: SourceFeature): void {
    const fault = faultOfVenue(feature);
    if (fault) throw new FeatureFault(fault);
    if (this.features.push(feature) > MAX_VENUE_FEATURES) {
      throw new FileFault(`the layer has more than ${MAX_VENUE_FEATURES} features`);
    }

    const geometry = feature.premises ?? feature.geometry;
    if (!geometry) return;
    const { lat, lon } = centreOf(geometry);
    const spot = `${lat.toFixed(3)}, ${lon.toFixed(3)}`;
    const count = (this.#countsBySpot.get(spot) ?? 0) + 1;
    this.#countsBySpot.set(spot, count);
    if (count > MAX_VENUES_IN_ONE_SPOT) {
      throw new FileFault(`more than ${MAX_VENUES_IN_ONE_SPOT} features lie at ${spot}`);
    }
  }
}
