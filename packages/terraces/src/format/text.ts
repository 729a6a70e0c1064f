import { damaged } from '../DatasetError';
import { wellFormed } from '../wellFormed';

// Neither separator is a digit, and JSON escapes neither.
export const LINE_END = '~';
export const FIELD_END = '!';

/** Percent-encodes all but printable ASCII, and the separators. */
export function escapeText(text: string): string {
  return wellFormed(text)
    .replace(/[^ -}]+|%/g, encodeURIComponent)
    .replace(/~/g, '%7E')
    .replace(/!/g, '%21');
}

export function unescapeText(escaped: string): string {
  try {
    return decodeURIComponent(escaped);
  } catch {
    throw damaged('a text is unreadable');
  }
}

export function joinLines(lines: readonly string[]): string {
  return lines.map((line) => line + LINE_END).join('');
}
