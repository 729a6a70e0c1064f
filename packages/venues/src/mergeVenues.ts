import { assignSeating } from './assignSeating';
import { describeVenue, type Candidate } from './describeVenue';
import { groupListings } from './groupListings';
import type { Area, LeftOut, SourceFeature, Venue } from './model';
import { municipalitiesOf, UNKNOWN_MUNICIPALITY } from './municipalitiesOf';
import { permitMunicipalities } from './permitMunicipalities';
import { readListings } from './readListings';
import { withIds } from './withIds';

interface VenueSources {
  readonly venues: readonly SourceFeature[];
  readonly permits: readonly SourceFeature[];
  readonly municipalities: readonly Area[];
}

/** One record for each venue that can have a terrace, and the reason for each of the others. */
export function mergeVenues(sources: VenueSources): { venues: Venue[]; leftOut: LeftOut[] } {
  const { listings, seatings, unplaced } = readListings(sources.venues, sources.permits);
  const groups = groupListings(listings);
  const seatingBeside = assignSeating(groups, seatings);
  const municipalities = municipalitiesOf(groups, sources.municipalities);
  const candidates = groups.map((group, row) =>
    describeVenue(
      group,
      municipalities[row] ?? UNKNOWN_MUNICIPALITY,
      seatingBeside.get(group) ?? [],
    ),
  );

  const registered = permitMunicipalities(candidates);
  const kept: Candidate[] = [];
  const leftOut = unplaced.map(({ name, town = UNKNOWN_MUNICIPALITY, exclusion }): LeftOut => ({
    name: name.text,
    municipality: town,
    reason: exclusion ?? 'noPosition',
  }));
  for (const candidate of candidates) {
    const { name, municipality, confirmed } = candidate.venue;
    const reason =
      candidate.exclusion ??
      (!confirmed && registered.has(municipality) ? 'unconfirmed' : undefined);
    if (reason) leftOut.push({ name, municipality, reason });
    else kept.push(candidate);
  }
  return { venues: withIds(kept), leftOut };
}
