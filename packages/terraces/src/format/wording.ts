import { damaged } from '../DatasetError';
import type { Terrace } from '../model';
import { plainSpelling } from '../search/plainSpelling';
import { escapeText, FIELD_END, unescapeText } from './text';

/** A terrace's own texts. */
type Wording = Pick<Terrace, 'id' | 'name' | 'address' | 'website'>;

/** A terrace's line in each of a cell's three columns of text. */
interface WordingLines {
  /** The plain spelling, for search. A space opens it, so that one stands before every word. */
  readonly name: string;
  readonly address: string;
  /** The id, the name and address where they differ from their plain spelling, and the website. */
  readonly details: string;
}

export function packWording({ id, name, address = '', website = '' }: Wording): WordingLines {
  const plainName = plainSpelling(name);
  const plainAddress = plainSpelling(address);
  const fields = [id, name === plainName ? '' : name, address === plainAddress ? '' : address];
  const details = [...fields, website].map(escapeText).join(FIELD_END);
  // Empty fields at the end are left out.
  return { name: ` ${plainName}`, address: plainAddress, details: details.replace(/!+$/, '') };
}

export function unpackId(details: string): string {
  const [id] = details.split(FIELD_END, 1);
  if (!id) throw damaged('a terrace has no id');
  return unescapeText(id);
}

export function unpackWording(lines: WordingLines): Wording {
  const [, spelledName, address, website] = lines.details.split(FIELD_END).map(unescapeText);
  const name = spelledName || lines.name.slice(1);
  if (!name) throw damaged('a terrace has no name');
  return {
    id: unpackId(lines.details),
    name,
    address: address || lines.address || undefined,
    website: website || undefined,
  };
}
