import proj4 from 'proj4';

/** Metres east and north on the Dutch national grid, EPSG:28992. */
export type RdPoint = [x: number, y: number];
export type RdBox = [minX: number, minY: number, maxX: number, maxY: number];
export type LonLat = [lon: number, lat: number];

// Without towgs84 this is over 100 m off, and so is the common variant with other rotations.
const converter = proj4(
  '+proj=sterea +lat_0=52.15616055555555 +lon_0=5.38763888888889 +k=0.9999079 ' +
    '+x_0=155000 +y_0=463000 +ellps=bessel +units=m +no_defs ' +
    '+towgs84=565.417,50.3319,465.552,-0.398957,0.343988,-1.8774,4.0725',
  'WGS84',
);

/** Seven decimals are about a centimetre. */
export function fromRd([x, y]: RdPoint): LonLat {
  const [lon, lat] = converter.forward<LonLat>([x, y]);
  return [Math.round(lon * 1e7) / 1e7, Math.round(lat * 1e7) / 1e7];
}

export function toRd([lon, lat]: LonLat): RdPoint {
  return converter.inverse<RdPoint>([lon, lat]);
}

/** Counter-clockwise, from the south-west. */
export function cornersOf([minX, minY, maxX, maxY]: RdBox): LonLat[] {
  return [fromRd([minX, minY]), fromRd([maxX, minY]), fromRd([maxX, maxY]), fromRd([minX, maxY])];
}
