import cors from '@fastify/cors';
import rateLimiter from '@fastify/rate-limit';
import { MINUTE, SECOND } from '@firstfans/contract';
import Fastify, { LogController } from 'fastify';
import { openLiveCatalog } from '../catalog/liveCatalog.js';
import { handleError, handleNotFound } from './errors.js';
import { addRoutes } from './routes.js';

// Requests a minute from one address. A stadium's Wi-Fi puts a whole crowd behind one.
const DEFAULT_RATE_LIMIT = 30_000;

// X-Forwarded-For is believed only as far as it was written by hosts on these networks.
const PROXY_NETWORKS = ['loopback', 'linklocal', 'uniquelocal'];

// What applies to public JSON. @fastify/helmet would work its headers out again for every request,
// which costs about a fifth of the server's throughput.
const SECURITY_HEADERS = {
  'cross-origin-resource-policy': 'cross-origin',
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

/**
 * The catalog API over a store, loaded but not yet listening. `logger` and `https` are Fastify's
 * options. Closing the server leaves the store open.
 */
export const createServer = async ({
  store,
  now = Date.now,
  rateLimit = DEFAULT_RATE_LIMIT,
  logger,
  https,
}) => {
  const server = Fastify({
    logger,
    https,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: PROXY_NETWORKS,
    requestTimeout: 30 * SECOND,
    connectionTimeout: 2 * MINUTE,
  });
  server.addHook('onRequest', (request, reply, done) => {
    reply.headers(SECURITY_HEADERS);
    done();
  });
  await server.register(cors);
  await server.register(rateLimiter, {
    max: rateLimit,
    timeWindow: MINUTE,
    // A shared cache would pass one caller's count on to others.
    addHeadersOnExceeding: { 'x-ratelimit-remaining': false, 'x-ratelimit-reset': false },
  });
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleNotFound);

  const catalog = await openLiveCatalog({ store, now, log: server.log });
  server.decorate('reloadCatalog', catalog.reload);
  server.addHook('onClose', async () => catalog.close());
  addRoutes(server, catalog);
  return server;
};
