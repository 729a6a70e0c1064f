import type { Address } from './model';
import { wordsOf } from './wordsOf';

/** The register's "-H" (huis, the ground floor) and its other floors share one front door. OSM has "12h". */
const FLOOR = /(?<=\d[a-z]?)[- ](h|hs|huis|o|bg|sou|[1-4])$|(?<=\d)(h|hs|huis|bg)$/i;
const POSTCODE_AND_AFTER = /,? \d{4} ?[A-Z]{2}\b.*/;

/** Reads "Street 12A-H". */
export function readAddress(written: string | undefined): Address | undefined {
  const text = written?.replace(POSTCODE_AND_AFTER, '').trim();
  if (!text) return;
  const key = wordsOf(text.replace(FLOOR, '').replace(/(?<=\d)-(?=\d)/, 'to')).join('');
  return /\s\d/.test(text) ? { text, key } : { text };
}
