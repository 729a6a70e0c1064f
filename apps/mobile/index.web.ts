import { registerRootComponent } from 'expo';
import { App } from './src/App';

registerRootComponent(App);

// After the first load, so that it stores the files from the browser's cache. Where a browser has
// no service workers or refuses this one, the app still works online.
window.addEventListener('load', () => {
  navigator.serviceWorker?.register('service-worker.js').catch(console.warn);
});
