import type { Position } from 'geojson';
import { FeatureFault, FileFault } from './faults';

/** The edge of Web Mercator, the widest projection in use. */
const MAX_PROJECTED_M = 2.1e7;

/** Throws unless the value is a WGS84 [lon, lat], with or without a height. */
export function checkPosition(value: unknown): asserts value is Position {
  if (!Array.isArray(value) || typeof value[0] !== 'number' || typeof value[1] !== 'number') {
    throw new FeatureFault('a position is not a pair of numbers');
  }
  const x: number = value[0];
  const y: number = value[1];
  // The Netherlands with its axes swapped lies in the Indian Ocean.
  if (x > 50 && x < 54 && y > 3 && y < 8) {
    throw new FileFault(`[${x}, ${y}] has its axes swapped: GeoJSON is [longitude, latitude]`);
  }
  if (Math.abs(x) <= 180 && Math.abs(y) <= 90) return;

  const [low, high] = [Math.min(x, y), Math.max(x, y)];
  if (low > 1000 && high < MAX_PROJECTED_M) {
    const isRd = low < 300_000 && high > 289_000 && high < 630_000;
    const system = isRd ? 'RD coordinates (EPSG:28992)' : 'projected coordinates';
    throw new FileFault(`[${x}, ${y}] is in ${system}: convert the file to WGS84 (EPSG:4326)`);
  }
  throw new FeatureFault(`[${x}, ${y}] is not a longitude and latitude`);
}
