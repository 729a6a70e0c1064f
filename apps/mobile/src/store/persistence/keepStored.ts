import { onResume } from '../../services/onResume';
import { onStorageChanged } from '../../services/onStorageChanged';
import type { AppStore, RootState } from '../createStore';
import { storageProblemFound, storageProblemSolved } from '../storageSlice';
import { createSync } from './createSync';

const RETRY_AFTER_MS = 30_000;

/** Loads the store and keeps storage in step with it. Returns the way to stop. */
export function keepStored(store: AppStore): () => void {
  const { load, save } = createSync(store);
  let hasLoaded = false;
  let isLoadDue = true;
  let isRunDue = false;
  let isRunning = false;
  let isStopped = false;
  /** The favourites as they were when the user was last told that saving failed. */
  let toldOf: RootState['favourites']['items'] | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function tellOfSave(isSaved: boolean) {
    const { items } = store.getState().favourites;
    if (isSaved) store.dispatch(storageProblemSolved('saveFailed'));
    else if (items !== toldOf) store.dispatch(storageProblemFound('saveFailed'));
    toldOf = isSaved ? undefined : items;
  }

  async function run() {
    isRunDue = true;
    if (isRunning) return;
    isRunning = true;
    let isInStep = true;
    while (isRunDue) {
      isRunDue = false;
      if (isLoadDue) {
        isLoadDue = false;
        hasLoaded = await load();
      }
      const isSaved = await save();
      tellOfSave(isSaved);
      isInStep = hasLoaded && isSaved;
    }
    isRunning = false;
    clearTimeout(retryTimer);
    if (!isInStep && !isStopped) retryTimer = setTimeout(retry, RETRY_AFTER_MS);
  }

  function retry() {
    isLoadDue ||= !hasLoaded;
    void run();
  }

  function reload() {
    isLoadDue = true;
    void run();
  }

  let seen = store.getState();
  function onStoreChanged() {
    const state = store.getState();
    const hasChanged =
      state.favourites !== seen.favourites ||
      state.settings !== seen.settings ||
      state.forecasts.byCell !== seen.forecasts.byCell;
    seen = state;
    if (hasChanged) void run();
  }

  const subscriptions = [
    store.subscribe(onStoreChanged),
    onStorageChanged(reload),
    onResume(retry),
  ];
  void run();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    for (const stop of subscriptions) stop();
  };
}
