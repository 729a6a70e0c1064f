import { formatTime, instantOf } from '@sunny/sun';
import { expect, test } from 'vitest';
import { closedSpans, closesAt, openState } from '.';

const [FRIDAY, SATURDAY, SUNDAY, MONDAY] = ['2027-06-25', '2027-06-26', '2027-06-27', '2027-06-28'];
const weekMinute = (weekday, hour) => weekday * 1440 + hour * 60;
const at = (date, hour) => instantOf(date, hour * 60);
const spell = (spans) =>
  spans.map(({ startMs, endMs }) => `${formatTime(startMs)}–${formatTime(endMs)}`);
/** Fr 16:00-02:00. */
const FRIDAY_NIGHT = [[weekMinute(4, 16), weekMinute(5, 2)]];

test('hours past midnight belong to the next day', () => {
  const moments = [at(FRIDAY, 1), at(FRIDAY, 16), at(SATURDAY, 1), at(SATURDAY, 2)];
  const states = moments.map((ms) => openState({ hours: FRIDAY_NIGHT }, ms));
  expect(states).toEqual(['closed', 'open', 'open', 'closed']);
});

test('without hours nothing is known, and an empty list is always closed', () => {
  expect(openState({}, at(FRIDAY, 17))).toBe('unknown');
  expect(closedSpans({}, FRIDAY)).toEqual([]);
  expect(closesAt({}, at(FRIDAY, 17))).toBeNull();
  expect(openState({ hours: [] }, at(FRIDAY, 17))).toBe('closed');
});

test('permit hours close a terrace, and never open one', () => {
  const permitHours = [[weekMinute(4, 8), weekMinute(4, 20)]];
  expect(openState({ permitHours }, at(FRIDAY, 17))).toBe('unknown');
  expect(openState({ permitHours }, at(FRIDAY, 21))).toBe('closed');
  const both = { permitHours, hours: FRIDAY_NIGHT };
  expect(spell(closedSpans(both, FRIDAY))).toEqual(['00:00–16:00', '20:00–00:00']);
  expect(closesAt(both, at(FRIDAY, 17))).toBe(at(FRIDAY, 20));
});

test("closing time is found past midnight and past the week's end", () => {
  const hours = [
    [0, weekMinute(0, 1)],
    [weekMinute(6, 12), weekMinute(7, 0)],
  ];
  expect(closesAt({ hours }, at(SUNDAY, 13))).toBe(at(MONDAY, 1));
  expect(closesAt({ hours }, at(SUNDAY, 11))).toBeNull();
  expect(closesAt({ hours: [[0, weekMinute(7, 0)]] }, at(SUNDAY, 13))).toBeNull();
});

test.each(['2027-03-28', '2027-10-31'])('hours follow the wall clock on %s', (date) => {
  const hours = [[weekMinute(6, 12), weekMinute(6, 18)]];
  expect(spell(closedSpans({ hours }, date))).toEqual(['00:00–12:00', '18:00–00:00']);
});
