import { setImmediate } from 'node:timers/promises';
import { createCatalogCache } from '../../src/api/catalogCache';
import { NOW, SMALL_CATALOG } from '../support/smallCatalog';
import { createTestFeed } from '../support/testFeed';
import { createTestStorage } from '../support/testStorage';

/** Lets the clearing of old pieces, which follows a refresh, finish. */
export const swept = () => setImmediate();

/** A disk, a server and two clocks, any of which a test may replace. `launch()` opens the cache. */
export const createCacheRig = (catalog = SMALL_CATALOG) => {
  const rig = {
    now: NOW,
    clockError: 0,
    disk: new Map(),
    gate: () => {},
    launch: (disk = rig.disk) =>
      createCatalogCache({
        catalogClient: { fetchCatalog: (since) => rig.feed.fetchCatalog(since) },
        cacheStorage: createTestStorage(disk, (call) => rig.gate(call)),
        clock: { now: () => rig.now + rig.clockError },
      }),
    launchAndRefresh: async (disk) => {
      const cache = rig.launch(disk);
      await cache.refresh().then(swept);
      return cache;
    },
    /** Whether each request so far was for everything or for changes. */
    requests: () => rig.feed.requests.map((since) => (since ? 'delta' : 'full')),
  };
  rig.feed = createTestFeed(() => rig.now, catalog);
  return rig;
};

export const titleOf = (id) => (catalog) => catalog.promo(id)?.title;
