import { damaged } from '../DatasetError';
import { checkHead, convertInfo, isRecord } from '../format/head';
import type { PackedCell, PackedHead } from '../format/PackedDataset';
import { RECORD_LENGTH } from '../format/record';
import { unescapeText } from '../format/text';
import { Cell } from './Cell';
import { Dataset } from './Dataset';
import { Municipalities } from './Municipalities';

const isWholeUpTo = (value: unknown, limit: number) =>
  Number.isInteger(value) && Math.abs(value as number) <= limit;

function checkCell(cell: unknown): PackedCell {
  const isWhole =
    isRecord(cell) &&
    isWholeUpTo(cell.x, 1800) &&
    isWholeUpTo(cell.y, 900) &&
    typeof cell.traits === 'string' &&
    typeof cell.names === 'string' &&
    typeof cell.addresses === 'string' &&
    typeof cell.details === 'string' &&
    typeof cell.records === 'string' &&
    cell.records.length > 0 &&
    cell.records.length % RECORD_LENGTH === 0;
  if (!isWhole) throw damaged('a cell is incomplete');
  return cell as unknown as PackedCell;
}

const compareCells = (a: PackedCell, b: PackedCell) => a.y - b.y || a.x - b.x;

function open(head: PackedHead, packedCells: readonly PackedCell[]): Dataset {
  const municipalities = new Municipalities(head.municipalities);
  let last: Cell | undefined;
  const cells = packedCells.map((packed) => {
    if (last && compareCells(last.packed, packed) >= 0) throw damaged('a cell is out of place');
    return (last = new Cell(packed, last ? last.firstRow + last.count : 0, municipalities));
  });
  return new Dataset(convertInfo(head, unescapeText), municipalities, cells);
}

/** Checks the outline and reads no terrace. The parsed JSON is kept and must not be changed. */
export function openDataset(json: unknown): Dataset {
  checkHead(json);
  if (!Array.isArray(json.cells)) throw damaged('it has no cells');
  const dataset = open(json, json.cells.map(checkCell));
  const last = dataset.cells.at(-1);
  const count = last ? last.firstRow + last.count : 0;
  if (count !== json.terraceCount) {
    throw damaged(`it holds ${count} of its ${json.terraceCount} terraces`);
  }
  return dataset;
}

/** A dataset over some of the parts from `splitCells`. Its info still describes the whole. */
export function openCells(head: unknown, cells: readonly unknown[]): Dataset {
  checkHead(head);
  return open(head, cells.map(checkCell).sort(compareCells));
}
