import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

/** Matches features by OpenMapTiles' `class` field. */
export const classIsOneOf = (classes: string[]): ExpressionSpecification => [
  'match',
  ['get', 'class'],
  classes,
  true,
  false,
];
