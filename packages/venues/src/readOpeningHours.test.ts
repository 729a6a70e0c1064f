import { afterEach, expect, it, vi } from 'vitest';
import { readOpeningHours } from './readOpeningHours';

const span = (day, fromHour, toHour) => [day * 1440 + fromHour * 60, day * 1440 + toHour * 60];

afterEach(() => vi.unstubAllEnvs());

it.each([
  ['24/7', [[0, 10080]]],
  ['Fr 16:00-02:00', [span(4, 16, 26)]],
  ['Su 20:00-01:00', [span(0, 0, 1), span(6, 20, 24)]],
  ['Mo-We 12:00-14:30,18:00-22:00; Mo,Tu off', [span(2, 12, 14.5), span(2, 18, 22)]],
  ['Sa 10:00-18:00; PH off', [span(5, 10, 18)]],
  ['Su,PH 10:00-18:00; Dec 25,Jan 01 closed', [span(6, 10, 18)]],
  ['Sa 10:00-18:00; Dec 25-26 off; Dec 31 off', [span(5, 10, 18)]],
  ['Fr 13:00-02:00; Sa 12:00-03:00', [span(4, 13, 26), span(5, 12, 27)]],
  ['Fr-Sa 16:00-02:00; Sa off', [span(4, 16, 26)]],
  ['Fr-Sa 16:00-02:00; Sa 12:00-22:00', [span(4, 16, 26), span(5, 12, 22)]],
  ['Fr-Sa 16:00-26:00; Sa 12:00-00:00', [span(4, 16, 26), span(5, 12, 24)]],
  ['Fr 12:00-14:00,18:00-1:30; Sa 9-17', [span(4, 12, 14), span(4, 18, 25.5), span(5, 9, 17)]],
])('reads %j', (text, hours) => {
  expect(readOpeningHours(text)).toEqual(hours);
});

it.each([
  'als de zon schijnt',
  'Apr-Oct Mo-Su 10:00-22:00',
  'Mo-Su 10:00-22:00; Nov-Feb off',
  'Mo-Su 10:00-22:00; Dec 20-Jan 05 off',
  'week 01-53/2 Sa 10:00-18:00',
  'Su[1] 10:00-18:00',
  'Mo-Su 10:00-sunset',
  'Mo-Su 17:00+',
  '"by appointment"',
  'Mo off',
  'Mo-Fr 09:00-17:00; SH off',
])('leaves %j unknown', (text) => {
  expect(readOpeningHours(text)).toBeUndefined();
});

it.each(['UTC', 'America/New_York', 'Asia/Kathmandu', 'Pacific/Kiritimati'])(
  'is the same in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    expect(readOpeningHours('Mo 00:00-03:00; Sa 22:00-04:00')).toEqual([
      span(0, 0, 3),
      span(5, 22, 28),
    ]);
  },
);
