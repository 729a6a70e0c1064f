import type { WidgetEntry } from './types';

/** An entry's label and address tell its nearest terrace and its note, and nothing of other rows. */
function nearestOnly(entries: readonly WidgetEntry[]): WidgetEntry[] {
  return entries
    .filter(
      ({ label, url }, at) => label !== entries[at - 1]?.label || url !== entries[at - 1]?.url,
    )
    .map((entry) => ({ ...entry, rows: entry.rows.slice(0, 1) }));
}

/**
 * Where the changes are too many, the latest ones keep only their nearest terrace, which changes
 * less often. A reload nearly always replaces them before they show. The result may still be over
 * the limit.
 */
export function fitEntries(entries: readonly WidgetEntry[], limit: number): WidgetEntry[] {
  let whole = entries.length;
  const leastWhole = Math.ceil(limit / 4);
  let fitted = [...entries];
  while (fitted.length > limit && whole > leastWhole) {
    // Each entry that is thinned saves at most itself.
    whole = Math.max(leastWhole, whole - (fitted.length - limit));
    fitted = [...entries.slice(0, whole), ...nearestOnly(entries.slice(whole))];
  }
  return fitted;
}
