import { MINUTE_MS } from '@sunny/sun';
import { screen } from '@testing-library/react-native';
import { chosenTime, detailState, isChecked, pins } from './onScreen';
import { renderApp } from './renderApp';
import { pass, resume } from './time';
import { dragSliderTo, tap, tapPin } from './user';

afterEach(() => jest.restoreAllMocks());

test('an open map turns a pin grey at the minute that its sun ends', async () => {
  await renderApp({ at: '2027-06-21 13:44' });
  expect(pins().morning).toBe('yellow');
  await pass(MINUTE_MS);
  expect([chosenTime(), pins().morning]).toEqual(['13:45', 'grey']);
});

test('left open over midnight, Tomorrow 17:00 becomes Today 17:00, and later now', async () => {
  await renderApp({ at: '2027-06-21 23:58' });
  await tap('Tomorrow');
  await dragSliderTo('17:00');
  await pass(3 * MINUTE_MS);
  expect([isChecked('Today'), chosenTime(), pins().square]).toEqual([true, '17:00', 'yellow']);
  await resume('2027-06-22 23:10');
  expect([chosenTime(), pins().square]).toEqual(['23:10', 'dimmed']);
});

test.each([
  ['2027-03-28', 1, '03:00', '20:05'],
  ['2027-10-31', 61, '02:00', '17:15'],
])('left open over the clock change of %s', async (date, minutes, time, sunset) => {
  await renderApp({ at: `${date} 01:59` });
  await tapPin('Square');
  await pass(minutes * MINUTE_MS);
  expect(chosenTime()).toBe(time);
  await dragSliderTo('12:00');
  expect(detailState()).toBe(`In the sun until ${sunset}`);
});

test("a phone in New York shows Amsterdam's time, and says so", async () => {
  await renderApp({ at: '2027-03-28 17:00' });
  expect([new Date().getHours(), chosenTime()]).toEqual([11, '17:00']);
  expect(screen.getByText('Amsterdam time')).toBeVisible();
});

test("a phone on Amsterdam's time gets no such note", async () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-120);
  await renderApp();
  expect(screen.queryByText('Amsterdam time')).toBeNull();
});
