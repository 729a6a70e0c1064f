import { boxHolds } from '@sunny/terraces';
import { boxOf, centreOf, contains } from '@sunny/venues';
import type { Feature } from 'geojson';
import { toRd, type RdPoint } from '../geo/rd';
import { ServiceFailure } from '../http/ServiceFailure';
import type { Job } from '../types';
import { askOverpass, boxFilter } from './askOverpass';
import type { Region } from './fetchMunicipalities';

const VENUE_FILTER = '["amenity"~"^(cafe|bar|pub|restaurant|biergarten|ice_cream)$"]';
const SEATING_FILTER = '["leisure"="outdoor_seating"]';

/** The area is the whole Kingdom, so it needs the box to leave out the Caribbean. */
const COUNTRY_AREA = 'area["ISO3166-1"="NL"][admin_level=2]->.nl;\n';
const COUNTRY_FILTER = `(area.nl)${boxFilter([3.2, 50.7, 7.3, 53.7])}`;

/** A server that lacks the area, or part of the country, answers 200 with what it has. */
const MIN_SHARE_WITH_VENUES = 0.9;

/** Writes OpenStreetMap's venues and mapped seating, and returns where the venues are. */
export async function fetchVenues(
  job: Job,
  { name, municipalities, outline }: Region,
): Promise<{ sites: RdPoint[]; date: string }> {
  job.progress.step('Venues and seating');
  const select = (filter: string) =>
    outline
      ? `nwr${filter}${boxFilter(boxOf(outline))};`
      : `${COUNTRY_AREA}nwr${filter}${COUNTRY_FILTER};`;
  const inRegion = (features: Feature[]) =>
    features.filter(({ geometry }) => !outline || contains(outline, centreOf(geometry)));

  const found = await askOverpass(job, `${select(VENUE_FILTER)}\nout tags center;`, (features) => {
    const places = inRegion(features).map(({ geometry }) => centreOf(geometry));
    const served = municipalities.filter(({ bbox }) => places.some((at) => boxHolds(bbox, at)));
    if (served.length < municipalities.length * MIN_SHARE_WITH_VENUES) {
      throw new ServiceFailure(`sent only ${places.length} venues for ${name}, too few to be all`);
    }
  });
  const mapped = await askOverpass(job, `${select(SEATING_FILTER)}\nout body geom;`);

  const venues = inRegion(found.features);
  // A venue that is its own seating comes in both replies, and keeps the shape of the second.
  const byId = new Map([...venues, ...inRegion(mapped.features)].map((one) => [one.id, one]));
  await job.staged.add('venues', [...byId.values()]);
  const places = venues.map(({ geometry }) => centreOf(geometry));
  return { sites: places.map(({ lon, lat }) => toRd([lon, lat])), date: found.date };
}
