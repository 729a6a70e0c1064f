import { MINUTE_MS, offsetMinutesAt } from '@sunny/sun';

/** The app's only source of the real time, in milliseconds since the epoch. */
export function currentTime(): number {
  return Date.now();
}

/** The start of this minute. Nothing on screen is finer, so nothing redraws within it. */
export function currentMinute(): number {
  return Math.floor(currentTime() / MINUTE_MS) * MINUTE_MS;
}

export function currentIsoTime(): string {
  return new Date(currentTime()).toISOString();
}

export function isDeviceInAmsterdamTime(epochMs: number): boolean {
  return -new Date(epochMs).getTimezoneOffset() === offsetMinutesAt(epochMs);
}
