import { MINUTES_PER_WEEK, type WeeklyHours } from '@sunny/terraces';

/** Sorts and joins spans in minutes since Monday 00:00, and wraps those that pass Sunday night. */
export function weeklyHoursOf(spans: WeeklyHours): WeeklyHours {
  const inWeek = spans
    .flatMap(([from, to]): [number, number][] => [
      [from, Math.min(to, MINUTES_PER_WEEK)],
      [0, to - MINUTES_PER_WEEK],
    ])
    .filter(([from, to]) => to > from)
    .sort((a, b) => a[0] - b[0]);
  const joined: [number, number][] = [];
  for (const span of inWeek) {
    const last = joined.at(-1);
    if (last && span[0] <= last[1]) last[1] = Math.max(last[1], span[1]);
    else joined.push(span);
  }
  return joined;
}
