import { render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import { prepare, type Start } from './prepare';
import { settle } from './time';

/** Starts the whole app, and waits until it has drawn what it can. */
export async function renderApp(start?: Start) {
  prepare(start);
  render(<App />);
  await settle();
}

/** Quits the app and starts it again. Only storage and the phone's own state carry over. */
export async function restartApp(start?: Start) {
  screen.unmount();
  await renderApp(start);
}
