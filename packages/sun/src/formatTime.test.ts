import { expect, test } from 'vitest';
import { formatClock, formatDuration } from '.';

test('a clock time has two digits in each part', () => {
  expect([0, 545, 1439].map(formatClock)).toEqual(['00:00', '09:05', '23:59']);
});

test('a duration leaves out an empty part', () => {
  const texts = [0, 45, 240, 270].map((minutes) => formatDuration(minutes));
  expect(texts).toEqual(['0 min', '45 min', '4 h', '4 h 30 min']);
  expect(formatDuration(90, 'uur')).toBe('1 uur 30 min');
});
