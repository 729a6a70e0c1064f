import { instantOf } from '@sunny/sun';
import { act } from '@testing-library/react-native';
import { fakeDevice } from './fakes/fakeDevice';

/** The instant of "2027-06-21 13:00" on Amsterdam's clock. */
export function amsterdam(time: string): number {
  const [hours = 0, minutes = 0] = time.slice(11).split(':').map(Number);
  return instantOf(time.slice(0, 10), hours * 60 + minutes);
}

/** Stops the real clock. Time then moves only through `pass`. */
export function setClock(time: string) {
  jest.useFakeTimers({ now: amsterdam(time), doNotFake: ['nextTick', 'queueMicrotask'] });
}

/** Lets time pass with the app open. */
export const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Lets storage, replies and the renders that follow from them finish. */
export async function settle() {
  for (let round = 0; round < 4; round++) await pass(20);
}

/** Leaves the app and comes back to it, at a later time if given. Its timers sleep meanwhile. */
export async function resume(time?: string) {
  await act(async () => {
    fakeDevice.setAppState('background');
    if (time) jest.setSystemTime(amsterdam(time));
    fakeDevice.setAppState('active');
  });
  await settle();
}
