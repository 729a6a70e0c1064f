import { groupBy } from '@sunny/terraces';
import { BoxIndex } from './BoxIndex';
import { evidenceOf, MAX_REACH_M, shareAddress, type Evidence } from './evidenceOf';
import { centreOf } from './geometry';
import { Likeness } from './likenessOf';
import type { Listing } from './model';

/** The listings of one venue, the best informed first. */
export type Group = readonly [Listing, ...Listing[]];

interface Link extends Evidence {
  readonly a: Listing;
  readonly b: Listing;
}

/** An OSM feature joins a venue that already has one only from this near. */
const SECOND_MATCH_REACH_M = 30;

/** Joins repeats within each source, then permits to OSM, always the strongest evidence first. */
export function groupListings(listings: readonly Listing[]): Group[] {
  const groups = new Map(listings.map((listing) => [listing, [listing]]));
  for (const link of linksOf(listings)) {
    const [first = [], second = []] = [groups.get(link.a), groups.get(link.b)];
    if (first === second || !mayJoin(link, first, second)) continue;
    for (const listing of second) groups.set(listing, first);
    first.push(...second);
  }
  return [...groupBy(listings, (listing) => groups.get(listing)).values()];
}

function linksOf(listings: readonly Listing[]): Link[] {
  const index = BoxIndex.ofPlaces(listings);
  const rows = new Map(listings.map((listing, row) => [listing, row]));
  const byOsmId = groupBy(listings, ({ osmId }) => osmId);
  const links = listings.flatMap((a, row) => {
    const near = index.around(a, MAX_REACH_M).filter((b) => (rows.get(b) ?? 0) > row);
    const nearTerrace = a.seating ? index.around(centreOf(a.seating), MAX_REACH_M) : [];
    // Between two exports a mapper may have moved it any distance.
    const sameObject = (a.osmId && byOsmId.get(a.osmId)?.slice(0, 1)) || [];
    return [...new Set([...near, ...nearTerrace, ...sameObject])].flatMap((b) => {
      const evidence = a === b ? undefined : evidenceOf(a, b);
      return evidence ? { a, b, ...evidence } : [];
    });
  });
  const crossing = ({ a, b }: Link): number => Number(a.source !== b.source);
  return links.sort(
    (p, q) => crossing(p) - crossing(q) || p.likeness - q.likeness || p.distanceM - q.distanceM,
  );
}

/** Keeps a listing that resembles two neighbours from making one venue of them. */
function mayJoin({ a, b, likeness, distanceM }: Link, ours: Listing[], theirs: Listing[]): boolean {
  if (a.source === b.source) return ours.every((x) => theirs.every((y) => evidenceOf(x, y)));
  const both = (test: (listing: Listing) => unknown) => ours.some(test) && theirs.some(test);
  if (both(({ source }) => source === 'permit') || both(({ osmId }) => osmId)) return false;
  if (!both(({ source }) => source === 'osm')) return true;
  if (likeness <= Likeness.extended) return distanceM <= SECOND_MATCH_REACH_M;
  // An older export with bare names still has the previous tenant of a permit's premises.
  const tenants = (a.source === 'permit' ? ours : theirs).filter(({ source }) => source === 'osm');
  return shareAddress(a, b) && tenants.every(({ address, confirmed }) => !address && !confirmed);
}
