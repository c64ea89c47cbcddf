import { SECOND, toIso } from '@firstfans/contract';
import { explainDatabaseFailure } from '../database/explainFailure.js';
import { createEdition } from './edition.js';
import { loadSnapshot, refreshSnapshot } from './snapshot.js';

/** Loads the store's catalog and keeps it current. While the store fails, the last one stays. */
export const openLiveCatalog = async ({ store, now, log }) => {
  let edition;
  let isStoreReadable = true;
  let isClosed = false;
  let retryTimer;
  let lastReload = Promise.resolve();
  let waitingReload;

  const serve = async (snapshot) => {
    const next = createEdition(snapshot, now());
    await next.prepare();
    edition = next;
  };

  const catchUp = async () => {
    waitingReload = undefined;
    clearTimeout(retryTimer);
    const snapshot = await refreshSnapshot(store, edition.snapshot);
    if (snapshot !== edition.snapshot) {
      await serve(snapshot);
      log.info({ asOf: toIso(snapshot.asOf) }, 'Serving a new publish.');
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

  await serve(await loadSnapshot(store));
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
