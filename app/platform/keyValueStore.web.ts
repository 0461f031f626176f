import { createStore, delMany, get, keys, setMany } from 'idb-keyval';
import once from 'lodash/once';

import type { KeyValueStore } from './contracts';

// IndexedDB, because AsyncStorage means localStorage here, which is full at 5 MB.
const NAME = 'timesheet-service-report';
const database = createStore(NAME, 'values');

/** Long enough for the page before a reload to let go. */
const LOCK_WAIT_MS = 1500;
let holdsLock = false;

const claim = () =>
  new Promise<boolean>((resolve) => {
    if (holdsLock) return resolve(true);
    navigator.locks
      .request(NAME, { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        holdsLock = true;
        resolve(true);
        // Never settles: the lock ends with the tab.
        return new Promise(() => {});
      })
      .catch(() => resolve(false));
  });

/** Otherwise the browser may clear the data when space runs short. It is free to say no. */
const requestPersistence = once(() => void navigator.storage.persist());

export const keyValueStore: KeyValueStore = {
  claim,
  get: (key) => get<string>(key, database),
  set: (entries) => setMany(entries, database).then(requestPersistence),
  remove: (names) => delMany(names, database),
  keys: () => keys<string>(database),
};
