import type { Exclusion } from './model';
import { wordsOf } from './wordsOf';

const ROOFTOP = /\b(roof ?top|dak ?(terras|restaurant)|op het dak|sky ?(bar|lounge))/;
/** "De Bierkantine" and "Café De Vereniging" are open to all, so where the word stands counts. */
const CLUB =
  /^(kantine|clubhuis|clubgebouw|societeit|a?sv)\b|\b(sport(club)? ?kantine|(personeels|bedrijfs)restaurant|\w+vereniging|(heren|studenten)societeit)\b/;

/** What a name gives away. It is a guess, so it yields to a terrace that the sources know of. */
export function exclusionByName(
  name: string,
  known: { readonly hasSeating: boolean; readonly isConfirmed: boolean },
): Exclusion | undefined {
  const words = wordsOf(name).join(' ');
  // A roof terrace is outdoor seating too, so only seating that is on the map speaks against it.
  if (!known.hasSeating && ROOFTOP.test(words)) return 'rooftop';
  if (!known.isConfirmed && CLUB.test(words)) return 'membersClub';
}
