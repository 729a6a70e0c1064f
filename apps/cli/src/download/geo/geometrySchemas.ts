import type { MultiPolygon } from 'geojson';
import { z } from 'zod';
import { fromRd, type LonLat, type RdPoint } from './rd';

// Each pair of ranges is wide for the country, yet refuses its points with the axes swapped.
const within = (min: number, max: number, unit: string) => {
  const error = `outside the Netherlands; the axes are swapped, or these are not ${unit}`;
  return z.number().min(min, { error }).max(max, { error });
};
export const lonSchema = within(-5, 15, 'degrees');
export const latSchema = within(45, 60, 'degrees');

/** Drops a third ordinate. */
const positionOf = (first: z.ZodNumber, second: z.ZodNumber) =>
  z.tuple([first, second], z.number()).transform(([a, b]): [number, number] => [a, b]);

export const lonLatSchema = positionOf(lonSchema, latSchema);
export const rdPointSchema = positionOf(
  within(-7000, 290_000, 'RD metres'),
  within(300_000, 630_000, 'RD metres'),
);

/** A Polygon or a MultiPolygon, as a list of polygons. */
export function polygonsSchema(position: z.ZodType<RdPoint | LonLat>) {
  const polygon = z.array(z.array(position));
  return z
    .discriminatedUnion('type', [
      z.object({ type: z.literal('Polygon'), coordinates: polygon }),
      z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygon) }),
    ])
    .transform((area) => (area.type === 'Polygon' ? [area.coordinates] : area.coordinates));
}

export function areaFromRd(polygons: RdPoint[][][]): MultiPolygon {
  const coordinates = polygons.map((rings) => rings.map((ring) => ring.map(fromRd)));
  return { type: 'MultiPolygon', coordinates };
}
