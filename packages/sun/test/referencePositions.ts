import { readFileSync } from 'node:fs';

/** From NREL's Solar Position Algorithm (pvlib 0.16.1), with refraction. */
export const REFERENCE_POSITIONS = readFileSync(
  new URL('sun-positions.csv', import.meta.url),
  'utf8',
)
  .trim()
  .split('\n')
  .slice(1)
  .map((line) => {
    const [lat, lon, local = '', utc = '', azimuthDeg, elevationDeg] = line.trim().split(',');
    return {
      place: { lat: Number(lat), lon: Number(lon) },
      date: local.slice(0, 10),
      minuteOfDay: Number(local.slice(11, 13)) * 60 + Number(local.slice(14, 16)),
      epochMs: Date.parse(utc),
      azimuthDeg: Number(azimuthDeg),
      elevationDeg: Number(elevationDeg),
    };
  });
