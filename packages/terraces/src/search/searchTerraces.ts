import type { LatLon } from '@sunny/sun';
import type { Dataset } from '../dataset/Dataset';
import type { Municipality } from '../dataset/Municipalities';
import { AMSTERDAM } from '../distance';
import { MAX_SEARCH_LENGTH } from '../limits';
import type { Terrace } from '../model';
import { nearestFound } from './nearestFound';
import { searchKey } from './plainSpelling';
import { searchIndexOf } from './SearchIndex';
import { withAllWords } from './withAllWords';

export type SearchHit =
  | { readonly kind: 'terrace'; readonly terrace: Terrace }
  | ({ readonly kind: 'municipality' } & Municipality);

/** More would push the terraces out of a short list. */
const MAX_MUNICIPALITY_HITS = 2;

/**
 * Municipalities, then terraces with a word in their name that starts with the text, then those
 * that have all of its words anywhere; nearest first. Case, accents and punctuation do not count.
 */
export function searchTerraces(
  dataset: Dataset,
  text: string,
  { limit, near = AMSTERDAM }: { limit: number; near?: LatLon },
): SearchHit[] {
  const phrase = text.length > MAX_SEARCH_LENGTH ? '' : searchKey(text);
  if (phrase === '') return [];
  const index = searchIndexOf(dataset);
  const towns = index
    .municipalitiesStarting(phrase)
    .slice(0, Math.min(limit, MAX_MUNICIPALITY_HITS));
  const start = ` ${phrase}`;
  const rows = nearestFound(dataset, near, limit - towns.length, [
    (cell) => index.indexesWith(cell, 'names', start),
    withAllWords(index, phrase),
  ]);
  return [
    ...towns.map((town): SearchHit => ({ kind: 'municipality', ...town })),
    ...rows.map((row): SearchHit => ({ kind: 'terrace', terrace: dataset.terraceAt(row) })),
  ];
}
