import { fileURLToPath } from 'node:url';
import serveFiles from '@fastify/static';
import { toIso } from '@firstfans/contract';
import { createServer } from '@firstfans/server/src/http/createServer.js';
import { sampleCatalog } from '../sample/sampleCatalog.js';
import { FEED_FAULTS } from './feedFaults.js';
import { createMemoryStore } from './memoryStore.js';

const IMAGES = fileURLToPath(new URL('../sample/images', import.meta.url));
const FEED_ROUTES = ['/catalog', '/search'];

/**
 * The real catalog server on loopback, with a clock that can be moved and a feed that can be
 * broken. It serves `databaseStore` if given, or else `catalog` (by default the sample) from memory.
 */
export const startFakeServer = async ({ port = 0, clockOffset = 0, catalog, databaseStore }) => {
  let offset = clockOffset;
  let fault;
  const now = () => Date.now() + offset;
  const memory = createMemoryStore(now);
  const server = await createServer({ store: databaseStore ?? memory, now });

  const publish = (records, removed) => {
    memory.publish(records, removed);
    return server.reloadCatalog();
  };

  const controls = {
    now,
    find: memory.find,
    publish,
    edit: (kind, id, fields) => publish({ [kind]: [{ ...memory.find(kind, id), ...fields }] }),
    moveClockTo: (instant) => {
      offset = instant - Date.now();
    },
    /** Takes a name from FEED_FAULTS, or nothing to mend the feed. */
    setFault: (name) => {
      fault = FEED_FAULTS[name];
    },
  };

  server.addHook('preHandler', (request, reply, next) =>
    fault && FEED_ROUTES.includes(request.routeOptions.url) ? void fault(reply) : next(),
  );
  await server.register(serveFiles, { root: IMAGES, prefix: '/dev/images/' });
  server.post('/dev/clock', async ({ body }) => controls.moveClockTo(body.now) ?? {});
  server.post('/dev/feed', async ({ body }) => controls.setFault(body.fault) ?? {});
  server.post('/dev/promotion', async ({ body: { id, ...fields } }, reply) => {
    if (!memory.find('promotions', id)) {
      return reply.code(404).send({ message: 'Only sample promos can be edited here.' });
    }
    await controls.edit('promotions', id, {
      ...fields,
      gameId: fields.gameId,
      updatedAt: toIso(now()),
    });
    return {};
  });

  const url = await server.listen({ port, host: '127.0.0.1' });
  if (!databaseStore) {
    await publish(catalog ?? sampleCatalog({ now: now(), imageBaseUrl: `${url}/dev/images` }));
  }

  const close = async () => {
    const closing = server.close();
    server.server.closeAllConnections();
    await closing;
  };
  return { ...controls, url, close };
};
