import { wordsOf } from '@sunny/venues';
import { closest } from 'fastest-levenshtein';
import { UserError } from '../UserError';

/** The municipality among the known ones that a user means, whatever the case and accents. */
export function selectMunicipality(wanted: string, known: readonly string[]): string {
  const keyOf = (name: string) => wordsOf(name).join('');
  const match = known.find((name) => keyOf(name) === keyOf(wanted));
  if (match) return match;
  const hint = known.length ? ` The closest name is "${closest(wanted, known)}".` : '';
  throw new UserError(`The sources have no venue in a municipality named "${wanted}".${hint}`);
}
