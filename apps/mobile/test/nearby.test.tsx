import { screen } from '@testing-library/react-native';
import { fakeLocation } from './fakes/fakeLocation';
import { fakeWidgetHost } from './fakes/fakeWidgetHost';
import { mapCentre, rowNames, rows } from './onScreen';
import { renderApp } from './renderApp';
import { pass, resume } from './time';
import { COURTYARD, DOMPLEIN, EVENING, terrace } from './town';
import { dragSliderTo, tap } from './user';

async function openNearby(start?) {
  await renderApp(start);
  await tap('Sunny near me');
}

describe('an empty list', () => {
  test('with no sun within 3 km offers the next hour', async () => {
    await openNearby({ terraces: [COURTYARD, EVENING, terrace('Far', 3010)] });
    expect(screen.getByText('No sun on terraces near you at this time')).toBeVisible();
    await tap('One hour later');
    expect(rowNames()).toEqual(['Evening']);
  });

  test.each([
    ['2027-06-21 23:30', 'First sun tomorrow at 05:25'],
    ['2027-06-22 00:30', 'First sun today at 05:25'],
  ])('at %s offers the first sun', async (at, label) => {
    await openNearby({ at });
    await tap(label);
    expect(rowNames()).toEqual(['Morning', 'Square', 'Quay']);
  });

  test('on a look back at this morning goes to its first sun, not to now', async () => {
    await renderApp({ at: '2027-12-15 14:00', terraces: [terrace('Open', 50)] });
    await dragSliderTo('07:00');
    await tap('Sunny near me');
    await tap(/^First sun today at 08:/);
    expect(screen.getByText(/^Today at 08:/)).toBeVisible();
    expect(rowNames()).toEqual(['Open']);
  });

  test.each([
    ['outside the dataset', { lat: 48.85, lon: 2.35 }],
    ['between its towns', { lat: 52.2, lon: 5.0 }],
  ])('%s says that there is no data', async (_, position) => {
    fakeLocation.position = position;
    await openNearby();
    expect(screen.getByText('No terrace data here yet')).toBeVisible();
  });

  test('at night with location denied still offers Settings', async () => {
    fakeLocation.permission = 'denied';
    await openNearby({ at: '2027-12-15 22:00' });
    expect(screen.getByText('The sun is down')).toBeVisible();
    expect(screen.getByText('Open Settings')).toBeVisible();
  });
});

describe('location', () => {
  test('is asked for on the first tap, and not before', async () => {
    fakeLocation.permission = 'undecided';
    await renderApp();
    expect(fakeLocation.prompts).toBe(0);
    await tap('Sunny near me');
    expect([fakeLocation.prompts, rows().length]).toEqual([1, 3]);
  });

  test('that is allowed starts the map where the user is', async () => {
    fakeLocation.position = { lat: DOMPLEIN.lat, lon: DOMPLEIN.lon };
    await renderApp();
    expect(mapCentre()).toEqual(fakeLocation.position);
  });

  test('that is refused at the prompt is called off, not lost', async () => {
    Object.assign(fakeLocation, { permission: 'undecided', answer: 'denied' });
    await renderApp();
    await tap('Go to my position');
    expect(screen.queryByText('Your position could not be found')).toBeNull();
    expect(screen.getByText('Open Settings')).toBeVisible();
  });

  test('that hangs ends in Retry', async () => {
    fakeLocation.receiver = 'hangs';
    await openNearby();
    expect(screen.getByText('Finding your position…')).toBeVisible();
    await pass(15_000);
    fakeLocation.receiver = 'works';
    await tap('Retry');
    expect(rows()).toHaveLength(3);
  });

  test('that is approximate says so', async () => {
    fakeLocation.permission = 'approximate';
    await openNearby();
    expect(screen.getByText(/approximate position/)).toBeVisible();
    expect(rows()).toHaveLength(3);
  });

  test('that is withdrawn leaves the list and the widget, and can come back', async () => {
    const widgetData = () => [...fakeWidgetHost.appGroup.values()].join();
    await openNearby();
    expect(widgetData()).toContain('52.373141');
    fakeLocation.permission = 'denied';
    await resume();
    expect(rows()).toEqual([]);
    expect(widgetData()).not.toMatch(/52\.37|Morning/);

    fakeLocation.permission = 'granted';
    await resume();
    expect(rows()).toHaveLength(3);
  });
});
