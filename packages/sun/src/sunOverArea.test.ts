import fc from 'fast-check';
import { expect, test } from 'vitest';
import { horizonAt, SAMPLE_MS, sunOverArea, sunPosition } from '.';

const REACH_DEG = 0.05;
const between = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map((n) => n / 1000);
const offset = fc.oneof(fc.constantFrom(-REACH_DEG, REACH_DEG), between(-REACH_DEG, REACH_DEG));

test('the slack covers every place in the area, anywhere on earth and for any skyline', () => {
  const cases = fc.record({
    centre: fc.record({ lat: between(-85, 85), lon: between(-179, 179) }),
    north: offset,
    east: offset,
    sample: fc.integer({ min: 0, max: 365 * 288 }),
    skyline: fc.array(fc.oneof(fc.constantFrom(0, 90), between(0, 90)), {
      minLength: 3,
      maxLength: 3,
    }),
  });
  fc.assert(
    fc.property(fc.noBias(cases), ({ centre, north, east, sample, skyline }) => {
      const sampleMs = Date.UTC(2027, 0) + sample * SAMPLE_MS;
      const horizon = Array.from({ length: 72 }, (_, bin) => skyline[bin % 3]);
      const area = sunOverArea(sampleMs, centre, REACH_DEG);
      const sun = sunPosition(sampleMs, { lat: centre.lat + north, lon: centre.lon + east });
      if (area.isDown) return sun.elevationDeg <= 0;
      if (area.isUp && sun.elevationDeg <= 0) return false;

      const riseDeg = horizon[area.nextBin] - horizon[area.bin];
      const guessDeg = area.elevationDeg - (horizon[area.bin] + riseDeg * area.share);
      const trueDeg = sun.elevationDeg - horizonAt(horizon, sun.azimuthDeg);
      return Math.abs(guessDeg - trueDeg) <= area.slackDeg + area.slackPerRise * Math.abs(riseDeg);
    }),
    { seed: 1, numRuns: 30_000 },
  );
});

test('the slack over Amsterdam is small enough to be of use', () => {
  const area = sunOverArea(Date.parse('2027-06-21T15:00Z'), { lat: 52.35, lon: 4.85 }, REACH_DEG);
  expect(area.slackDeg + area.slackPerRise * 10).toBeLessThan(0.4);
});
