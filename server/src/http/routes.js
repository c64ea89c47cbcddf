import { negotiate } from '@fastify/accept-negotiator';
import { isInstant, searchQuerySchema, toIso } from '@firstfans/contract';
import { ValidationError } from 'yup';

// A phone always asks again. A shared cache may answer a crowd from one reply for a second.
const CACHE_CONTROL = 'max-age=0, s-maxage=1';

const FRACTION_AND_ZONE = /(\.\d+)?(Z|[+-]([01]\d|2[0-3]):[0-5]\d)$/;

const parseSince = (since) => {
  if (since === undefined || since === '') return undefined;
  if (typeof since === 'string' && isInstant(since.replace(FRACTION_AND_ZONE, '.0Z'))) {
    return Date.parse(since);
  }
  throw new ValidationError(
    '"since" must be an instant such as 2026-04-11T23:05:00.000Z. Send the "asOf" of your last reply, or leave it out.',
  );
};

// A repeated parameter arrives as a list.
const parseSearch = (q) => searchQuerySchema.validateSync(Array.isArray(q) ? undefined : q);

const namesEtag = (ifNoneMatch, etag) => ifNoneMatch?.includes(etag.slice('W/'.length));

export const addRoutes = (server, catalog) => {
  server.get('/catalog', async ({ query, headers }, reply) => {
    const since = parseSince(query.since);
    const { plain, gzipped, etag } = await catalog.currentEdition().replySince(since);
    reply.headers({ etag, 'cache-control': CACHE_CONTROL, vary: 'Accept-Encoding' });
    if (namesEtag(headers['if-none-match'], etag)) return reply.code(304).send();
    reply.type('application/json; charset=utf-8');
    if (!negotiate(headers['accept-encoding'], ['gzip'])) return plain;
    reply.header('content-encoding', 'gzip');
    return gzipped;
  });

  server.get('/search', async ({ query }, reply) => {
    const results = await catalog.currentEdition().search(parseSearch(query.q));
    reply.header('cache-control', 'no-store');
    return results;
  });

  // 200 even without the database: the server still answers, so a balancer should keep it.
  server.get('/health', { config: { rateLimit: false } }, async (request, reply) => {
    const { isStoreReadable, asOf } = catalog.status();
    reply.header('cache-control', 'no-store');
    return {
      status: isStoreReadable ? 'ok' : 'degraded',
      database: isStoreReadable ? 'up' : 'down',
      asOf: toIso(asOf),
    };
  });
};
