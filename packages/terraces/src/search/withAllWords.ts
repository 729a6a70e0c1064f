import type { Cell } from '../dataset/Cell';
import type { Finder } from './nearestFound';
import type { SearchIndex } from './SearchIndex';

/**
 * Finds the terraces that have each word in their name, address or municipality. One word at least
 * must be in the name or address, so that a town's name does not list all of its terraces.
 */
export function withAllWords(index: SearchIndex, phrase: string): Finder {
  const indexesWith = (cell: Cell, word: string) =>
    index.indexesWith(cell, 'names', word).concat(index.indexesWith(cell, 'addresses', word));
  const words = [...new Set(phrase.split(' '))]
    .map((word) => ({ word, towns: new Set(index.municipalitiesWith(word)) }))
    .sort((a, b) => a.towns.size - b.towns.size || b.word.length - a.word.length);
  // A word that no municipality has must be in the terrace's own text, so it alone leads.
  const leading = words[0]?.towns.size === 0 ? words.splice(0, 1) : words;

  return (cell) => {
    let found: number[] = [];
    for (const { word } of leading) found = found.concat(indexesWith(cell, word));
    if (found.length === 0) return found;
    for (const { word, towns } of words) {
      const own = new Set(indexesWith(cell, word));
      found = found.filter((at) => own.has(at) || towns.has(cell.municipalityNumberOf(at)));
    }
    return [...new Set(found)];
  };
}
