import { expect, test } from 'vitest';
import { horizonAt } from '.';

const rising = Array.from({ length: 72 }, (_, bin) => bin);

test("a value stands at its bin's centre, with a straight line to the next", () => {
  expect(horizonAt(rising, 52.5)).toBe(10);
  expect(horizonAt(rising, 55)).toBe(10.5);
});

test('the ring wraps at north', () => {
  expect([357.5, 0, 360, 2.5, -2.5].map((azimuthDeg) => horizonAt(rising, azimuthDeg))).toEqual([
    71, 35.5, 35.5, 0, 71,
  ]);
});

test('a missing bin is a wall', () => {
  expect(horizonAt([], 180)).toBe(90);
});
