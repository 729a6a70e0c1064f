import type { SunPosition } from '@sunny/sun';
import type { Strings } from './en';

/** "The sun is in the south-west, 32° high" */
export function describeSunPosition(
  { azimuthDeg, elevationDeg }: SunPosition,
  { sun }: Strings,
): string {
  if (elevationDeg <= 0) return sun.down;
  const direction = sun.compass[Math.round(azimuthDeg / 45) % sun.compass.length] ?? '';
  return sun.stands(direction, Math.round(elevationDeg));
}
