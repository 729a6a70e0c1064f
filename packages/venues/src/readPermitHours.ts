import { MINUTES_PER_DAY } from '@sunny/sun';
import { MINUTES_PER_WEEK, type WeeklyHours } from '@sunny/terraces';
import type { Tags } from './model';
import { tagOf } from './tags';
import { weeklyHoursOf } from './weeklyHoursOf';

/** The register's two periods, Sunday to Thursday and Friday to Saturday, with Monday as 0. */
const PERIODS = [
  { from: 'oTijdenTerrasZoDoVan', to: 'oTijdenTerrasZoDoTot', days: [6, 0, 1, 2, 3] },
  { from: 'oTijdenTerrasVrZaVan', to: 'oTijdenTerrasVrZaTot', days: [4, 5] },
];

/** Clerks type "00.00" for no opening time, which would allow a terrace only at night. */
const MIN_PERIOD_MINUTES = 4 * 60;

/** Also true for hours in words, such as "only during the main activity". */
export function hasPermitHours(tags: Tags): boolean {
  return PERIODS.some(({ from, to }) => tagOf(tags, from) ?? tagOf(tags, to));
}

/** When the terrace is allowed. An implausible period sets no limit; no limit at all is nothing. */
export function readPermitHours(tags: Tags): WeeklyHours | undefined {
  const hours = weeklyHoursOf(
    PERIODS.flatMap((period) => {
      const [from, to] = spanOf(
        minuteOf(tagOf(tags, period.from)),
        minuteOf(tagOf(tags, period.to)),
      );
      return period.days.map(
        (day) => [day * MINUTES_PER_DAY + from, day * MINUTES_PER_DAY + to] as const,
      );
    }),
  );
  const [first] = hours;
  return first && first[1] - first[0] < MINUTES_PER_WEEK ? hours : undefined;
}

function spanOf(from: number | undefined, to: number | undefined): [number, number] {
  if (from === undefined || to === undefined) return [0, MINUTES_PER_DAY];
  const end = to > from ? to : to + MINUTES_PER_DAY;
  return end - from < MIN_PERIOD_MINUTES ? [0, MINUTES_PER_DAY] : [from, end];
}

/** "7.00", "07:00" or "07.00 uur", and 7.3 where a spreadsheet took "07.30" for a number. */
function minuteOf(text: string | undefined): number | undefined {
  const [, hour, minute = ''] =
    /^(\d\d?)(?:[.:,]([0-5]\d?)(?::00)?)?(?: ?uur)?$/.exec(text ?? '') ?? [];
  const minuteOfDay = Number(hour) * 60 + Number(minute.padEnd(2, '0'));
  return minuteOfDay <= MINUTES_PER_DAY ? minuteOfDay % MINUTES_PER_DAY : undefined;
}
