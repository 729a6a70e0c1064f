import {
  daylight,
  horizonAt,
  SAMPLE_MS,
  sunPosition,
  type DateKey,
  type SunPosition,
} from '@sunny/sun';
import type { Terrace } from '@sunny/terraces';

/** The drawing's own units. It faces south, and spans every azimuth that the Dutch sun reaches. */
export const VIEW = { width: 330, height: 140 };
const FROM_DEG = 42.5;
const TO_DEG = 317.5;
const STEP_DEG = 5;
/** The sun never passes 63° here. */
const TOP_DEG = 75;

export const xOf = (azimuthDeg: number) =>
  (VIEW.width * (azimuthDeg - FROM_DEG)) / (TO_DEG - FROM_DEG);
export const yOf = (elevationDeg: number) => VIEW.height * (1 - elevationDeg / TOP_DEG);

const point = ({ azimuthDeg, elevationDeg }: SunPosition) =>
  `${xOf(azimuthDeg).toFixed(1)},${yOf(elevationDeg).toFixed(1)}`;

/** The skyline as the corners of a polygon that stands on the ground. */
export function skylinePoints({ horizon }: Terrace): string {
  const points = [`0,${VIEW.height}`];
  for (let azimuthDeg = FROM_DEG; azimuthDeg <= TO_DEG; azimuthDeg += STEP_DEG) {
    points.push(point({ azimuthDeg, elevationDeg: horizonAt(horizon, azimuthDeg) }));
  }
  return [...points, `${VIEW.width},${VIEW.height}`].join(' ');
}

export function sunPathPoints(terrace: Terrace, date: DateKey): string {
  const { startMs, endMs } = daylight(terrace, date);
  const points = [];
  for (let atMs = startMs - SAMPLE_MS; atMs <= endMs + SAMPLE_MS; atMs += 2 * SAMPLE_MS) {
    points.push(point(sunPosition(atMs, terrace)));
  }
  return points.join(' ');
}
