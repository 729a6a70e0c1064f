import type { Grid } from '../geo/Grid';
import { ServiceFailure } from '../http/ServiceFailure';
import type { Job } from '../types';
import { askRoofParts, roofPartsUrl, type RoofPart } from './askRoofParts';

interface Pass {
  label: string;
  grid: Grid;
  squares: readonly number[];
  minHeightM?: number;
  /** The squares known to hold roof parts. `take` may add to it. */
  built: ReadonlySet<number>;
  /** A square in which some height must have been measured. */
  mustHaveHeights?: number;
  take(parts: RoofPart[], square: number): Promise<void>;
}

/**
 * Hands over the roof parts of each square, and returns the squares that have none. A falsely empty
 * reply would put terraces in the sun all day. So it is believed, and cached, only when it comes
 * again after all other squares, and none of their roofs has reached into it.
 */
export async function fetchSquares(job: Job, pass: Pass): Promise<number[]> {
  const { cache, progress } = job;
  const urlOf = (square: number) =>
    roofPartsUrl(job.services.buildings().url, pass.grid.boxOf(square), pass.minHeightM);
  const ask = (square: number) =>
    askRoofParts(job, urlOf(square), (parts) => check(pass, square, parts));

  progress.step(pass.label, pass.squares.length);
  const doubtful = [];
  for (const square of pass.squares) {
    const cached = await cache.read<RoofPart[]>(urlOf(square));
    const parts = cached ?? (await ask(square));
    if (!cached && parts.length > 0) await cache.write(urlOf(square), parts);
    if (parts.length === 0) doubtful.push(square);
    await pass.take(parts, square);
    progress.advance();
  }

  if (doubtful.length > 0) progress.step(`${pass.label}: empty squares again`, doubtful.length);
  const empty = [];
  for (const square of doubtful) {
    const cached = pass.built.has(square) ? undefined : await cache.read<RoofPart[]>(urlOf(square));
    const parts = cached ?? (await ask(square));
    if (parts.length === 0) empty.push({ square, isNew: !cached });
    else await cache.write(urlOf(square), parts);
    await pass.take(parts, square);
    progress.advance();
  }
  for (const { square, isNew } of empty) if (isNew) await cache.write(urlOf(square), []);
  return empty.map(({ square }) => square);
}

function check({ grid, built, mustHaveHeights }: Pass, square: number, parts: RoofPart[]): void {
  const place = `RD box ${grid.boxOf(square).join(',')}`;
  if (parts.length === 0 && built.has(square)) {
    throw new ServiceFailure(`sent no buildings for ${place}, where there must be some`, {
      isPassing: true,
    });
  }
  if (square === mustHaveHeights && !parts.some(({ feature }) => 'height' in feature.properties)) {
    throw new ServiceFailure(`sent buildings without heights for ${place}`);
  }
}
