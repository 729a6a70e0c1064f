import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { darkColors, lightColors } from '../../../theme/tokens';
import { baseStyle } from './baseStyle';
import { mapPalette } from './mapPalette';
import { pinLayers } from './pinLayers';
import { collectionOf } from './sources';

const ONLINE = {
  palette: mapPalette(false),
  demoTown: undefined,
  tilesUrl: 'https://tiles.test/planet',
  glyphsUrl: 'https://tiles.test/fonts/{fontstack}/{range}.pbf',
  hasLocalFonts: false,
};
const BLOCK = [
  [4.89, 52.37],
  [4.9, 52.37],
  [4.9, 52.38],
  [4.89, 52.37],
];
const DEMO = { ...ONLINE, demoTown: { blocks: [BLOCK, BLOCK], canals: [BLOCK] } };
const hasNames = (options) => baseStyle(options).layers.some((layer) => layer.type === 'symbol');

test.each([
  ['light', ONLINE, lightColors],
  ['dark', { ...ONLINE, palette: mapPalette(true) }, darkColors],
  ['demo', DEMO, lightColors],
  ['offline', { ...ONLINE, tilesUrl: null, glyphsUrl: null }, lightColors],
])('the %s style, with its pins, is a valid MapLibre style', (_, options, colors) => {
  const base = baseStyle(options);
  const empty = { type: 'geojson', data: collectionOf([]) };
  const errors = validateStyleMin({
    ...base,
    sources: { ...base.sources, pins: empty, highlights: empty },
    layers: [...base.layers, ...pinLayers(colors, options.palette)],
  });
  expect(errors).toEqual([]);
});

test('the demo town is drawn instead of the real streets, and asks no server', () => {
  const style = baseStyle(DEMO);
  const kinds = style.sources['demo-town'].data.features.map((area) => area.properties.kind);
  expect(kinds).toEqual(['canal', 'block', 'block']);
  expect(JSON.stringify(style)).not.toContain('tiles.test');
});

test('names are left out only where nothing could draw them', () => {
  expect(hasNames(ONLINE)).toBe(true);
  expect(hasNames({ ...ONLINE, glyphsUrl: null, hasLocalFonts: true })).toBe(true);
  expect(hasNames({ ...ONLINE, glyphsUrl: null })).toBe(false);
});
