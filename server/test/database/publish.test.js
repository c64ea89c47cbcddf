import assert from 'node:assert/strict';
import { test } from 'node:test';
import { byKind, DAY } from '@firstfans/contract';
import { aPromotion, aSponsoredCard, aTeam, aVenue } from '../../../test/support/records.js';
import { openPool } from '../../src/database/pool.js';
import { publish } from '../../src/database/publish.js';
import { readStoredCatalog } from '../../src/database/storedCatalog.js';
import { openDatabaseProxy } from '../support/databaseProxy.js';
import { everyFieldCatalog } from '../support/everyField.js';
import { idsOf, NOW, openDatabase, openStore, smallCatalog } from '../support/running.js';

const manyPromotions = Array.from({ length: 4500 }, (_, n) => aPromotion({ id: `promo-${n}` }));
const aCard = { upserts: { sponsoredCards: [aSponsoredCard()] } };

test('stamps follow the clock, and still increase when it stands or steps back', async (t) => {
  const { url, write } = await openDatabase(t);
  const store = openStore(t, url);
  const stamps = [];
  for (const clock of [NOW, NOW, NOW - DAY, NOW + DAY + 0.5]) {
    await write(aCard, { now: () => clock });
    stamps.push((await store.read()).asOf);
  }
  assert.deepEqual(stamps, [NOW, NOW + 1, NOW + 2, NOW + DAY]);
});

test('an empty plan, a removal of nothing and a dry run leave no trace', async (t) => {
  const { url, write } = await openDatabase(t, smallCatalog());
  const store = openStore(t, url);
  const before = await store.read();

  assert.deepEqual(await write({ note: 'nothing new' }), { note: 'nothing new' });
  await write({ upserts: { teams: [] }, removals: { games: ['unknown'] } });
  assert.equal(await write(aCard, { dryRun: true }), aCard);
  assert.deepEqual(await store.read(), before);
});

test('publishers take turns, each planning on what the last one wrote', async (t) => {
  const { pool } = await openDatabase(t, { venues: [aVenue({ aliases: [] })] });
  const addAlias = (stored, stamp) => {
    const aliases = [...stored.venues.get('united-center').aliases, `+${stamp - NOW}`];
    return { upserts: { venues: [aVenue({ aliases })] } };
  };
  await Promise.all([1, 2, 3, 4].map(() => publish(pool, addAlias, { now: () => NOW })));
  const { venues } = await readStoredCatalog(pool);
  assert.deepEqual(venues.get('united-center').aliases, ['+1', '+2', '+3', '+4']);
});

test('a record keeps its identities unless the plan gives new ones', async (t) => {
  const { pool, write } = await openDatabase(t, smallCatalog());
  const upserts = { promotions: [aPromotion()] };
  await write({ upserts, identities: { promotions: new Map([['bobblehead', ['b', 'a']]]) } });
  await write({ upserts });
  assert.deepEqual((await readStoredCatalog(pool)).identities, {
    games: new Map([['bulls-jan-14', []]]),
    promotions: new Map([['bobblehead', ['b', 'a']]]),
  });
});

test('the schema refuses unsound records and orphans, and the whole publish with them', async (t) => {
  const { url, write } = await openDatabase(t, smallCatalog());
  const store = openStore(t, url);
  const before = await store.read();
  const withPromotion = (fields) => ({
    upserts: { teams: [aTeam({ id: 'new' })], promotions: [aPromotion(fields)] },
  });

  await assert.rejects(write(withPromotion({ teamId: 'unknown' })), /foreign key/);
  await assert.rejects(write(withPromotion({ gameId: 'unknown' })), /foreign key/);
  await assert.rejects(write(withPromotion({ category: 'raffle' })), /check constraint/);
  await assert.rejects(write(withPromotion({ sourceUrl: 'http://example.com' })), /https_url/);
  await assert.rejects(write(withPromotion({ title: undefined })), /not-null/);
  await assert.rejects(write({ removals: { teams: ['bulls'] } }), /foreign key/);
  await assert.rejects(
    write({ upserts: { venues: [aVenue({ parking: { text: 'Free' } })] } }),
    /parking_has_source/,
  );
  assert.deepEqual(await store.read(), before);
});

test('records can be removed together with what they refer to', async (t) => {
  const catalog = everyFieldCatalog();
  const { url, write } = await openDatabase(t, catalog);
  await write({ removals: byKind((kind) => idsOf(catalog[kind])) });
  assert.deepEqual(
    (await openStore(t, url).read(NOW)).changes,
    byKind((kind) => catalog[kind].map(({ id }) => ({ id, stamp: NOW + 1 }))),
  );
});

test('a long publish reports progress, and shows nothing until it is whole', async (t) => {
  const { url, write } = await openDatabase(t, smallCatalog({ promotions: [] }));
  const store = openStore(t, url);
  const visible = async () => (await store.read()).changes.promotions.length;
  const steps = [];
  await write(
    { upserts: { promotions: manyPromotions } },
    { onProgress: async (written, total) => steps.push([written, total, await visible()]) },
  );
  assert.deepEqual(steps, [
    [2000, 4500, 0],
    [4000, 4500, 0],
    [4500, 4500, 0],
  ]);
  assert.equal(await visible(), 4500);
});

test('a publisher cut off half-way changes nothing and blocks nobody', async (t) => {
  const { url, pool, write } = await openDatabase(t, smallCatalog({ promotions: [] }));
  const proxy = await openDatabaseProxy(t, url);
  const doomed = openPool(proxy.url);
  t.after(() => doomed.end());

  const plan = () => ({ upserts: { promotions: manyPromotions } });
  await assert.rejects(publish(doomed, plan, { onProgress: proxy.dropConnections }));
  await write(aCard);
  const stored = await readStoredCatalog(pool);
  assert.deepEqual([stored.promotions.size, stored.sponsoredCards.size], [0, 1]);
});
