import type { DatasetInfo } from '../model';

// The packed form is plain ASCII, since one other character makes an engine keep a whole string,
// and JavaScriptCore every string of the file, in two bytes a character.

export const FORMAT_NAME = 'sunny-terraces';
export const FORMAT_VERSION = 1;

/** The name, the number of terraces, and the place where those are densest. */
export type PackedMunicipality = [name: string, terraceCount: number, lat: number, lon: number];

/** Its texts are escaped. */
export interface PackedHead extends DatasetInfo {
  readonly format: string;
  readonly formatVersion: number;
  readonly municipalities: readonly PackedMunicipality[];
}

/** The terraces of one square of the grid, from south to north. */
export interface PackedCell {
  /** The south-west corner, in tenths of a degree. */
  readonly x: number;
  readonly y: number;
  /** A record of fixed length for each terrace. */
  readonly records: string;
  /** A line for each different combination of traits. Records point at these. */
  readonly traits: string;
  /** These three have a line for each terrace. */
  readonly names: string;
  readonly addresses: string;
  readonly details: string;
}

export interface PackedDataset extends PackedHead {
  readonly cells: readonly PackedCell[];
}
