import type { Terrace } from '../model';
import type { PackedCell } from './PackedDataset';
import { packRecord } from './record';
import { joinLines } from './text';
import { packTraits } from './traits';
import { packWording } from './wording';

/** The terraces must lie in this cell, in order from south to north. */
export function packCell(
  { x, y }: Pick<PackedCell, 'x' | 'y'>,
  terraces: readonly Terrace[],
  municipalities: readonly string[],
): PackedCell {
  const traitIndexes = new Map<string, number>();
  const records = terraces.map((terrace) => {
    const traits = packTraits(terrace, municipalities);
    const index = traitIndexes.get(traits) ?? traitIndexes.size;
    traitIndexes.set(traits, index);
    return packRecord(terrace, index);
  });
  const wordings = terraces.map(packWording);
  return {
    x,
    y,
    records: records.join(''),
    traits: joinLines([...traitIndexes.keys()]),
    names: joinLines(wordings.map(({ name }) => name)),
    addresses: joinLines(wordings.map(({ address }) => address)),
    details: joinLines(wordings.map(({ details }) => details)),
  };
}
