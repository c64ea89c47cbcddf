// Requests here are injected: the addresses are labels, and no connection is made to or from them.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOW, serveCatalog, smallCatalog } from '../support/running.js';

const statusesFor = async (server, remoteAddress, forwardedFors) => {
  const statuses = [];
  for (const forwardedFor of forwardedFors) {
    const headers = { 'x-forwarded-for': forwardedFor };
    statuses.push((await server.inject({ url: '/catalog', remoteAddress, headers })).statusCode);
  }
  return statuses;
};

test('directly exposed, a made-up X-Forwarded-For does not dodge the rate limit', async (t) => {
  const { server } = await serveCatalog(t, smallCatalog(), { rateLimit: 2 });
  const madeUp = ['198.51.100.1', '198.51.100.2', '10.0.0.3'];
  assert.deepEqual(await statusesFor(server, '203.0.113.7', madeUp), [200, 200, 429]);

  const from = (url) => server.inject({ url, remoteAddress: '203.0.113.7' });
  const refused = await from('/search?q=bulls');
  assert.equal(refused.statusCode, 429);
  assert.ok(refused.headers['retry-after'] > 0);
  assert.equal((await from('/health')).statusCode, 200);
});

test('behind a proxy each caller has a limit of their own, and cannot dodge it', async (t) => {
  const { server } = await serveCatalog(t, smallCatalog(), { rateLimit: 1 });
  const proxies = ['127.0.0.1', '::1', '10.1.2.3', '::ffff:172.17.0.1', 'fd00::1'];
  for (const [n, proxy] of proxies.entries()) {
    const [fan, other] = [`203.0.113.${n}`, `198.51.100.${n}`];
    const chains = [fan, other, `192.0.2.9, ${fan}`, `${other}, 192.168.0.2`];
    assert.deepEqual(await statusesFor(server, proxy, chains), [200, 200, 429, 429], proxy);
  }
});

test('by default a stadium fits behind one address', async (t) => {
  const { server } = await serveCatalog(t, smallCatalog());
  assert.equal((await server.inject('/catalog')).headers['x-ratelimit-limit'], '30000');
});

test('any origin may read replies and refusals, and nothing can be written', async (t) => {
  const { server } = await serveCatalog(t, smallCatalog());
  for (const url of ['/catalog', '/search?q=bulls', '/search?q=b']) {
    const { headers } = await server.inject({ url, headers: { origin: 'https://example.com' } });
    assert.equal(headers['access-control-allow-origin'], '*');
    assert.equal(headers['cross-origin-resource-policy'], 'cross-origin');
    assert.equal(headers['x-content-type-options'], 'nosniff');
  }
  for (const method of ['POST', 'PUT', 'DELETE']) {
    assert.equal((await server.inject({ method, url: '/catalog' })).statusCode, 404);
  }
});

test('logs hold no addresses or search text, whatever becomes of a request', async (t) => {
  let log = '';
  let clock = () => NOW;
  const logger = { stream: { write: (line) => (log += line) } };
  const options = { logger, rateLimit: 3, now: () => clock() };
  const { server } = await serveCatalog(t, smallCatalog(), options);
  const statusOf = async (url) =>
    (await server.inject({ url, remoteAddress: '203.0.113.7' })).statusCode;

  assert.equal(await statusOf('/search?q=secret'), 200);
  assert.equal(await statusOf(`/search?q=${'secret'.repeat(20)}`), 400);
  assert.equal(await statusOf('/serch?q=secret'), 404);
  assert.equal(await statusOf('/%ff?q=secret'), 400);
  clock = () => assert.fail('The clock broke.');
  assert.equal(await statusOf('/search?q=secret'), 500);
  assert.equal(await statusOf('/search?q=secret'), 429);

  assert.match(log, /The clock broke/);
  assert.doesNotMatch(log, /secret|203\.0\.113/);
});
