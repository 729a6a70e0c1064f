import fc from 'fast-check';
import { expect, test } from 'vitest';
import { forecastQuery, gridCellOf } from './gridCell';

const queryAt = (lat: number, lon: number) => forecastQuery(gridCellOf({ lat, lon }));

test('Amsterdam is asked for as 52.4, 4.9, also from a map dragged round the world', () => {
  expect(queryAt(52.3731, 4.8897)).toMatchObject({ latitude: 52.4, longitude: 4.9 });
  expect(queryAt(52.3731, 364.8897)).toEqual(queryAt(52.3731, 4.8897));
});

test('a request holds the nearest grid point, with one decimal at most', () => {
  const degrees = (limit: number) =>
    fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((value) => value / 1e5);
  fc.assert(
    fc.property(degrees(90), degrees(179), (lat, lon) => {
      const { latitude, longitude } = queryAt(lat, lon);
      expect(`${latitude} ${longitude}`).toMatch(/^-?\d+(\.\d)? -?\d+(\.\d)?$/);
      expect(Math.abs(latitude! - lat)).toBeLessThan(0.050001);
      expect(Math.abs(longitude! - lon)).toBeLessThan(0.050001);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
