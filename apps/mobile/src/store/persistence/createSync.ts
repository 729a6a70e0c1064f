import type { AppStore, RootState } from '../createStore';
import { storageProblemFound, storageProblemSolved, storedStateLoaded } from '../storageSlice';
import type { Records } from './recordFormats';
import { eraseLocations, readRecords, removeRecord, writeRecord } from './recordStorage';
import { toRecords, toStoredState } from './recordsOfState';

const recordsOf = ({ favourites, settings, forecasts }: RootState) =>
  toRecords({ favourites: favourites.items, settings, forecasts: forecasts.byCell });

/**
 * Loads and saves by comparing the store with what storage was last known to hold. What differs is
 * this run's own change: it wins over a load, and stays due until it is written.
 * The two steps must not overlap. Each says whether it succeeded.
 */
export function createSync(store: AppStore) {
  let saved: Records = recordsOf(store.getState());
  let hasToldOfLoad = false;

  function unsaved() {
    const wanted = recordsOf(store.getState());
    return {
      changed: [...wanted].filter(([key, { value }]) => saved.get(key)?.value !== value),
      removed: [...saved].filter(([key]) => !wanted.has(key)),
    };
  }

  async function load(): Promise<boolean> {
    const { records, problems } = await readRecords();
    const hasFailed = problems.has('loadFailed');
    const { changed, removed } = unsaved();

    // After a failed read, a record that is missing may well be there.
    const known = hasFailed ? new Map([...saved, ...records]) : records;
    saved = toRecords(toStoredState(known));
    const merged = new Map([...saved, ...changed]);
    for (const [key] of removed) merged.delete(key);
    store.dispatch(storedStateLoaded(toStoredState(merged)));

    if (!hasFailed) store.dispatch(storageProblemSolved('loadFailed'));
    const problem = hasFailed ? 'loadFailed' : [...problems].sort().pop();
    if (problem && (!hasToldOfLoad || problem === 'setAside')) {
      hasToldOfLoad = true;
      store.dispatch(storageProblemFound(problem));
    }
    return !hasFailed;
  }

  async function save(): Promise<boolean> {
    const { changed, removed } = unsaved();
    const failedKinds = new Set<string>();

    for (const [key, record] of changed) {
      await writeRecord(key, record).then(
        () => saved.set(key, record),
        () => failedKinds.add(record.kind),
      );
    }
    for (const [key, { kind }] of removed) {
      // A favourite that got a new id keeps its old record until the new one is written.
      if (kind === 'favourite' && failedKinds.has(kind)) continue;
      await (kind === 'lastKnownLocation' ? eraseLocations() : removeRecord(key)).then(
        () => saved.delete(key),
        () => failedKinds.add(kind),
      );
    }

    failedKinds.delete('forecast');
    return failedKinds.size === 0;
  }

  return { load, save };
}
