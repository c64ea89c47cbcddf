import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { byKind, DAY, toIso } from '@firstfans/contract';
import { runSql } from '../../../test/support/database.js';
import { aPromotion } from '../../../test/support/records.js';
import { everyFieldCatalog } from '../support/everyField.js';
import { idsOf, NOW, openServer, serveCatalog, smallCatalog } from '../support/running.js';

const NONE = byKind(() => []);
const since = (instant) => `/catalog?since=${toIso(instant)}`;

test('with no "since", or one later than the last publish, the reply is full', async (t) => {
  const { get } = await serveCatalog(t, everyFieldCatalog());
  for (const path of ['/catalog', '/catalog?since=', since(NOW + 1)]) {
    const { catalogId, ...reply } = await get(path);
    assert.match(catalogId, /^[0-9a-f-]{36}$/);
    assert.deepEqual(reply, {
      asOf: toIso(NOW),
      full: true,
      ...everyFieldCatalog(),
      removed: NONE,
    });
  }
});

test('a phone that first saw an empty catalog gets the first publish as a delta', async (t) => {
  const { get, write } = await serveCatalog(t);
  const { catalogId, asOf, ...empty } = await get('/catalog');
  assert.deepEqual(empty, { full: true, ...NONE, removed: NONE });
  assert.equal((await get(`/catalog?since=${asOf}`)).full, false);
  await write({ upserts: smallCatalog() });
  assert.deepEqual((await get(`/catalog?since=${asOf}`)).promotions, [aPromotion()]);
});

test('a delta holds what changed and what was removed, and nothing else', async (t) => {
  const { get, write } = await serveCatalog(t, everyFieldCatalog());
  const moved = aPromotion({ date: '2020-01-01' });
  await write({ upserts: { promotions: [moved] } });
  await write({ removals: { sponsoredCards: ['seat-cushions'] } });

  const { catalogId, asOf } = await get('/catalog');
  const nothing = { catalogId, asOf, full: false, ...NONE, removed: NONE };
  const removed = { ...NONE, sponsoredCards: ['seat-cushions'] };
  assert.deepEqual(await get(since(NOW)), { ...nothing, promotions: [moved], removed });
  assert.deepEqual(await get(since(NOW + 1)), { ...nothing, removed });
  assert.deepEqual(await get(since(NOW + 2)), nothing);
});

test('an id that is published again is no longer "removed"', async (t) => {
  const { url, get, write } = await serveCatalog(t, smallCatalog());
  await write({ removals: { promotions: ['bobblehead'] } });
  await write({ upserts: { promotions: [aPromotion()] } });
  const restarted = await openServer(t, url);
  for (const delta of [await get(since(NOW)), await restarted.get(since(NOW))]) {
    assert.deepEqual([idsOf(delta.promotions), delta.removed], [['bobblehead'], NONE]);
  }
});

test('"since" may be any ISO instant, and anything else gets a clear 400', async (t) => {
  const { server, get } = await serveCatalog(t, smallCatalog());
  assert.equal((await get('/catalog?since=2027-01-10T11:59:59.999999-06:00')).teams.length, 1);
  assert.equal((await get('/catalog?since=2027-01-10T19:00:00%2B01:00')).teams.length, 0);

  const twice = `${toIso(NOW)}&since=${toIso(NOW)}`;
  const noZone = '2027-01-10T18:00:00';
  for (const bad of ['today', '0', '2027-01-10', noZone, '2027-02-30T00:00:00Z', '%ff', twice]) {
    const reply = await server.inject(`/catalog?since=${bad}`);
    assert.equal(reply.statusCode, 400, bad);
    assert.match(reply.json().message, /^"since" must be an instant such as/);
  }
});

test('replies are gzipped for those who accept it', async (t) => {
  const promotions = Array.from({ length: 4100 }, (_, n) => aPromotion({ id: `promo-${n}` }));
  const { server } = await serveCatalog(t, smallCatalog({ promotions }));
  const fetchAs = (encoding) =>
    server.inject({ url: '/catalog', headers: { 'accept-encoding': encoding } });

  const [gzipped, plain] = [await fetchAs('br, gzip'), await fetchAs('gzip;q=0')];
  assert.equal(gzipped.headers['content-encoding'], 'gzip');
  assert.equal(gzipped.headers.vary, 'Accept-Encoding');
  assert.equal(plain.headers['content-encoding'], undefined);
  assert.equal(gunzipSync(gzipped.rawPayload).toString(), plain.body);
  assert.equal(plain.json().promotions.length, 4100);
});

test('an ETag holds on every server until the reply changes', async (t) => {
  let now = NOW;
  const { url, server, write } = await serveCatalog(t, everyFieldCatalog(), { now: () => now });
  const etagNow = async () => (await server.inject('/catalog')).headers.etag;
  const statusFor = async (etag, at = server) =>
    (await at.inject({ url: '/catalog', headers: { 'if-none-match': etag } })).statusCode;

  const first = await etagNow();
  assert.equal(await statusFor(`"other", ${first}`), 304);
  await write({ upserts: { promotions: [aPromotion({ title: 'New title' })] } });
  assert.equal(await statusFor(first), 200);

  const second = await etagNow();
  assert.equal(await statusFor(second, (await openServer(t, url)).server), 304);
  now += DAY;
  assert.equal(await statusFor(second), 304);
  now += 30 * DAY;
  assert.equal(await statusFor(second), 200);
});

test('a database restored or replaced under a running server is read afresh', async (t) => {
  const { url, server, get, write } = await serveCatalog(t, smallCatalog());
  await write({ upserts: { promotions: [aPromotion({ id: 'lost' })] } });

  await runSql(url, `DELETE FROM promotions WHERE id = 'lost'; UPDATE catalog SET as_of = ${NOW}`);
  await server.reloadCatalog();
  const restored = await get(since(NOW + 1));
  assert.deepEqual([restored.full, idsOf(restored.promotions)], [true, ['bobblehead']]);

  await runSql(url, 'DELETE FROM promotions; UPDATE catalog SET id = gen_random_uuid()');
  await server.reloadCatalog();
  const replaced = await get('/catalog');
  assert.notEqual(replaced.catalogId, restored.catalogId);
  assert.deepEqual(replaced.promotions, []);
});
