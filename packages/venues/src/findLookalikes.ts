import { BoxIndex } from './BoxIndex';
import { metresBetween } from './geometry';
import { Likeness, likenessOf } from './likenessOf';
import type { Venue } from './model';
import { doorName } from './Name';
import { readAddress } from './readAddress';

const RADIUS_M = 60;
/** Many a name extends another by chance, with a street's or a district's name. */
const EXTENDED_RADIUS_M = 25;

export interface Lookalike {
  readonly venues: readonly [Venue, Venue];
  readonly distanceM: number;
  readonly shared: 'name' | 'address';
}

/** Neighbours that were kept apart, but have like names or one address: duplicates, if any remain. */
export function findLookalikes(venues: readonly Venue[]): Lookalike[] {
  const entries = venues.map((venue) => ({
    venue,
    lat: venue.lat,
    lon: venue.lon,
    name: doorName(venue.name, venue.listedAs),
    addressKey: readAddress(venue.address)?.key,
  }));
  const index = BoxIndex.ofPlaces(entries);
  return entries.flatMap((a) =>
    index.around(a, RADIUS_M).flatMap((b): Lookalike | [] => {
      const distanceM = metresBetween(a, b);
      if (a.venue.id >= b.venue.id || distanceM > RADIUS_M) return [];
      const pair = { venues: [a.venue, b.venue], distanceM } as const;
      const limit = distanceM <= EXTENDED_RADIUS_M ? Likeness.extended : Likeness.misspelt;
      if (likenessOf(a.name, b.name) <= limit) return { ...pair, shared: 'name' };
      return a.addressKey && a.addressKey === b.addressKey ? { ...pair, shared: 'address' } : [];
    }),
  );
}
