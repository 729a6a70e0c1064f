import { wallClock } from './amsterdamTime';

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** "HH:MM". */
export function formatClock(minuteOfDay: number): string {
  return `${twoDigits(Math.floor(minuteOfDay / 60))}:${twoDigits(minuteOfDay % 60)}`;
}

/** "HH:MM" in Amsterdam. */
export function formatTime(epochMs: number): string {
  return formatClock(wallClock(epochMs).minuteOfDay);
}

/** "45 min", "4 h" or "4 h 30 min". */
export function formatDuration(minutes: number, hourUnit = 'h'): string {
  const hours = Math.floor(minutes / 60);
  const rest = minutes % 60;
  if (hours === 0) return `${rest} min`;
  return rest === 0 ? `${hours} ${hourUnit}` : `${hours} ${hourUnit} ${rest} min`;
}
