import type { Geometry, Position } from 'geojson';

export interface Parts {
  points: Position[];
  lines: Position[][];
  /** Each polygon is its outer ring followed by its holes. */
  polygons: Position[][][];
}

/** The simple pieces of any GeoJSON geometry. */
export function partsOf(geometry: Geometry): Parts {
  const none: Parts = { points: [], lines: [], polygons: [] };
  switch (geometry.type) {
    case 'Point':
      return { ...none, points: [geometry.coordinates] };
    case 'MultiPoint':
      return { ...none, points: geometry.coordinates };
    case 'LineString':
      return { ...none, lines: [geometry.coordinates] };
    case 'MultiLineString':
      return { ...none, lines: geometry.coordinates };
    case 'Polygon':
      return { ...none, polygons: [geometry.coordinates] };
    case 'MultiPolygon':
      return { ...none, polygons: geometry.coordinates };
    case 'GeometryCollection': {
      const members = geometry.geometries.map(partsOf);
      return {
        points: members.flatMap((member) => member.points),
        lines: members.flatMap((member) => member.lines),
        polygons: members.flatMap((member) => member.polygons),
      };
    }
  }
}
