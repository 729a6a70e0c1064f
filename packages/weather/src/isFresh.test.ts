import { instantOf } from '@sunny/sun';
import { expect, test } from 'vitest';
import { isFresh } from './isFresh';

test.each([
  ['59 minutes later', 12 * 60, 59, true],
  ['60 minutes later', 12 * 60, 60, false],
  ['a few minutes later, on the next day', 23 * 60 + 55, 6, false],
  ['after the clock was set back', 12 * 60, -5, false],
])('a forecast, %s', (_, fetchedAtMinute, minutesLater, expected) => {
  const fetchedAtMs = instantOf('2027-06-21', fetchedAtMinute);
  expect(isFresh({ fetchedAtMs, hours: [] }, fetchedAtMs + minutesLater * 60_000)).toBe(expected);
});
