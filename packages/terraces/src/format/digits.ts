import { damaged } from '../DatasetError';

// Numbers are written in base 91, with the characters from # to }. One digit then holds an
// elevation of 0° to 90°, which can be read in place with nothing to unpack.

export const BASE = 91;
export const ZERO_CODE = 35;

// A space stands in for the backslash, whose escapes would double the time of JSON.parse.
const BACKSLASH_CODE = 92;
const SPACE_CODE = 32;

export function toDigits(value: number, width: number): string {
  const code = ZERO_CODE + (value % BASE);
  const last = String.fromCharCode(code === BACKSLASH_CODE ? SPACE_CODE : code);
  return width === 1 ? last : toDigits(Math.floor(value / BASE), width - 1) + last;
}

/** With a `radix` of 1 it adds the digits up. */
export function readDigits(text: string, start: number, width: number, radix = BASE): number {
  let value = 0;
  for (let at = start, end = start + width; at < end; at++) {
    const code = text.charCodeAt(at);
    const digit = (code === SPACE_CODE ? BACKSLASH_CODE : code) - ZERO_CODE;
    if (!(digit >= 0 && digit < BASE)) throw damaged('a number is unreadable');
    value = value * radix + digit;
  }
  return value;
}
