import { MINUTES_PER_WEEK, type WeeklyHours } from '../model';

/** Whether a value is a list of [from, to] in whole minutes, in order and within the week. */
export function isWeeklyHours(value: unknown): value is WeeklyHours {
  if (!Array.isArray(value)) return false;
  let earliest = 0;
  for (const span of value as unknown[]) {
    if (!Array.isArray(span) || span.length !== 2 || !span.every(Number.isInteger)) return false;
    const [from, to] = span as [number, number];
    if (from < earliest || to <= from || to > MINUTES_PER_WEEK) return false;
    earliest = to;
  }
  return true;
}
