import { Router } from 'express';
import { LRUCache } from 'lru-cache';
import { readFile, realpath } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { Asset } from './Asset';
import { describeTiles } from './describeTiles';

/** The TileJSON's address, relative to the page. */
export const TILEJSON_PATH = 'tiles.json';

const TILES_IN_MEMORY = 256;

/** Serves a `{z}/{x}/{y}.pbf` folder and a TileJSON for it. */
export async function tileRouter(folder: string): Promise<Router> {
  const description = await describeTiles(folder);
  const root = await realpath(folder);
  const tiles = new LRUCache<string, Asset>({
    max: TILES_IN_MEMORY,
    fetchMethod: (name) => readTile(root, name),
  });

  return Router()
    .get(`/${TILEJSON_PATH}`, (request, response) => {
      // MapLibre needs whole URLs here.
      const template = `${request.protocol}://${request.host}/tiles/{z}/{x}/{y}.pbf`;
      response.set('Cache-Control', 'no-cache').json({ ...description, tiles: [template] });
    })
    .get(/^\/tiles\/(\d+\/\d+\/\d+\.pbf)$/, async (request, response) => {
      const tile = await tiles.fetch(String(request.params[0]));
      // MapLibre takes 204 as an empty tile, and logs no error for it.
      if (tile) await tile.send(request, response);
      else response.status(204).end();
    });
}

async function readTile(root: string, name: string): Promise<Asset | undefined> {
  const file = await realpath(path.join(root, name)).catch(() => undefined);
  if (!file?.startsWith(root + path.sep)) return undefined;
  const content = await readFile(file);
  // tippecanoe and mb-util write gzipped tiles under the same names.
  const isGzipped = content[0] === 0x1f && content[1] === 0x8b;
  return new Asset(name, isGzipped ? gunzipSync(content) : content, 'max-age=3600');
}
