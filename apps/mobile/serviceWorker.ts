import { clientsClaim } from 'workbox-core';
import { PrecacheFallbackPlugin, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

declare const self: {
  /** Every file of one release. The command that assembles the site fills it in. */
  __WB_MANIFEST: PrecacheEntry[];
  registration: ServiceWorkerRegistration;
  skipWaiting(): Promise<void>;
};

const PAGE_TIMEOUT_S = 2;
const folder = new URL(self.registration.scope).pathname;

// The page names its script and its dataset by their content, so whichever page is shown, the
// host's newest or the stored one, gets the pair that belongs to it.
registerRoute(
  ({ request, url }) =>
    request.mode === 'navigate' && [folder, `${folder}index.html`].includes(url.pathname),
  new NetworkOnly({
    networkTimeoutSeconds: PAGE_TIMEOUT_S,
    plugins: [
      {
        async fetchDidSucceed({ response }) {
          if (response.status >= 400) throw new Error(`The host answered ${response.status}.`);
          return response;
        },
      },
      new PrecacheFallbackPlugin({ fallbackURL: 'index.html' }),
    ],
  }),
);

// MapLibre asks for its worker with `?v=`.
precacheAndRoute(self.__WB_MANIFEST, { ignoreURLParametersMatching: [/^v$/] });

// A release takes over as soon as all of its files are stored, and not before.
void self.skipWaiting();
clientsClaim();
