import { AppState } from 'react-native';

/** Calls back when the app, or its browser tab, comes to the front. Returns the way to stop. */
export function onResume(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
