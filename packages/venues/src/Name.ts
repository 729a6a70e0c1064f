import { FILLER_WORDS, KIND_WORDS } from './genericWords';
import { wordsOf } from './wordsOf';

export interface Name {
  /** As shown. Empty for a feature without a name. */
  readonly text: string;
  /** Whether it reads as a company's only, so that the door may say something else. */
  readonly isCompany: boolean;
  /** Its words run together, but for the "en" that others write as "&". */
  readonly letters: string;
  /** Its words such as "cafe" and "snackbar". */
  readonly kinds: readonly string[];
  /** Whether it says no more than what kind of place this is, as "Steakhouse" does. */
  readonly isGeneric: boolean;
  /** The telling words of each name that the venue goes by, the shown one first. */
  readonly spellings: readonly (readonly string[])[];
}

const COMPANY_WORD =
  /(?<![\p{L}.])(b\.? ?v|v\.?o\.?f|n\.v|c\.v|u\.a|holding|beheer|horeca|stichting|management|investments|exploitatie(s|maatschappij|mij|mts)?)(?!\p{L})\.?/giu;
const LEGAL_FORM = /(?<![\p{L}.])(b\.?v|v\.?o\.?f)(?!\p{L})\.?/giu;
const POSTCODE = / \d{4} ?[A-Z]{2}$/;
const TRADING_AS = / (?:t?\.?h\.?o\.?d\.?[nh]\b\.?|h\/o\b|hoh\b|thon\b) ?/i;
const SEPARATOR = /\/| - | \((?=[^(]*\)$)|\)$/;

const namesCompany = (text: string): boolean => text.search(COMPANY_WORD) >= 0;
const tellingWordsOf = (text: string): string[] =>
  wordsOf(text).filter((word) => !KIND_WORDS.has(word) && !FILLER_WORDS.has(word));

const without = (pattern: RegExp, text: string): string =>
  text
    .replace(pattern, '')
    .replace(/\( ?\)|^[ ,/-]+|[ ,/-]+$/g, '')
    .replace(/ +/g, ' ')
    .trim();

/** A name that is shown as it is. */
export function doorName(text: string, otherNames: readonly string[] = []): Name {
  const [words, telling] = [wordsOf(text), tellingWordsOf(text)];
  const spellings = [telling.length ? telling : words, ...otherNames.map(tellingWordsOf)];
  return {
    text,
    isCompany: false,
    isGeneric: words.length > 0 && words.every((word) => KIND_WORDS.has(word)),
    letters: words.filter((word) => word !== 'en').join('') || text,
    kinds: words.filter((word) => KIND_WORDS.has(word)),
    spellings: spellings.filter((spelling) => spelling.length),
  };
}

/** Mappers copy the legal form from the trade register, but it is on no door. */
export function osmName(text: string, otherNames: readonly string[]): Name {
  const shown = text.search(LEGAL_FORM) < 0 ? text : without(LEGAL_FORM, text);
  return doorName(shown || text, otherNames);
}

/** A permit often names the company as well: "Noord Horeca B.V. / Café Zon", "X h.o.d.n. Zon". */
export function permitName(registered: string): Name {
  const traded = registered.split(TRADING_AS).at(-1) || registered;
  const door = namesCompany(traded) ? traded.split(SEPARATOR).find(couldBeOnDoor) : traded;
  const text = without(COMPANY_WORD, door ?? traded).replace(POSTCODE, '');
  const parts = registered.split(TRADING_AS).flatMap((part) => part.split(SEPARATOR));
  const name = doorName(text || registered, parts.length > 1 ? parts : []);
  return { ...name, isCompany: !door && !name.kinds.length };
}

const couldBeOnDoor = (part: string): boolean =>
  !namesCompany(part) && tellingWordsOf(part).join('').length > 2;
