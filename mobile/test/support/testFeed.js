import { createMemoryStore } from '@firstfans/dev/server/memoryStore';
import { createEdition } from '@firstfans/server/src/catalog/edition';
import { loadSnapshot } from '@firstfans/server/src/catalog/snapshot';

/**
 * A catalog client that gets the real server's replies with no HTTP between. `requests` holds the
 * `since` of each, and `tamper(reply)` may be replaced to change or fail them.
 */
export const createTestFeed = (now, catalog) => {
  const store = createMemoryStore(now);
  store.publish(catalog);
  const feed = {
    requests: [],
    tamper: (reply) => reply,
    find: store.find,
    publish: store.publish,
    edit: (kind, id, fields) => store.publish({ [kind]: [{ ...store.find(kind, id), ...fields }] }),
    fetchCatalog: async (since) => {
      feed.requests.push(since);
      const edition = createEdition(await loadSnapshot(store), now());
      const { plain } = await edition.replySince(since && Date.parse(since));
      return feed.tamper(JSON.parse(plain));
    },
  };
  return feed;
};
