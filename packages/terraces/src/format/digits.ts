import { damaged } from '../DatasetError';

// Numbers are written in base 91, with the characters from # to }. One digit then holds an
// elevation of 0° to 90°, which can be read in place with nothing to unpack.

export const BASE = 91;
export const ZERO_CODE = 35;

export function toDigits(value: number, width: number): string {
  const last = String.fromCharCode(ZERO_CODE + (value % BASE));
  return width === 1 ? last : toDigits(Math.floor(value / BASE), width - 1) + last;
}

export function readDigits(text: string, start: number, width: number): number {
  let value = 0;
  for (let at = start; at < start + width; at++) {
    const digit = text.charCodeAt(at) - ZERO_CODE;
    if (!(digit >= 0 && digit < BASE)) throw damaged('a number is unreadable');
    value = value * BASE + digit;
  }
  return value;
}
