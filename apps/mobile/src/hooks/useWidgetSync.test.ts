import { MINUTE_MS } from '@sunny/sun';
import { parseSharedState } from '@sunny/widget';
import { act } from '@testing-library/react-native';
import { DAM, fakeLocation } from '../../test/fakes/fakeLocation';
import { fakeStorage } from '../../test/fakes/fakeStorage';
import { fakeWidgetHost } from '../../test/fakes/fakeWidgetHost';
import { renderHookWithState } from '../../test/renderWithState';
import { pass, resume, settle } from '../../test/time';
import { distanceUnitChosen, languageChosen } from '../store/settingsSlice';
import { useWidgetSync } from './useWidgetSync';

const shared = () => parseSharedState(fakeWidgetHost.appGroup.get('widget'));

it('shares one string with the exact location and the nearest sunny terrace', async () => {
  await renderHookWithState(useWidgetSync);
  expect([...fakeWidgetHost.appGroup.keys()]).toEqual(['widget']);
  expect(shared()).toMatchObject({
    location: DAM,
    snapshot: { state: 'ok', terraceId: 'morning', name: 'Morning', distanceM: 60 },
  });
});

it('reloads the widget when the answer changes, and not as the minutes pass', async () => {
  await renderHookWithState(useWidgetSync);
  const { reloads } = fakeWidgetHost;
  for (let minute = 0; minute < 30; minute++) await pass(MINUTE_MS);
  expect(fakeWidgetHost.reloads).toBe(reloads);

  for (let minute = 0; minute < 30; minute++) await pass(MINUTE_MS);
  expect(shared().snapshot.name).toBe('Square');
  expect(fakeWidgetHost.reloads).toBe(reloads + 1);
});

it('passes on the unit and the language', async () => {
  const { store } = await renderHookWithState(useWidgetSync);
  act(() => {
    store.dispatch(distanceUnitChosen('km'));
    store.dispatch(languageChosen('nl'));
  });
  await settle();
  expect(shared()).toMatchObject({ distanceUnit: 'km', language: 'nl' });
});

it('erases the location, and the terrace that would tell it, when permission is withdrawn', async () => {
  await renderHookWithState(useWidgetSync);
  fakeLocation.permission = 'denied';
  await resume();
  expect(shared()).toMatchObject({ location: null, snapshot: { state: 'noLocation' } });
  expect(fakeWidgetHost.appGroup.get('widget')).not.toMatch(/52\.37|Morning/i);
});

it('leaves the widget alone until the stored location has been read', async () => {
  const release = fakeStorage.hold();
  await renderHookWithState(useWidgetSync);
  expect(fakeWidgetHost.reloads).toBe(0);
  release();
  await settle();
  expect(shared().location).toMatchObject(DAM);
});

it('replaces shared data that is damaged', async () => {
  fakeWidgetHost.appGroup.set('widget', '{"version":1,"lang');
  await renderHookWithState(useWidgetSync);
  expect(shared().snapshot.state).toBe('ok');
});
