import type { Feature, Geometry } from 'geojson';
import osm2geojson from 'osm2geojson-lite';
import { z } from 'zod';
import { latSchema, lonSchema } from '../geo/geometrySchemas';

const placeSchema = z.object({ lat: latSchema, lon: lonSchema });
const lineSchema = z
  .array(placeSchema.nullable())
  .transform((places) => places.filter((place) => place !== null));
const memberSchema = z.object({
  type: z.string(),
  ref: z.number(),
  role: z.string(),
  geometry: lineSchema.optional(),
});

export const elementSchema = placeSchema.partial().extend({
  type: z.enum(['node', 'way', 'relation']),
  id: z.number(),
  tags: z.record(z.string(), z.string()).default({}),
  center: placeSchema.partial().optional(),
  geometry: lineSchema.optional(),
  members: z.array(memberSchema).optional(),
});
type Element = z.infer<typeof elementSchema>;

/** Undefined for an element without a shape, such as a multipolygon whose ring is broken. */
export function featureOfElement(element: Element): Feature | undefined {
  const geometry = geometryOf(element);
  const id = `${element.type}/${element.id}`;
  return geometry && { type: 'Feature', id, properties: element.tags, geometry };
}

function geometryOf(element: Element): Geometry | undefined {
  const { type, id, tags, geometry, members } = element;
  const { lat, lon } = element.center ?? element;
  if (lat !== undefined && lon !== undefined) return { type: 'Point', coordinates: [lon, lat] };

  // A closed way is an area, unless it is a street that runs in a circle. The library lets the last
  // tag that it knows decide, so that a fence would undo a terrace: it gets just the verdict.
  const isLine = 'highway' in tags && tags.area !== 'yes' && tags.leisure !== 'outdoor_seating';
  const shape = {
    type,
    id,
    geometry,
    members: members?.filter((member) => member.geometry),
    tags: isLine ? {} : { area: 'yes' },
  };
  return osm2geojson({ elements: [shape] }, { completeFeature: true }).features[0]?.geometry;
}
