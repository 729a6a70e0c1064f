import { SceneBuilder, type SceneData } from '@sunny/skyline';
import { MAX_TEXT_LENGTH } from '@sunny/terraces';
import { polygonsOf, tagOf, textOf, type Area, type SourceFeature } from '@sunny/venues';
import type { Geometry, MultiPolygon, Position } from 'geojson';
import { FeatureFault } from './faults';
import { MAX_BUILDING_SPAN_DEG } from './limits';
import type { Layer } from './listSourceFiles';
import { readBuildingTags } from './readBuildingTags';
import { readGeometry } from './readGeometry';
import { VenueLayer } from './VenueLayer';

export interface Sources {
  readonly venues: SourceFeature[];
  readonly permits: SourceFeature[];
  readonly municipalities: Area[];
  /** Absent without that layer. An empty layer covers nothing. */
  readonly coverage?: Area[];
  readonly scene: SceneData;
}

interface Collector {
  readonly take: Record<Layer, (feature: SourceFeature) => void>;
  finish(): Sources;
}

/** Buildings, streets and water go straight into the compact scene; only the rest stay objects. */
export function collectSources({ hasCoverage }: { hasCoverage: boolean }): Collector {
  const scene = new SceneBuilder();
  const venues = new VenueLayer();
  const permits = new VenueLayer();
  const municipalities: Area[] = [];
  const coverage: Area[] | undefined = hasCoverage ? [] : undefined;

  const take: Record<Layer, (feature: SourceFeature) => void> = {
    venues: (feature) => venues.add({ ...feature, geometry: geometryOf(feature) }),
    permits: (feature) =>
      permits.add({ ...feature, premises: readGeometry(feature.properties.locatie) }),
    municipalities(feature) {
      const name = textOf(feature.properties, 'naam');
      if (!name || name.length > MAX_TEXT_LENGTH) throw new FeatureFault('it has no usable naam');
      municipalities.push({ name, geometry: areaOf(feature) });
    },
    coverage: (feature) => coverage?.push({ name: '', geometry: areaOf(feature) }),
    buildings(feature) {
      const tags = readBuildingTags(feature.properties);
      if (tags) scene.addBuilding(footprintOf(feature), tags);
    },
    streets(feature) {
      if (!isInTunnel(feature))
        scene.addStreet(geometryOf(feature), tagOf(feature.properties, 'highway'));
    },
    water(feature) {
      if (!isInTunnel(feature)) scene.addWater(geometryOf(feature));
    },
  };

  return {
    take,
    finish: () => ({
      venues: venues.features,
      permits: permits.features,
      municipalities,
      coverage,
      scene: scene.finish(),
    }),
  };
}

const isInTunnel = ({ properties }: SourceFeature): boolean =>
  (tagOf(properties, 'tunnel') ?? 'no') !== 'no';

function geometryOf({ geometry }: SourceFeature): Geometry {
  if (!geometry) throw new FeatureFault('it has no geometry');
  return geometry;
}

function areaOf(feature: SourceFeature): MultiPolygon {
  const geometry = geometryOf(feature);
  const coordinates = polygonsOf(geometry);
  if (!coordinates.length) throw new FeatureFault(`it is a ${geometry.type}, not an area`);
  return { type: 'MultiPolygon', coordinates };
}

function footprintOf(feature: SourceFeature): MultiPolygon {
  const area = areaOf(feature);
  for (const [outline = []] of area.coordinates) {
    const [firstLon = 0, firstLat = 0] = outline[0] ?? [];
    const isStray = ([lon = 0, lat = 0]: Position) =>
      Math.max(Math.abs(lon - firstLon), Math.abs(lat - firstLat)) > MAX_BUILDING_SPAN_DEG;
    if (outline.some(isStray)) throw new FeatureFault('its corners lie kilometres apart');
  }
  return area;
}
