import { groupBy } from '@sunny/terraces';
import type { Candidate } from './describeVenue';

/**
 * The municipalities that the permit register covers: the one with the most permits, and any in
 * which at least half of the venues have one. A stray permit over the border does not count.
 */
export function permitMunicipalities(candidates: readonly Candidate[]): Set<string> {
  const counts = [...groupBy(candidates, ({ venue }) => venue.municipality)].map(([name, all]) => ({
    name,
    venues: all.length,
    permits: all.filter(({ hasPermit }) => hasPermit).length,
  }));
  const most = counts.reduce((most, { permits }) => Math.max(most, permits), 1);
  return new Set(
    counts
      .filter(({ permits, venues }) => permits === most || permits >= venues / 2)
      .map(({ name }) => name),
  );
}
