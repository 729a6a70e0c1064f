import { metresBetween, metresTo } from './geometry';
import { Likeness, likenessOf } from './likenessOf';
import type { Listing } from './model';

/** Less than the width of a house: both points stand in one building. */
const SAME_DOOR_M = 4;
/** Within one source, a name that repeats further apart than this is a chain's. */
const REPEAT_REACH_M = 30;
/** A large venue's point and the middle of its outline. */
const OUTLINE_REACH_M = 50;

/** How far apart a permit and its namesake in OSM may be. */
export const MAX_REACH_M = 100;
const REACH_M = new Map<Likeness, number>([
  [Likeness.same, MAX_REACH_M],
  [Likeness.misspelt, 50],
  [Likeness.extended, 35],
]);

export interface Evidence {
  readonly likeness: Likeness;
  readonly distanceM: number;
}

/** Why two listings could be one venue, or nothing if they could not. */
export function evidenceOf(a: Listing, b: Listing): Evidence | undefined {
  if (a.osmId && a.osmId === b.osmId) return { likeness: Likeness.same, distanceM: 0 };
  const evidence = { likeness: likenessOf(a.name, b.name), distanceM: metresBetween(a, b) };
  if (a.source !== b.source) {
    return a.source === 'permit' ? matchPermit(a, b, evidence) : matchPermit(b, a, evidence);
  }
  const isRepeat = a.source === 'permit' ? isRepeatedPermit : isRepeatedInOsm;
  return isRepeat(a, b, evidence) ? evidence : undefined;
}

export const shareAddress = (a: Listing, b: Listing): boolean =>
  a.address?.key !== undefined && a.address.key === b.address?.key;

const differInAddress = (a: Listing, b: Listing): boolean =>
  Boolean(a.address?.key && b.address?.key) && !shareAddress(a, b);

/** As "Hotel Zon" and "Snackbar Zon" do. */
const differInKind = ({ name: a }: Listing, { name: b }: Listing): boolean =>
  a.kinds.length > 0 && b.kinds.length > 0 && !a.kinds.some((kind) => b.kinds.includes(kind));

/** A renewal beside the old permit, or one venue in two premises. */
function isRepeatedPermit(a: Listing, b: Listing, { likeness, distanceM }: Evidence): boolean {
  // A coffeeshop and its namesake bar have a permit each.
  if (a.exclusion !== b.exclusion) return false;
  if (shareAddress(a, b)) return likeness <= Likeness.extended;
  return likeness === Likeness.same && distanceM <= REPEAT_REACH_M && !differInKind(a, b);
}

function isRepeatedInOsm(a: Listing, b: Listing, { likeness, distanceM }: Evidence): boolean {
  if (differInAddress(a, b)) return false;
  const isNear = distanceM <= REPEAT_REACH_M || shareAddress(a, b);
  const isNamesake = likeness === Likeness.same && !differInKind(a, b);
  // Two points named "Café Zon" and "Restaurant Zon" are two venues. A point and an outline, or two
  // exports without ids, may just disagree.
  const areOfOneType = a.osmId !== undefined && a.osmId[0] === b.osmId?.[0];
  if (areOfOneType) return isNamesake && isNear;
  if (!isNear) return isNamesake && distanceM <= OUTLINE_REACH_M;
  return likeness === Likeness.same || (likeness <= Likeness.extended && distanceM < SAME_DOOR_M);
}

function matchPermit(permit: Listing, osm: Listing, evidence: Evidence): Evidence | undefined {
  const { likeness } = evidence;
  const reachM = REACH_M.get(likeness);
  if (reachM === undefined) return sharePremises(permit, osm, evidence) ? evidence : undefined;
  if (shareAddress(permit, osm)) return { ...evidence, likeness: Likeness.same };
  // A permit's address can be the park's gate, and its terrace the place itself.
  const toTerraceM = permit.seating ? metresTo(permit.seating, osm) : Infinity;
  const distanceM = Math.min(evidence.distanceM, toTerraceM);
  return distanceM <= reachM ? { likeness, distanceM } : undefined;
}

/** A company and the name on its door, or a venue and its successor: one terrace either way. */
function sharePremises(permit: Listing, osm: Listing, { likeness, distanceM }: Evidence): boolean {
  // Evidence this weak never takes a terrace off the map.
  if (permit.exclusion || osm.exclusion) return false;
  if (shareAddress(permit, osm)) return true;
  const isNameless = permit.name.isCompany || !permit.name.text || !osm.name.text;
  // Kept apart, two confirmed listings would put two pins on one door's terrace.
  const needsNoLikeness = isNameless || (permit.confirmed && osm.confirmed);
  return (
    distanceM < SAME_DOOR_M &&
    (likeness === Likeness.related || (needsNoLikeness && !differInAddress(permit, osm)))
  );
}
