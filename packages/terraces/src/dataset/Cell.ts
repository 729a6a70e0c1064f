import { HORIZON_BINS } from '@sunny/sun';
import { Lines } from '../format/Lines';
import type { PackedCell } from '../format/PackedDataset';
import { LAT_AT, LON_AT, RECORD_LENGTH } from '../format/record';
import { readBinDeg, readCoordinate, readTraitsIndex, verifyRecord } from '../format/record';
import { LINE_END } from '../format/text';
import { readMunicipalityNumber, unpackTraits, type Traits } from '../format/traits';
import { withoutUndefined } from '../format/withoutUndefined';
import { unpackId, unpackWording } from '../format/wording';
import type { Terrace } from '../model';
import type { Municipalities } from './Municipalities';

type Column = 'names' | 'addresses' | 'details';

/** Reads a packed cell in place. An index counts the cell's terraces, from south to north. */
export class Cell {
  readonly count: number;
  private columns: Partial<Record<Column, Lines>> | undefined;
  private traitLines: string[] | undefined;
  private traits: (Traits | undefined)[] | undefined;

  constructor(
    readonly packed: PackedCell,
    /** The dataset's row for index 0. */
    readonly firstRow: number,
    private readonly municipalities: Municipalities,
  ) {
    this.count = packed.records.length / RECORD_LENGTH;
  }

  latOf(index: number): number {
    return readCoordinate(this.packed.records, index, LAT_AT, this.packed.y);
  }

  lonOf(index: number): number {
    return readCoordinate(this.packed.records, index, LON_AT, this.packed.x);
  }

  idOf(index: number): string {
    verifyRecord(this.packed, index);
    return unpackId(this.lines('details').at(index));
  }

  traitsOf(index: number): Traits {
    const at = readTraitsIndex(this.packed.records, index);
    return ((this.traits ??= [])[at] ??= unpackTraits(this.traitLineAt(at), this.municipalities));
  }

  /** Far cheaper than `traitsOf`, which also unpacks the hours. */
  municipalityNumberOf(index: number): number {
    return readMunicipalityNumber(this.traitLineAt(readTraitsIndex(this.packed.records, index)));
  }

  lines(column: Column): Lines {
    return ((this.columns ??= {})[column] ??= new Lines(this.packed[column], this.count));
  }

  unpackTerrace(index: number): Terrace {
    verifyRecord(this.packed, index);
    const { records } = this.packed;
    const { id, name, ...contact } = unpackWording({
      name: this.lines('names').at(index),
      address: this.lines('addresses').at(index),
      details: this.lines('details').at(index),
    });
    const { category, municipality, ...traits } = this.traitsOf(index);
    const horizon = new Array<number>(HORIZON_BINS);
    for (let bin = 0; bin < HORIZON_BINS; bin++) horizon[bin] = readBinDeg(records, index, bin);
    const [lat, lon] = [this.latOf(index), this.lonOf(index)];
    const known = withoutUndefined({ ...contact, ...traits });
    return { id, name, category, lat, lon, municipality, horizon, ...known };
  }

  private traitLineAt(at: number): string {
    return (this.traitLines ??= this.packed.traits.split(LINE_END))[at] ?? '';
  }
}
