import { onResume } from '../../services/onResume';
import { onStorageChanged } from '../../services/onStorageChanged';
import type { AppStore } from '../createStore';
import { createSync } from './createSync';

const RETRY_AFTER_MS = 30_000;

/** Loads the store and keeps storage in step with it. Returns the way to stop. */
export function keepStored(store: AppStore): () => void {
  const { load, save } = createSync(store);
  let queue = Promise.resolve();
  let isLoadDue = false;
  let hasLoaded = false;
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function sync({ withLoad }: { withLoad: boolean }) {
    isLoadDue ||= withLoad;
    queue = queue.then(async () => {
      if (isLoadDue) {
        isLoadDue = false;
        hasLoaded = await load();
      }
      const isInStep = (await save()) && hasLoaded;
      clearTimeout(retryTimer);
      if (!isInStep && !isStopped) retryTimer = setTimeout(retry, RETRY_AFTER_MS);
    });
  }

  const retry = () => sync({ withLoad: !hasLoaded });

  let seen = store.getState();
  function onStoreChanged() {
    const state = store.getState();
    const hasChanged =
      state.favourites !== seen.favourites ||
      state.settings !== seen.settings ||
      state.forecasts.byCell !== seen.forecasts.byCell;
    seen = state;
    if (hasChanged) sync({ withLoad: false });
  }

  const subscriptions = [
    store.subscribe(onStoreChanged),
    onStorageChanged(() => sync({ withLoad: true })),
    onResume(retry),
  ];
  retry();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    for (const stop of subscriptions) stop();
  };
}
