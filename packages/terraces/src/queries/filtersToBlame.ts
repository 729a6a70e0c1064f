import type { FilterName, Filters } from './filters';
import type { Moment } from './Moment';

/**
 * Why none of these rows is listed, though each has the wanted sun or shade: every filter that
 * alone holds one back or, failing that, the fewest filters that do so together.
 */
export function filtersToBlame(moment: Moment, rows: number[], filters: Filters): FilterName[] {
  const failures = rows.map((row) => moment.failedFilters(row, filters));
  const alone = failures.filter(({ length }) => length === 1).flat();
  if (alone.length > 0) return [...new Set(alone)];
  return failures.sort((a, b) => a.length - b.length)[0] ?? [];
}
