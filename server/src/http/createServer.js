import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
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

// The data is public and is never a page. Headers that only guard pages would double the size of
// the commonest reply, "nothing new".
const SECURITY_HEADERS = {
  contentSecurityPolicy: false,
  crossOriginOpenerPolicy: false,
  crossOriginResourcePolicy: { policy: 'cross-origin' },
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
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
  await server.register(helmet, SECURITY_HEADERS);
  await server.register(cors);
  await server.register(rateLimiter, { max: rateLimit, timeWindow: MINUTE });
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleNotFound);

  const catalog = await openLiveCatalog({ store, now, log: server.log });
  server.decorate('reloadCatalog', catalog.reload);
  server.addHook('onClose', async () => catalog.close());
  addRoutes(server, catalog);
  return server;
};
