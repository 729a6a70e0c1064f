import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileError } from '../fileError';
import { UserError } from '../UserError';

const lonOf = (x: number, zoom: number) => (x / 2 ** zoom) * 360 - 180;
const latOf = (y: number, zoom: number) =>
  (Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** zoom))) * 180) / Math.PI;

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
  const bounds = [
    lonOf(Math.min(...xs), minzoom),
    latOf(Math.max(...ys) + 1, minzoom),
    lonOf(Math.max(...xs) + 1, minzoom),
    latOf(Math.min(...ys), minzoom),
  ];
  return { tilejson: '3.0.0', minzoom, maxzoom: Math.max(...zooms), bounds };
}
