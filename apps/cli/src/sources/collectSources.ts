import { SceneBuilder, type SceneData } from '@sunny/skyline';
import { MAX_TEXT_LENGTH } from '@sunny/terraces';
import {
  faultOfVenue,
  polygonsOf,
  tagOf,
  textOf,
  type Area,
  type SourceFeature,
} from '@sunny/venues';
import type { Geometry, MultiPolygon } from 'geojson';
import { FeatureFault, FileFault } from './faults';
import { MAX_VENUE_FEATURES } from './limits';
import type { Layer } from './listSourceFiles';
import { readBuildingTags } from './readBuildingTags';
import { readGeometry } from './readGeometry';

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
  const venues: SourceFeature[] = [];
  const permits: SourceFeature[] = [];
  const municipalities: Area[] = [];
  const coverage: Area[] | undefined = hasCoverage ? [] : undefined;

  function keep(list: SourceFeature[], feature: SourceFeature): void {
    const fault = faultOfVenue(feature);
    if (fault) throw new FeatureFault(fault);
    if (list.push(feature) > MAX_VENUE_FEATURES) {
      throw new FileFault(`the layer has more than ${MAX_VENUE_FEATURES} features`);
    }
  }

  const take: Record<Layer, (feature: SourceFeature) => void> = {
    venues: (feature) => keep(venues, { ...feature, geometry: geometryOf(feature) }),
    permits: (feature) =>
      keep(permits, { ...feature, premises: readGeometry(feature.properties.locatie) }),
    municipalities(feature) {
      const name = textOf(feature.properties, 'naam');
      if (!name || name.length > MAX_TEXT_LENGTH) throw new FeatureFault('it has no usable naam');
      municipalities.push({ name, geometry: areaOf(feature) });
    },
    coverage: (feature) => coverage?.push({ name: '', geometry: areaOf(feature) }),
    buildings(feature) {
      const tags = readBuildingTags(feature.properties);
      if (tags) scene.addBuilding(areaOf(feature), tags);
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
    finish: () => ({ venues, permits, municipalities, coverage, scene: scene.finish() }),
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
