import { bbox } from '@turf/bbox';
import { BoxIndex } from './BoxIndex';
import { osmShapesOf, type OsmShape } from './osmShapesOf';
import { readLayers } from './readLayers';
import type { Answer, StandIn } from './types';

interface Element extends OsmShape {
  id: number;
  tags: Record<string, string>;
  bounds: { minlat: number; minlon: number; maxlat: number; maxlon: number };
}

/** For features that have no OSM id. It is far above any real one. */
export const FIRST_INVENTED_ID = 90_000_000_000;

// The part of Overpass QL that a download speaks. Anything else is a parse error.
const QUERY =
  /^\[out:json\]\[timeout:\d+\];\n(area\[.*\]->\.nl;\n)?(?:\(\n(.*)\n\);|(.*))\nout (tags|body) (center|geom);$/s;
const STATEMENT =
  /^(nwr|wr)\["(\w+)"(?:([=~])"(.*)")?\](\(area\.nl\))?\(([\d.]+),([\d.]+),([\d.]+),([\d.]+)\);$/;

export async function overpassStandIn(folder: string): Promise<StandIn> {
  const index = new BoxIndex<Element>();
  let nextId = FIRST_INVENTED_ID;
  await readLayers(folder, ['venues', 'streets', 'water'], ({ id, properties, geometry }) => {
    if (!geometry) return;
    const [minlon, minlat, maxlon, maxlat] = bbox(geometry);
    const given = Object.entries(properties).flatMap(([key, value]) =>
      value === null ? [] : [[key, String(value)]],
    );
    for (const shape of osmShapesOf(geometry, 'highway' in properties)) {
      index.add(geometry, {
        ...shape,
        id: Number(String(id).replace(`${shape.type}/`, '')) || nextId++,
        tags: { ...Object.fromEntries(given), ...shape.tags },
        bounds: { minlat, minlon, maxlat, maxlon },
      });
    }
  });

  return ({ query = '', headers }) => {
    if (!/^(?!axios|node|curl|Mozilla)./.test(headers['user-agent'] ?? '')) {
      return htmlError(406, 'Not Acceptable');
    }
    const [, area, union, single, detail, shape] = QUERY.exec(query) ?? [];
    const found = new Set<Element>();
    for (const statement of (union ?? single ?? '').split('\n')) {
      const [, types, key = '', operator, value = '', inArea, south, west, north, east] =
        STATEMENT.exec(statement) ?? [];
      if (!types) return htmlError(400, 'line 1: parse error');
      if (inArea && !area) continue;
      const fits = (tag: string) =>
        operator === '~' ? new RegExp(value).test(tag) : !operator || tag === value;
      for (const element of index.search([west, south, east, north].map(Number))) {
        const tag = element.tags[key];
        if (types === 'wr' && element.type === 'node') continue;
        if (tag !== undefined && fits(tag)) found.add(element);
      }
    }
    const osm3s = { timestamp_osm_base: '2026-12-30T08:15:00Z', copyright: 'ODbL' };
    const elements = [...found].map((element) => printed(element, detail, shape));
    return { body: { version: 0.6, generator: 'Overpass API', osm3s, elements } };
  };
}

function printed({ type, id, tags, bounds, fields }: Element, detail?: string, shape?: string) {
  if (type === 'node') return { type, id, ...fields, tags };
  if (shape === 'center') {
    const { minlat, minlon, maxlat, maxlon } = bounds;
    return { type, id, center: { lat: (minlat + maxlat) / 2, lon: (minlon + maxlon) / 2 }, tags };
  }
  const hasShape = type === 'way' || detail === 'body';
  return { type, id, bounds, ...(hasShape && fields), tags };
}

export function htmlError(status: number, text: string): Answer {
  const body = `<!DOCTYPE html>\n<html><body>\n<p><strong>Error</strong>: ${text}</p>\n</body></html>`;
  return { status, headers: { 'Content-Type': 'text/html' }, body };
}
