import type { LatLon } from '@sunny/sun';
import type { Cell } from '../dataset/Cell';
import type { Dataset } from '../dataset/Dataset';
import type { Municipality } from '../dataset/Municipalities';
import { AMSTERDAM } from '../distance';
import { MAX_SEARCH_LENGTH } from '../limits';
import type { Terrace } from '../model';
import { nearestFound } from './nearestFound';
import { searchKey } from './plainSpelling';
import { searchIndexOf, type SearchIndex } from './SearchIndex';

export type SearchHit =
  | { readonly kind: 'terrace'; readonly terrace: Terrace }
  | ({ readonly kind: 'municipality' } & Municipality);

/** More would push the terraces out of a short list. */
const MAX_MUNICIPALITY_HITS = 2;

/** Those with a word that starts with the phrase: a whole name first, then the most terraces. */
function findMunicipalities(index: SearchIndex, phrase: string): Municipality[] {
  const start = ` ${phrase}`;
  if (!index.municipalityText.includes(start)) return [];
  return index.municipalities
    .filter(({ keys }) => keys.some((key) => key.includes(start)))
    .map(({ municipality, keys }) => ({ municipality, isWhole: keys.includes(`${start} `) }))
    .sort(
      (a, b) =>
        Number(b.isWhole) - Number(a.isWhole) ||
        b.municipality.terraceCount - a.municipality.terraceCount,
    )
    .map(({ municipality }) => municipality);
}

/** Picks the terraces that have each word in their name, address or municipality. */
function withAllWords(index: SearchIndex, phrase: string): (cell: Cell) => number[] {
  const words = [...new Set(phrase.split(' '))].sort((a, b) => b.length - a.length);
  const ownWords = words.filter((word) => !index.municipalityText.includes(word));
  const townWords = words.filter((word) => !ownWords.includes(word));
  return (cell) => {
    const found: Set<number>[] = [];
    for (const word of [...ownWords, ...townWords]) {
      const inNames = index.indexesWith(cell, 'names', word);
      const indexes = inNames.concat(index.indexesWith(cell, 'addresses', word));
      if (indexes.length === 0 && found.length < ownWords.length) return [];
      found.push(new Set(indexes));
    }
    // A municipality's name alone does not list all of its terraces.
    const candidates = new Set(found.flatMap((indexes) => [...indexes]));
    return [...candidates].filter((at) =>
      [...ownWords, ...townWords].every(
        (word, nth) =>
          found[nth]?.has(at) || index.keysOf(cell.traitsOf(at).municipality).includes(word),
      ),
    );
  };
}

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
  const towns = findMunicipalities(index, phrase).slice(0, Math.min(limit, MAX_MUNICIPALITY_HITS));

  const scope = { near, limit: limit - towns.length };
  const start = ` ${phrase}`;
  const rows = nearestFound(dataset, scope, (cell) => index.indexesWith(cell, 'names', start));
  if (rows.length < scope.limit) {
    const others = nearestFound(dataset, scope, withAllWords(index, phrase));
    rows.push(...others.filter((row) => !rows.includes(row)).slice(0, scope.limit - rows.length));
  }
  return [
    ...towns.map((town): SearchHit => ({ kind: 'municipality', ...town })),
    ...rows.map((row): SearchHit => ({ kind: 'terrace', terrace: dataset.terraceAt(row) })),
  ];
}
