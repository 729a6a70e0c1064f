/** Turns half an emoji, on which encodeURIComponent throws, into U+FFFD. */
export function wellFormed(text: string): string {
  return text.replace(/[\ud800-\udfff]/gu, '\ufffd');
}
