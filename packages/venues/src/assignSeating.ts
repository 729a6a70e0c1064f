import { groupBy } from '@sunny/terraces';
import type { Geometry } from 'geojson';
import { BoxIndex } from './BoxIndex';
import { centreOf, metresTo } from './geometry';
import type { Group } from './groupListings';
import { nearest } from './nearest';

/** Across a street or a quay. Further off, the seating is of a venue that we do not know. */
const MAX_SEATING_DISTANCE_M = 40;
/** Allows for the size of the seating area itself. */
const SEARCH_RADIUS_M = 150;

/** Gives each mapped seating area or point to the nearest venue that could have it. */
export function assignSeating(
  groups: readonly Group[],
  seatings: readonly Geometry[],
): Map<Group | undefined, Geometry[]> {
  const index = BoxIndex.ofPlaces(
    groups
      .filter((group) => !group.some(({ exclusion }) => exclusion === 'noOutdoorSeating'))
      .flatMap((group) => group.map(({ lat, lon }) => ({ lat, lon, group }))),
  );
  return groupBy(seatings, (seating) => {
    const near = index.around(centreOf(seating), SEARCH_RADIUS_M);
    return nearest(near, (door) => metresTo(seating, door), MAX_SEATING_DISTANCE_M)?.group;
  });
}
