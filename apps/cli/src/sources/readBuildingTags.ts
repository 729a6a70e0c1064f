import type { BuildingTags } from '@sunny/skyline';
import { tagOf, type Tags } from '@sunny/venues';

/** Well above the country's tallest structure, a 367 m mast. */
const MAX_HEIGHT_M = 500;
const MAX_STOREYS = 100;

/** The land lies between 7 m below and 323 m above NAP. Rasters mark "no data" far outside that. */
const GROUND_RANGE_M = [-50, 400] as const;

const METRES_PER_FOOT = 0.3048;
const MEASURE = /^(?:~|ca\.? ?)?([-+]?\d+(?:[.,]\d+)?) ?(m|meters?|metres?|ft|')?$/;

/** What is known of a building's height, or nothing if the feature does not stand above ground. */
export function readBuildingTags(tags: Tags): BuildingTags | undefined {
  if (tagOf(tags, 'building') === 'no' || tagOf(tags, 'location') === 'underground') return;
  return {
    heightM: measureOf(tags, 'height', 0, MAX_HEIGHT_M),
    storeys: measureOf(tags, 'building:levels', 0, MAX_STOREYS),
    groundM: measureOf(tags, 'ground', ...GROUND_RANGE_M),
  };
}

/** A value that is unreadable or out of range is unknown, so that it is estimated instead. */
function measureOf(tags: Tags, key: string, min: number, max: number): number | undefined {
  const raw = tags[key];
  if (raw === undefined || raw === null) return;
  const value = typeof raw === 'number' ? raw : parseMeasures(tagOf(tags, key) ?? '');
  return value >= min && value <= max ? value : undefined;
}

/** "12,5 m", "40 ft", or a list such as "3;5", whose highest part casts the longest shadow. */
function parseMeasures(text: string): number {
  return text.split(';').reduce((highest, part) => {
    const [, digits, unit] = MEASURE.exec(part.trim().replace('−', '-')) ?? [];
    const scale = unit === 'ft' || unit === "'" ? METRES_PER_FOOT : 1;
    return Math.max(highest, Number(digits?.replace(',', '.')) * scale);
  }, -Infinity);
}
