import { addDays, instantOf, MINUTE_MS, wallClock, type DateKey } from '@sunny/sun';
import type { Day, TimeChoice } from '../types/view';

export const SLIDER = { firstMinute: 360, lastMinute: 1380, stepMinutes: 15 } as const;

/** After this long in the background, a past time left on the slider would be taken for now. */
const AWAY_MS = 30 * MINUTE_MS;

export function snapToSlider(minuteOfDay: number): number {
  const snapped = Math.round(minuteOfDay / SLIDER.stepMinutes) * SLIDER.stepMinutes;
  return Math.min(SLIDER.lastMinute, Math.max(SLIDER.firstMinute, snapped));
}

export function dateOf({ day, nowMs }: TimeChoice): DateKey {
  return addDays(wallClock(nowMs).date, day === 'tomorrow' ? 1 : 0);
}

/** Now is the real instant: the wall clock shows one hour twice when summer time ends. */
export function instantOfChoice(choice: TimeChoice): number {
  return choice.isNow ? choice.nowMs : instantOf(dateOf(choice), choice.minuteOfDay);
}

export function now(nowMs: number): TimeChoice {
  return { day: 'today', minuteOfDay: wallClock(nowMs).minuteOfDay, isNow: true, nowMs };
}

export function onSlider(day: Day, minuteOfDay: number, nowMs: number): TimeChoice {
  return { day, minuteOfDay: snapToSlider(minuteOfDay), isNow: false, nowMs };
}

/** Any minute from now through tomorrow. Any other time gives now. */
export function atInstant(epochMs: number, nowMs: number): TimeChoice {
  const today = wallClock(nowMs).date;
  const isInRange = epochMs > nowMs && epochMs < instantOf(addDays(today, 2), 0);
  if (!isInRange) return now(nowMs);
  const { date, minuteOfDay } = wallClock(epochMs);
  return { day: date === today ? 'today' : 'tomorrow', minuteOfDay, isNow: false, nowMs };
}

/**
 * A planned time keeps its instant, so at midnight Tomorrow 17:00 becomes Today 17:00, and it
 * gives way to now once it passes. A look back at earlier today stays while the app is in use.
 */
export function afterTick(choice: TimeChoice, nowMs: number): TimeChoice {
  if (choice.isNow) return now(nowMs);
  const chosenMs = instantOfChoice(choice);
  const isLookingBack =
    chosenMs <= choice.nowMs &&
    Math.abs(nowMs - choice.nowMs) < AWAY_MS &&
    wallClock(nowMs).date === wallClock(choice.nowMs).date;
  return isLookingBack ? { ...choice, nowMs } : atInstant(chosenMs, nowMs);
}
