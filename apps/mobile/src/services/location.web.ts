import type { LocationService } from '../types/location';
import { POSITION_OPTIONS, toReading } from './toReading';

export const location: LocationService = {
  async checkPermission() {
    // Safari before 16 has no Permissions API.
    if (!navigator.permissions) return 'unknown';
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? 'undecided' : state;
  },

  // A browser has no separate question: it asks when the position is read.
  requestPermission: () => Promise.resolve('granted'),

  read: () =>
    toReading((onSuccess, onError) =>
      navigator.geolocation.getCurrentPosition(onSuccess, onError, POSITION_OPTIONS),
    ),

  openSettings: null,
};
