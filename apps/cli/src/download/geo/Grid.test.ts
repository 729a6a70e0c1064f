import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Grid } from './Grid';

test('every place within reach of a site lies in a square near it', () => {
  const [x, y] = [fc.integer({ min: 0, max: 280_000 }), fc.integer({ min: 305_000, max: 620_000 })];
  const sizeM = fc.constantFrom(1000, 5000);
  const property = fc.property(
    x,
    y,
    sizeM,
    fc.nat(6000),
    fc.nat(359),
    (x, y, size, reachM, deg) => {
      const grid = new Grid(size);
      const angle = (deg * Math.PI) / 180;
      const place = [x + reachM * Math.sin(angle), y + reachM * Math.cos(angle)];
      expect(grid.squaresNear([[x, y]], reachM + 0.01)).toContain(grid.squareAt(place));
    },
  );
  fc.assert(property, { seed: 4, numRuns: 500 });
});

test('a square whose corner is out of reach is left out', () => {
  const grid = new Grid(1000);
  expect(grid.squaresNear([[121_300, 487_300]], 400).map((square) => grid.boxOf(square))).toEqual([
    [120_000, 487_000, 121_000, 488_000],
    [121_000, 486_000, 122_000, 487_000],
    [121_000, 487_000, 122_000, 488_000],
  ]);
});
