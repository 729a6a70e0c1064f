import type { Cell } from '../dataset/Cell';
import type { Dataset } from '../dataset/Dataset';
import type { Municipality } from '../dataset/Municipalities';
import { searchKey } from './plainSpelling';

/** What people type for the towns whose official name is another. */
const OTHER_NAMES = new Map([
  ['s gravenhage', ['den haag', 'the hague']],
  ['s hertogenbosch', ['den bosch']],
]);

/** The dataset already holds plain spellings, so all that search adds is their lower case. */
export class SearchIndex {
  /** Each with the keys of its names, every one between spaces. */
  readonly municipalities: readonly { municipality: Municipality; keys: string[] }[];
  /** All municipalities' keys in one text. */
  readonly municipalityText: string;
  private readonly keysByName = new Map<string, string>();
  private readonly lowered = { names: new Map<Cell, string>(), addresses: new Map<Cell, string>() };

  constructor(dataset: Dataset) {
    this.municipalities = dataset.municipalities.all().map((municipality) => {
      const key = searchKey(municipality.name);
      const keys = [key, ...(OTHER_NAMES.get(key) ?? [])].map((name) => ` ${name} `);
      this.keysByName.set(municipality.name, keys.join(''));
      return { municipality, keys };
    });
    this.municipalityText = [...this.keysByName.values()].join('');
  }

  keysOf(municipalityName: string): string {
    return this.keysByName.get(municipalityName) ?? '';
  }

  /** The indexes in a cell whose name or address holds a text. */
  indexesWith(cell: Cell, column: 'names' | 'addresses', needle: string): number[] {
    let text = this.lowered[column].get(cell);
    if (text === undefined)
      this.lowered[column].set(cell, (text = cell.packed[column].toLowerCase()));
    return text.includes(needle) ? cell.lines(column).indexesWith(needle, text) : [];
  }
}

const indexes = new WeakMap<Dataset, SearchIndex>();

export function searchIndexOf(dataset: Dataset): SearchIndex {
  const index = indexes.get(dataset) ?? new SearchIndex(dataset);
  indexes.set(dataset, index);
  return index;
}
