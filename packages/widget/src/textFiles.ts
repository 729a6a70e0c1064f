import type { Language } from '@sunny/terraces';
import { emptyEntry } from './describeEntry';
import type { WidgetTexts } from './types';
import { wording } from './wording';

function textsIn(language: Language): string {
  const { title, description } = wording[language];
  const fallback = emptyEntry(0, 'unavailable', language);
  return JSON.stringify({ title, description, fallback } satisfies WidgetTexts);
}

/** The files that Swift reads itself: text by file name. */
export function textFiles(): Record<string, string> {
  return { 'texts-en.json': textsIn('en'), 'texts-nl.json': textsIn('nl') };
}
