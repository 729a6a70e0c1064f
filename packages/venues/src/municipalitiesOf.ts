import { AreaIndex } from './AreaIndex';
import { BoxIndex } from './BoxIndex';
import { metresBetween } from './geometry';
import type { Group } from './groupListings';
import type { Area } from './model';
import { nearest } from './nearest';

/** Boundaries leave out beaches, piers and harbours, and are simplified. */
const JUST_OUTSIDE_M = 3000;
const SAME_TOWN_M = 1000;

export const UNKNOWN_MUNICIPALITY = 'Unknown';

/** By the boundary around a venue or just beside it, else by its own or a neighbour's town. */
export function municipalitiesOf(groups: readonly Group[], areas: readonly Area[]): string[] {
  const boundaries = new AreaIndex(areas);
  const withTown = BoxIndex.ofPlaces(groups.flat().filter(({ town }) => town));
  return groups.map((group) => {
    const [place] = group;
    return (
      (boundaries.at(place) ?? boundaries.nearestTo(place, JUST_OUTSIDE_M))?.name ??
      group.find(({ town }) => town)?.town ??
      nearest(withTown.around(place, SAME_TOWN_M), (it) => metresBetween(place, it), SAME_TOWN_M)
        ?.town ??
      UNKNOWN_MUNICIPALITY
    );
  });
}
