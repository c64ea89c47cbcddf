import { setTimeout as delay } from 'node:timers/promises';
import { SECOND, toIso } from '@firstfans/contract';
import { explainDatabaseFailure } from '../database/explainFailure.js';
import { createEdition } from './edition.js';
import { loadSnapshot, refreshSnapshot } from './snapshot.js';

// The last edition answers while the next is built, but a publish must show within 2 s. After this
// long the next takes over, and a request for a part that is not ready waits for it.
const LONGEST_PREPARATION = 1.5 * SECOND;

/** Loads the store's catalog and keeps it current. While the store fails, the last one stays. */
export const openLiveCatalog = async ({ store, now, log }) => {
  let edition = createEdition(await loadSnapshot(store), now());
  let isStoreReadable = true;
  let isClosed = false;
  let retryTimer;
  let lastReload = Promise.resolve();
  let waitingReload;

  const catchUp = async () => {
    waitingReload = undefined;
    clearTimeout(retryTimer);
    const overdue = delay(LONGEST_PREPARATION, undefined, { ref: false });
    const snapshot = await refreshSnapshot(store, edition.snapshot);
    if (snapshot !== edition.snapshot) {
      const next = createEdition(snapshot, now());
      await Promise.race([next.prepare(), overdue]);
      edition = next;
      log.info({ asOf: toIso(snapshot.asOf) }, 'Serving a new publish.');
      await next.prepare();
    }
    if (!isStoreReadable) log.info('The database is back.');
    isStoreReadable = true;
  };

  const retryLater = (error) => {
    if (isClosed) return;
    if (isStoreReadable) {
      log.warn(`Serving the last catalog. ${explainDatabaseFailure(error) ?? error.stack}`);
    }
    isStoreReadable = false;
    retryTimer = setTimeout(reload, SECOND);
  };

  // A reload under way may have read too early for this caller, so one more follows it. Callers
  // share that one until it starts.
  const reload = () => {
    if (!waitingReload) {
      waitingReload = lastReload.then(catchUp);
      lastReload = waitingReload.catch(retryLater);
    }
    return waitingReload;
  };

  await edition.prepare();
  const stopWatching = store.watch(() => void reload());
  // Covers a publish made while the first edition was being built.
  reload();

  return {
    reload,
    currentEdition: () => {
      const instant = now();
      if (!edition.holdsAt(instant)) edition = createEdition(edition.snapshot, instant);
      return edition;
    },
    status: () => ({ isStoreReadable, asOf: edition.snapshot.asOf }),
    close: () => {
      isClosed = true;
      stopWatching();
      clearTimeout(retryTimer);
    },
  };
};
