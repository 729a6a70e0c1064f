import { damaged } from '../DatasetError';

// Neither separator is a digit, and JSON escapes neither.
export const LINE_END = '~';
export const FIELD_END = '!';

const LONE_SURROGATE = /[\ud800-\udfff]/gu;

/** Percent-encodes all but printable ASCII, and the separators. Half an emoji becomes U+FFFD. */
export function escapeText(text: string): string {
  return text
    .replace(LONE_SURROGATE, '\ufffd')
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
