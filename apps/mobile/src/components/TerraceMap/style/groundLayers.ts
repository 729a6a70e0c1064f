import type { ExpressionSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { classIsOneOf } from './classIsOneOf';
import type { MapPalette } from './mapPalette';
import { SOURCES } from './sources';

const source = SOURCES.tiles;
const ROUND = { 'line-cap': 'round', 'line-join': 'round' } as const;

const isLineInView: ExpressionSpecification = [
  'all',
  ['match', ['geometry-type'], ['LineString', 'MultiLineString'], true, false],
  ['!=', ['get', 'brunnel'], 'tunnel'],
];

/** A line width, in points, that grows with the zoom as a real width would. */
function widthBetween(zoom: number, widthPt: number, widthAt19Pt: number): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.6], ['zoom'], zoom, widthPt, 19, widthAt19Pt];
}

function routeLayer(
  id: string,
  classes: string[],
  minzoom: number,
  color: string,
  width: ExpressionSpecification,
): LayerSpecification {
  return {
    id,
    type: 'line',
    source,
    'source-layer': 'transportation',
    minzoom,
    filter: ['all', isLineInView, classIsOneOf(classes)],
    layout: ROUND,
    paint: { 'line-color': color, 'line-width': width },
  };
}

/** Land, water, roads and buildings, from tiles in the OpenMapTiles schema. */
export function groundLayers(palette: MapPalette): LayerSpecification[] {
  return [
    {
      id: 'built-up',
      type: 'fill',
      source,
      'source-layer': 'landuse',
      maxzoom: 14,
      filter: classIsOneOf(['residential', 'commercial', 'retail', 'industrial']),
      paint: {
        'fill-color': palette.builtUp,
        'fill-antialias': false,
        'fill-opacity': ['interpolate', ['linear'], ['zoom'], 13, 1, 14, 0],
      },
    },
    {
      id: 'green',
      type: 'fill',
      source,
      'source-layer': 'landcover',
      filter: classIsOneOf(['grass', 'wood']),
      paint: { 'fill-color': palette.green, 'fill-antialias': false, 'fill-opacity': 0.7 },
    },
    {
      id: 'waterway',
      type: 'line',
      source,
      'source-layer': 'waterway',
      filter: ['all', isLineInView, classIsOneOf(['river', 'canal'])],
      paint: { 'line-color': palette.water, 'line-width': widthBetween(9, 0.6, 12) },
    },
    {
      id: 'water',
      type: 'fill',
      source,
      'source-layer': 'water',
      filter: ['!=', ['get', 'brunnel'], 'tunnel'],
      paint: { 'fill-color': palette.water },
    },
    routeLayer('rail', ['rail'], 11, palette.rail, widthBetween(11, 0.5, 3)),
    routeLayer('path', ['path', 'pedestrian'], 15, palette.road, widthBetween(15, 1, 10)),
    routeLayer('street', ['minor', 'tertiary'], 12, palette.road, widthBetween(12, 0.5, 34)),
    routeLayer(
      'main-road',
      ['secondary', 'primary', 'trunk', 'motorway'],
      6,
      palette.mainRoad,
      widthBetween(6, 0.7, 48),
    ),
    {
      id: 'building',
      type: 'fill',
      source,
      'source-layer': 'building',
      minzoom: 13,
      paint: {
        'fill-color': palette.building,
        'fill-opacity': ['interpolate', ['linear'], ['zoom'], 13, 0.4, 14, 1],
      },
    },
    {
      id: 'border',
      type: 'line',
      source,
      'source-layer': 'boundary',
      filter: ['all', ['==', ['get', 'admin_level'], 2], ['!=', ['get', 'maritime'], 1]],
      paint: { 'line-color': palette.border, 'line-width': 1, 'line-dasharray': [3, 2] },
    },
  ];
}
