import { latOfY, lonOfX } from '@sunny/terraces';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileError } from '../fileError';
import { UserError } from '../UserError';

/** The numbers that name a folder's entries, in rising order. */
async function numbersIn(...parts: (string | number)[]): Promise<number[]> {
  const folder = path.join(...parts.map(String));
  const names = await readdir(folder).catch((error: unknown) => {
    throw fileError('read', `the tile folder ${folder}`, error);
  });
  return names
    .filter((name) => /^\d+(\.pbf)?$/.test(name))
    .map((name) => parseInt(name))
    .sort((a, b) => a - b);
}

/** The TileJSON fields of a `{z}/{x}/{y}.pbf` folder. The bounds are those of its coarsest zoom. */
export async function describeTiles(folder: string) {
  const zooms = await numbersIn(folder);
  const [minzoom] = zooms;
  if (minzoom === undefined) {
    throw new UserError(`The tile folder ${folder} has no tiles named {z}/{x}/{y}.pbf.`);
  }
  const xs = await numbersIn(folder, minzoom);
  const ys = (await Promise.all(xs.map((x) => numbersIn(folder, minzoom, x)))).flat();
  const tilesAcross = 2 ** minzoom;
  const bounds = [
    lonOfX(Math.min(...xs) / tilesAcross),
    latOfY((Math.max(...ys) + 1) / tilesAcross),
    lonOfX((Math.max(...xs) + 1) / tilesAcross),
    latOfY(Math.min(...ys) / tilesAcross),
  ];
  return { tilejson: '3.0.0', minzoom, maxzoom: Math.max(...zooms), bounds };
}
