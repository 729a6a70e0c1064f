import { offsetMinutesAt } from '@sunny/sun';

/** The app's only source of the real time, in milliseconds since the epoch. */
export function currentTime(): number {
  return Date.now();
}

export function currentIsoTime(): string {
  return new Date(currentTime()).toISOString();
}

export function isDeviceInAmsterdamTime(epochMs: number): boolean {
  return -new Date(epochMs).getTimezoneOffset() === offsetMinutesAt(epochMs);
}
