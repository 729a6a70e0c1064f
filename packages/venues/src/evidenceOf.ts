import { metresBetween, metresTo } from './geometry';
import { Likeness, likenessOf } from './likenessOf';
import type { Listing } from './model';

/** Less than the width of a house: both points stand in one building. */
const SAME_DOOR_M = 4;
/** Within one source, a name that repeats further apart than this is a chain's. */
const REPEAT_REACH_M = 30;
/** A large venue's point and the middle of its outline, in an export that has no ids. */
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

/** A renewal beside the old permit, or one venue in two premises. */
function isRepeatedPermit(a: Listing, b: Listing, { likeness, distanceM }: Evidence): boolean {
  // A coffeeshop and its namesake bar have a permit each, as do "Hotel Zon" and "Snackbar Zon".
  if (a.exclusion !== b.exclusion) return false;
  if (shareAddress(a, b)) return likeness <= Likeness.extended;
  const [ours, theirs] = [a.name.kinds, b.name.kinds];
  const differInKind = ours.length && theirs.length && !ours.some((kind) => theirs.includes(kind));
  return likeness === Likeness.same && distanceM <= REPEAT_REACH_M && !differInKind;
}

function isRepeatedInOsm(a: Listing, b: Listing, { likeness, distanceM }: Evidence): boolean {
  if (differInAddress(a, b)) return false;
  const isNear = distanceM <= REPEAT_REACH_M || shareAddress(a, b);
  const isIdentical = likeness === Likeness.same && a.name.letters === b.name.letters;
  // Two objects of one export are two venues, unless one is mapped as both point and outline.
  if (a.osmId && b.osmId) return isIdentical && isNear;
  if (!isNear) return isIdentical && distanceM <= OUTLINE_REACH_M;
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
  return (
    distanceM < SAME_DOOR_M &&
    (likeness === Likeness.related || (isNameless && !differInAddress(permit, osm)))
  );
}
