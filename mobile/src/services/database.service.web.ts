import { SECOND_MS } from '@boiler/shared/clock';
import { openDatabaseAsync } from 'expo-sqlite';
import type { openDatabase as openOnPhone } from './database.service';

/** Long enough for a page that is being reloaded to let go. */
const LOCK_WAIT_MS = 3 * SECOND_MS;

/** Only one page can own the database file, so a second tab goes without a cache. */
export const openDatabase: typeof openOnPhone = (name) =>
  new Promise((resolve, reject) => {
    navigator.locks
      .request(name, { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        openDatabaseAsync(name).then(resolve, reject);
        const untilThePageCloses = new Promise(() => {});
        return untilThePageCloses;
      })
      .catch(() => resolve(null));
  });
