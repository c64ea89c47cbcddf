import { byKind } from '@firstfans/contract';

const none = byKind(() => []);

/** The ways the fake server can answer in place of the catalog. Each takes Fastify's reply. */
export const FEED_FAULTS = {
  'error 500': (reply) => reply.code(500).send({ message: 'The feed is broken on purpose.' }),
  timeout: (reply) => reply.hijack(),
  empty: (reply) =>
    reply.send({
      catalogId: 'empty',
      asOf: '2000-01-01T00:00:00.000Z',
      full: true,
      ...none,
      cities: [],
      removed: none,
    }),
  'login page': (reply) => reply.type('text/html').send('<h1>Sign in to the stadium Wi-Fi</h1>'),
  'cut off': (reply) => reply.type('application/json').send('{"full":true,"teams":[{"id":"nba-chi'),
};
