import { sunStateBehind, type AreaSun, type SunState } from '@sunny/sun';
import { BASE, ZERO_CODE } from '../format/digits';
import { DEGREES_AT, readBinDeg, RECORD_LENGTH } from '../format/record';
import type { Cell } from './Cell';

/** A bin is its whole degrees, or half a degree more: at most a quarter from the middle of those. */
const QUARTER_DEG = 0.25;

function exactState(cell: Cell, index: number, sampleMs: number): SunState {
  const place = { lat: cell.latOf(index), lon: cell.lonOf(index) };
  return sunStateBehind((bin) => readBinDeg(cell.packed.records, index, bin), place, sampleMs);
}

/**
 * Always what `sunStateAt` gives for the terrace, but mostly from two characters and the cell's
 * sun. This is the hottest code in the app, and without a JIT each call in it would show.
 */
export function stateInCell(cell: Cell, index: number, sun: AreaSun): SunState {
  if (sun.isDown) return 'night';
  const { records } = cell.packed;
  const start = index * RECORD_LENGTH + DEGREES_AT;
  const fromDeg = records.charCodeAt(start + sun.bin) - ZERO_CODE;
  const toDeg = records.charCodeAt(start + sun.nextBin) - ZERO_CODE;
  // The exact path reports a character that is no digit.
  if (fromDeg >= 0 && fromDeg < BASE && toDeg >= 0 && toDeg < BASE) {
    const riseDeg = toDeg - fromDeg;
    const clearanceDeg = sun.elevationDeg - (fromDeg + riseDeg * sun.share + QUARTER_DEG);
    const steepestDeg = (riseDeg < 0 ? -riseDeg : riseDeg) + 2 * QUARTER_DEG;
    const slackDeg = QUARTER_DEG + sun.slackDeg + sun.slackPerRise * steepestDeg;
    if (clearanceDeg > slackDeg) return 'sunny';
    if (clearanceDeg < -slackDeg) return 'shade';
  }
  return exactState(cell, index, sun.sampleMs);
}
