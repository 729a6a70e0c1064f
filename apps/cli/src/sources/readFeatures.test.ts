import path from 'node:path';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { at, box, feature, osm, sourcesFolder, toLines } from '../../test/sourcesFolder';
import { UserError } from '../UserError';
import { MAX_FEATURE_CHARS } from './limits';
import { readFeatures } from './readFeatures';

async function read(name, content) {
  const [features, skipped] = [[], []];
  await readFeatures(path.join(sourcesFolder({ [name]: content }), name), {
    onFeature: ({ properties, geometry }) => features.push(feature(geometry, properties)),
    onSkipped: (description) => skipped.push(description),
    onRead() {},
  });
  return { features, skipped };
}

const CLEAN = [
  osm('Café ☀️ "Zon"', 0, 0),
  feature(box(0, 0, 5, 5), { features: [1] }),
  feature(null),
];
const collection = (features, indent?) =>
  JSON.stringify({ type: 'FeatureCollection', features, bbox: [1, 2, 3, 4] }, null, indent);
const pointAt = (coordinates) => feature({ type: 'Point', coordinates }, { name: 'Mis' });

describe('gives the same features for', () => {
  const lines = toLines(CLEAN);
  it.each([
    ['lines', 'a.geojsonl', lines],
    ['a BOM, CRLF and blank lines', 'a.geojsonl', `\ufeff${lines.replaceAll('\n', '\r\n \r\n')}`],
    ['no last line feed', 'a.geojsonl', lines.trimEnd()],
    ['record separators', 'a.geojsonseq', lines.replace(/^\{/gm, '\x1e{')],
    [
      'gzip in several members',
      'a.GeoJSONL.GZ',
      Buffer.concat(CLEAN.map((it) => gzipSync(toLines([it])))),
    ],
    [
      'indented records, as jq --seq prints them',
      'a.geojsonseq',
      CLEAN.map((it) => `\x1e${JSON.stringify(it, null, 2)}\n`).join(''),
    ],
    ['an indented collection named .geojsonl', 'a.geojsonl', collection(CLEAN, 2)],
    ['a collection', 'a.geojson', collection(CLEAN)],
    [
      'an indented collection with a BOM',
      'a.geojson.gz',
      gzipSync(`\ufeff${collection(CLEAN, 2).replaceAll('\n', '\r\n')}`),
    ],
    ['lines named .geojson', 'a.geojson', lines],
    ['a collection named .geojsonl', 'a.geojsonl', collection(CLEAN)],
    ['coordinates as text', 'a.geojsonl', lines.replace(/\d+\.\d+/g, '"$&"')],
    ['a miswritten type', 'a.geojsonl', lines.replaceAll('Feature', 'feature')],
    ['3D coordinates', 'a.geojsonl', lines.replace(/(\d,52\.\d+)\]/g, '$1,-1.5]')],
  ])('%s', async (_, name, content) => {
    expect(await read(name, content)).toEqual({ features: CLEAN, skipped: [] });
  });

  it('but not for an indented feature that is cut off', async () => {
    await expect(read('a.geojsonl', `${lines}{\n  "type": "Feature",\n`)).rejects.toThrow(
      'not valid JSON',
    );
  });

  it('a ring that is not closed', async () => {
    const open = feature({
      type: 'Polygon',
      coordinates: [box(0, 0, 5, 5).coordinates[0].slice(0, 4)],
    });
    expect((await read('a.geojsonl', [open])).features).toEqual([feature(box(0, 0, 5, 5))]);
  });

  it.each(['a.geojsonl', 'a.geojson'])('characters that straddle chunks, in %s', async (name) => {
    const many = Array.from({ length: 300 }, (_, i) => osm('é☀️😎'.repeat(50 + (i % 7)), i, 0));
    expect((await read(name, many)).features).toEqual(many);
  });

  it('a collection larger than the largest feature', async () => {
    const many = Array(170).fill(feature(null, { note: 'x'.repeat(MAX_FEATURE_CHARS / 160) }));
    expect((await read('a.geojson', collection(many))).features).toHaveLength(170);
  });
});

describe('refuses', () => {
  const good = toLines([CLEAN[0]]);
  it.each([
    ['a.geojsonl', `${good}\n{"type": "Fea\n${good}`, /a\.geojsonl, line 3: not valid JSON/],
    [
      'a.geojson',
      '{\n"features": [\n{"type" "Feature"}]}',
      /a\.geojson, line 3: not valid JSON \(Unexpected/,
    ],
    [
      'a.geojson',
      collection(CLEAN).slice(0, -30),
      /line 1: not valid JSON \(the file ends too early/,
    ],
    ['a.geojson', '{"elements": [], "remark": "Query timed out"}', /a\.geojson is not GeoJSON/],
    ['a.geojsonl.gz', gzipSync(good).subarray(0, -12), /a\.geojsonl\.gz: damaged gzip/],
    ['a.geojsonl', Buffer.from(good, 'latin1'), /a\.geojsonl: .*utf-8/],
    ['a.geojsonl', [CLEAN[0], pointAt(at(0, 0).reverse())], /line 2: .* axes swapped/],
    ['a.geojsonl', [pointAt([121400, 487400])], /line 1: .* RD coordinates/],
    ['a.geojsonl', [pointAt([545000, 6868000])], /line 1: .* projected coordinates/],
    [
      'a.geojsonl',
      Array(30).fill(pointAt(null)),
      /30 of a file's first 30 features are faulty.*a\.geojsonl, line 1/,
    ],
    ['a.geojsonl', '0\n'.repeat(5000), /1000 of a file's first 1000 features are faulty/],
    ['a.geojson', '['.repeat(100), /nested more than 64 deep/],
  ])('%s, case %#', async (name, content, message) => {
    await expect(read(name, content)).rejects.toThrow(message);
  });

  it.each(['a.geojsonl.gz', 'a.geojson.gz'])('a feature without end, in %s', async (name) => {
    const endless = gzipSync(`{"type":"${'x'.repeat(MAX_FEATURE_CHARS)}`);
    await expect(read(name, endless)).rejects.toThrow('line 1: a feature is larger than 16 MB');
  });
});

it('skips a faulty feature, and names its place, name and fault', async () => {
  const sliver = feature({ type: 'Polygon', coordinates: [[at(0, 0), at(1, 1)]] });
  const { features, skipped } = await read('a.geojsonl', [
    pointAt([4.9, 'x']),
    CLEAN[0],
    sliver,
    null,
    pointAt([400, 52]),
  ]);
  expect(features).toEqual([CLEAN[0]]);
  expect(skipped.map((line) => line.replace(/.*a\.geojsonl, /, ''))).toEqual([
    'line 1 ("Mis"): a position is not a pair of numbers',
    'line 3: the geometry has too few positions',
    'line 4: not a GeoJSON Feature',
    'line 5 ("Mis"): [400, 52] is not a longitude and latitude',
  ]);
});

it.each(['a.geojsonl', 'a.geojson'])('reads a damaged %s or refuses it by name', async (name) => {
  const text = name.endsWith('l') ? toLines(CLEAN) : collection(CLEAN, 1);
  const splice = fc.tuple(fc.nat(text.length), fc.nat(20), fc.oneof(fc.string(), fc.json()));
  await fc.assert(
    fc.asyncProperty(splice, async ([from, length, insert]) => {
      const outcome = await read(
        name,
        text.slice(0, from) + insert + text.slice(from + length),
      ).catch((error) => error);
      if (!(outcome instanceof Error)) return outcome.features.length <= CLEAN.length;
      expect(outcome).toBeInstanceOf(UserError);
      expect(outcome.message).toContain(name);
    }),
    { seed: 1, numRuns: 300 },
  );
});
