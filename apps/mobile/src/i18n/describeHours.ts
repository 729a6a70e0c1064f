import { formatTime } from '@sunny/sun';
import { closesAt, openState, type Terrace } from '@sunny/terraces';
import type { Strings } from './en';

/** Open, closed or unknown at a moment, with a warning when the venue closes before `sunEndMs`. */
export function describeHours(
  terrace: Terrace,
  atMs: number,
  sunEndMs: number | undefined,
  { terrace: words }: Strings,
) {
  const state = openState(terrace, atMs);
  if (state === 'closed') return { text: words.closed, isWarning: true };
  const closingMs = closesAt(terrace, atMs);
  if (closingMs !== null && sunEndMs !== undefined && closingMs < sunEndMs) {
    return { text: words.closesEarly(formatTime(closingMs)), isWarning: true };
  }
  if (state === 'unknown') return { text: words.hoursUnknown, isWarning: false };
  return {
    text: closingMs === null ? words.open : words.openUntil(formatTime(closingMs)),
    isWarning: false,
  };
}
