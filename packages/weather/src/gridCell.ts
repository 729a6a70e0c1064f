import type { LatLon } from '@sunny/sun';

/** A point of the 0.1° grid in whole tenths, such as "524,49". It is all the service learns. */
export type GridCell = string;

export function gridCellOf({ lat, lon }: LatLon): GridCell {
  // A web map that is dragged round the world counts on past 180°.
  const wrappedLon = lon - 360 * Math.round(lon / 360);
  return `${Math.round(lat * 10)},${Math.round(wrappedLon * 10)}`;
}

/** The query of Open-Meteo's request. Whole tenths over ten print with one decimal at most. */
export function forecastQuery(cell: GridCell) {
  const [latitude, longitude] = cell.split(',').map((tenths) => Number(tenths) / 10);
  return {
    latitude,
    longitude,
    hourly: 'cloud_cover,temperature_2m,wind_speed_10m,precipitation_probability',
    timezone: 'Europe/Amsterdam',
    forecast_days: 2,
  };
}
