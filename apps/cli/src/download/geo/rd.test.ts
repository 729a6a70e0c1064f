import { expect, test } from 'vitest';
import { fromRd, toRd } from './rd';

// From PROJ 9.5.1, operation "Amersfoort to WGS 84 (4)".
test.each([
  [155000, 463000, 5.3872035, 52.1551723],
  [121400, 487400, 4.8938039, 52.3734457],
  [176500, 317700, 5.6924734, 50.8487337],
  [233800, 582000, 6.5669374, 53.2188078],
  [30000, 385000, 3.5892335, 51.440228],
])('RD %i, %i is %f E, %f N', (x, y, lon, lat) => {
  expect(fromRd([x, y])).toEqual([expect.closeTo(lon, 6), expect.closeTo(lat, 6)]);
  expect(toRd([lon, lat])).toEqual([expect.closeTo(x, 1), expect.closeTo(y, 1)]);
});
