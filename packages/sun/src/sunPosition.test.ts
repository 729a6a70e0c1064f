import { expect, test } from 'vitest';
import { REFERENCE_POSITIONS } from '../test/referencePositions';
import { instantOf, isSunUp, sunPosition } from '.';

test('is within 0.1° of the reference positions in daylight', () => {
  const inDaylight = REFERENCE_POSITIONS.filter(({ elevationDeg }) => elevationDeg > 0);
  expect(REFERENCE_POSITIONS).toHaveLength(240);
  expect(inDaylight.length).toBeGreaterThan(100);
  for (const { place, epochMs, azimuthDeg, elevationDeg } of inDaylight) {
    const sun = sunPosition(epochMs, place);
    expect(Math.abs(sun.azimuthDeg - azimuthDeg)).toBeLessThan(0.1);
    expect(Math.abs(sun.elevationDeg - elevationDeg)).toBeLessThan(0.1);
  }
});

test('agrees with every reference position on whether the sun is up', () => {
  for (const { place, epochMs, elevationDeg } of REFERENCE_POSITIONS) {
    expect(isSunUp(place, epochMs)).toBe(elevationDeg > 0);
  }
});

test('stands in the west over Amsterdam at 17:00 in midsummer', () => {
  const sun = sunPosition(instantOf('2027-06-21', 17 * 60), { lat: 52.3731, lon: 4.8897 });
  expect(sun.azimuthDeg).toBeCloseTo(251.8, 1);
  expect(sun.elevationDeg).toBeCloseTo(42.8, 1);
});
