import type { Candidate } from './describeVenue';

/**
 * The municipalities that the permit register covers: the one with the most permits, and any in
 * which at least half of the venues have one. A stray permit over the border does not count.
 */
export function permitMunicipalities(candidates: readonly Candidate[]): Set<string> {
  const counts = new Map<string, { permits: number; venues: number }>();
  for (const { venue, hasPermit } of candidates) {
    const { permits, venues } = counts.get(venue.municipality) ?? { permits: 0, venues: 0 };
    counts.set(venue.municipality, { permits: permits + Number(hasPermit), venues: venues + 1 });
  }
  const most = [...counts.values()].reduce((most, { permits }) => Math.max(most, permits), 1);
  return new Set(
    [...counts]
      .filter(([, { permits, venues }]) => permits === most || permits >= venues / 2)
      .map(([name]) => name),
  );
}
