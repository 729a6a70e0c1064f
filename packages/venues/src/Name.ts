import { FILLER_WORDS, KIND_WORDS } from './genericWords';
import { wordsOf } from './wordsOf';

export interface Name {
  /** As shown. Empty for a feature without a name. */
  readonly text: string;
  /** Whether it reads as a company's only, so that the door may say something else. */
  readonly isCompany: boolean;
  /** All of its words, run together. */
  readonly letters: string;
  /** Its words such as "cafe" and "snackbar". */
  readonly kinds: readonly string[];
  /** The telling words of each name that the venue goes by, the shown one first. */
  readonly spellings: readonly (readonly string[])[];
}

const COMPANY_WORD =
  /(?<![\p{L}.])(b\.? ?v|v\.?o\.?f|n\.v|c\.v|u\.a|holding|beheer|horeca|stichting|exploitatie(s|maatschappij)?)(?!\p{L})\.?/giu;
const TRADING_AS = / (?:t?\.?h\.?o\.?d\.?[nh]\b\.?|h\/o\b|hoh\b|thon\b) ?/i;
const SEPARATOR = /\/| - | \((?=[^(]*\)$)|\)$/;

const namesCompany = (text: string): boolean => text.search(COMPANY_WORD) >= 0;
const tellingWordsOf = (text: string): string[] =>
  wordsOf(text).filter((word) => !KIND_WORDS.has(word) && !FILLER_WORDS.has(word));

/** A name that is shown as it is, such as OSM's. */
export function doorName(text: string, otherNames: readonly string[] = []): Name {
  const [words, telling] = [wordsOf(text), tellingWordsOf(text)];
  const spellings = [telling.length ? telling : words, ...otherNames.map(tellingWordsOf)];
  return {
    text,
    isCompany: false,
    letters: words.join('') || text,
    kinds: words.filter((word) => KIND_WORDS.has(word)),
    spellings: spellings.filter((spelling) => spelling.length),
  };
}

/** A permit often names the company as well: "Noord Horeca B.V. / Café Zon", "X h.o.d.n. Zon". */
export function permitName(registered: string): Name {
  const traded = registered.split(TRADING_AS).at(-1) || registered;
  const door = namesCompany(traded) ? traded.split(SEPARATOR).find(couldBeOnDoor) : traded;
  const text = (door ?? traded)
    .replace(COMPANY_WORD, '')
    .replace(/\( ?\)|^[ ,/-]+|[ ,/-]+$/g, '')
    .replace(/ +/g, ' ')
    .trim();
  const parts = registered.split(TRADING_AS).flatMap((part) => part.split(SEPARATOR));
  const name = doorName(text || registered, parts.length > 1 ? parts : []);
  return { ...name, isCompany: !door && !name.kinds.length };
}

const couldBeOnDoor = (part: string): boolean =>
  !namesCompany(part) && tellingWordsOf(part).join('').length > 2;
