import { act } from '@testing-library/react-native';
import { DAM, fakeLocation } from '../../test/fakes/fakeLocation';
import { fakeStorage } from '../../test/fakes/fakeStorage';
import { renderHookWithState } from '../../test/renderWithState';
import { pass, resume } from '../../test/time';
import { minuteChosen } from '../store/viewSlice';
import { useLocation } from './LocationContext';

const start = () => renderHookWithState(useLocation);
const isPositionStored = () => [...fakeStorage.items.values()].join().includes(String(DAM.lat));

test('never prompts by itself, and prompts once for two taps', async () => {
  fakeLocation.permission = 'undecided';
  const { result } = await start();
  await resume();
  expect([result.current.status, fakeLocation.prompts]).toEqual(['undecided', 0]);

  await act(async () => {
    const taps = [result.current.locate(), result.current.locate()];
    expect(await Promise.all(taps)).toEqual([DAM, DAM]);
  });
  expect(result.current).toMatchObject({ status: 'ready', position: DAM, isApproximate: false });
  expect([fakeLocation.prompts, fakeLocation.reads]).toEqual([1, 1]);
});

test('reads the position at the start and on resume, and not in between', async () => {
  const { result } = await start();
  fakeLocation.position = { lat: 52.09, lon: 5.12 };
  await pass(300_000);
  expect(result.current.position).toEqual(DAM);
  await resume();
  expect(result.current.position).toEqual({ lat: 52.09, lon: 5.12 });
});

test('says when the position is approximate', async () => {
  fakeLocation.permission = 'approximate';
  expect((await start()).result.current).toMatchObject({ status: 'ready', isApproximate: true });
});

test('gives up on a receiver that hangs, and still takes its late answer', async () => {
  fakeLocation.receiver = 'hangs';
  const { result } = await start();
  expect(result.current.status).toBe('locating');
  await pass(15_000);
  expect(result.current.status).toBe('failed');
  await act(async () => fakeLocation.waiting[0]());
  expect(result.current.position).toEqual(DAM);
});

test('a failed reading keeps a position of minutes ago, but not one of hours ago', async () => {
  const { result } = await start();
  fakeLocation.receiver = 'timesOut';
  await resume('2027-06-21 13:05');
  await pass(10_000);
  expect(result.current.position).toEqual(DAM);
  await resume('2027-06-21 16:00');
  await pass(10_000);
  expect(result.current).toMatchObject({ status: 'failed', position: null });
});

describe.each(['denied', 'undecided'] as const)('permission that turns %s', (permission) => {
  test('erases the position on resume, and a late reading does not bring it back', async () => {
    const { result } = await start();
    expect(isPositionStored()).toBe(true);
    fakeLocation.receiver = 'hangs';
    await resume();
    fakeLocation.permission = permission;
    await resume();
    await act(async () => fakeLocation.waiting[0]());
    expect(result.current).toMatchObject({ status: permission, position: null });
    expect(isPositionStored()).toBe(false);
  });

  test('while the app is closed erases the position at the next start', async () => {
    (await start()).unmount();
    fakeLocation.permission = permission;
    await start();
    expect(isPositionStored()).toBe(false);
  });
});

test('the slider, the clock and standing still redraw nothing', async () => {
  const hook = jest.fn(useLocation);
  const { store } = await renderHookWithState(hook);
  hook.mockClear();
  act(() => void store.dispatch(minuteChosen(900)));
  await pass(120_000);
  await resume();
  expect(hook).not.toHaveBeenCalled();
});
