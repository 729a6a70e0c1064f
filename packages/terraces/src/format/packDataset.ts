import { DatasetError } from '../DatasetError';
import { joinBoxes } from '../distance';
import { groupBy } from '../groupBy';
import { MAX_MUNICIPALITIES } from '../limits';
import type { Bbox, DatasetInfo, Terrace } from '../model';
import { checkTerraces } from './checkTerraces';
import { densestPlace } from './densestPlace';
import { cellKey, cellNumberOf, STEPS_PER_DEG, toSteps } from './grid';
import { badInfoField, convertInfo } from './head';
import { packCell } from './packCell';
import { FORMAT_NAME, FORMAT_VERSION } from './PackedDataset';
import type { PackedDataset, PackedMunicipality } from './PackedDataset';
import { escapeText } from './text';

export interface DatasetContent extends Omit<DatasetInfo, 'terraceCount' | 'bbox'> {
  readonly terraces: readonly Terrace[];
  /** The area covered, where that is more than the box around the terraces. */
  readonly bbox?: Bbox;
}

/** Adding 0 turns -0, which JSON cannot keep, into 0. */
const onStep = (degrees: number) => toSteps(degrees) / STEPS_PER_DEG + 0;
const cellOf = ({ lat, lon }: Terrace) => ({ x: cellNumberOf(lon), y: cellNumberOf(lat) });
const keyOf = ({ lat, lon }: Terrace) => cellKey(cellNumberOf(lon), cellNumberOf(lat));

function boxOf(terraces: readonly Terrace[], covered: Bbox | undefined): Bbox {
  const boxes = terraces.map(({ lat, lon }): Bbox => [lon, lat, lon, lat]);
  if (covered) boxes.push(covered);
  return boxes.length > 0 ? boxes.reduce(joinBoxes) : [0, 0, 0, 0];
}

function packMunicipality([name, terraces]: [string, Terrace[]]): PackedMunicipality {
  const { lat, lon } = densestPlace(terraces);
  return [escapeText(name), terraces.length, lat, lon];
}

/**
 * The same terraces give the same result in any order. Positions are rounded to six decimals, and
 * horizons to half degrees from 0 to 90.
 */
export function packDataset(content: DatasetContent): PackedDataset {
  checkTerraces(content.terraces);
  const terraces = content.terraces
    .map((terrace) => ({ ...terrace, lat: onStep(terrace.lat), lon: onStep(terrace.lon) }))
    .sort((a, b) => a.lat - b.lat || (a.id < b.id ? -1 : 1));

  const info = { ...content, terraceCount: terraces.length, bbox: boxOf(terraces, content.bbox) };
  const badField = badInfoField(info);
  if (badField) throw new DatasetError(`The dataset's "${badField}" is missing or malformed.`);

  const municipalities = groupBy(terraces, ({ municipality }) => municipality);
  if (municipalities.size > MAX_MUNICIPALITIES) {
    throw new DatasetError(`A dataset holds at most ${MAX_MUNICIPALITIES} municipalities.`);
  }
  const names = [...municipalities.keys()];
  return {
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    ...convertInfo(info, escapeText),
    municipalities: [...municipalities].map(packMunicipality),
    cells: [...groupBy(terraces, keyOf).values()]
      .map((members) => packCell(cellOf(members[0]), members, names))
      .sort((a, b) => a.y - b.y || a.x - b.x),
  };
}
