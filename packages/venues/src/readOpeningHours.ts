import { MINUTES_PER_DAY } from '@sunny/sun';
import type { WeeklyHours } from '@sunny/terraces';
import OpeningHours from 'opening_hours';
import { weeklyHoursOf } from './weeklyHoursOf';

/** OSM allows 255. */
const MAX_CHARS = 1000;

/**
 * The library works in the machine's zone. No zone changed its clocks in the week from Monday
 * 8 January 2024, so there local time is plain wall-clock time, wherever the build runs.
 */
const MONDAY = 8;
const startOfDay = (dayOfMonth: number): Date => new Date(2024, 0, dayOfMonth);
const minuteOfWeek = (date: Date): number =>
  (date.getDate() - MONDAY) * MINUTES_PER_DAY + date.getHours() * 60 + date.getMinutes();

const DATE = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec) \\d\\d?';
const HOLIDAY_RULE = new RegExp(
  `(?:;|(?<=:\\d\\d|off),) ?(?:ph|${DATE})(?:, ?(?:ph|${DATE}))*:? (?:off|closed|[\\d:,-]+) ?(?=;|$)`,
  'gi',
);
const HOLIDAY_AMONG_DAYS = /(?<=[a-z]), ?PH\b|\bPH, ?(?=[A-Z])/g;

/** These change by the day, though the library calls them stable from week to week. */
const SOLAR_TIME = /sunrise|sunset|dawn|dusk/i;

/**
 * An ordinary week of an OSM `opening_hours`, leaving aside public holidays and single dates.
 * Hours that are unreadable, seasonal, open-ended or qualified by a comment are unknown.
 */
export function readOpeningHours(text: string | undefined): WeeklyHours | undefined {
  if (!text || text.length > MAX_CHARS || SOLAR_TIME.test(text)) return;
  try {
    const rules = new OpeningHours(text.replace(HOLIDAY_RULE, '').replace(HOLIDAY_AMONG_DAYS, ''));
    if (!rules.isWeekStable()) return;
    const spans = rules.getOpenIntervals(startOfDay(MONDAY), startOfDay(MONDAY + 7));
    // "Mo off" alone leaves no open hour, yet says nothing of the other days.
    if (!spans.length || spans.some(([, , isUnknown]) => isUnknown)) return;
    return weeklyHoursOf(spans.map(([from, to]) => [minuteOfWeek(from), minuteOfWeek(to)]));
  } catch {
    return;
  }
}
