import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { HOUR } from '@firstfans/contract';
import fc from 'fast-check';
import { runSql } from '../../../test/support/database.js';
import { aGame, aPromotion } from '../../../test/support/records.js';
import { readStoredCatalog } from '../../src/database/storedCatalog.js';
import { openDatabaseProxy } from '../support/databaseProxy.js';
import { byId, createDeltaClient } from '../support/deltaClient.js';
import { NOW, openDatabase, openServer, smallCatalog, waitUntil } from '../support/running.js';

const listenOn = async (t, url) => {
  const { server } = await openServer(t, url);
  const address = await server.listen({ host: '127.0.0.1', port: 0 });
  const get = async (path) => {
    const response = await fetch(address + path, { headers: { connection: 'close' } });
    assert.equal(response.status, 200);
    return response.json();
  };
  return { server, get };
};

const retitled = (title) => ({ upserts: { promotions: [aPromotion({ title })] } });
const servedTitle = async (get) => (await get('/catalog')).promotions[0].title;

const repeatDuring = async (work, step) => {
  let isDone = false;
  const repeat = async () => {
    for (let turn = 0; !isDone; turn += 1) await step(turn);
  };
  await Promise.all([work.finally(() => (isDone = true)), repeat()]);
};

test('with two publishers and two servers, deltas add up to a full fetch', async (t) => {
  const { url, pool, write } = await openDatabase(t, smallCatalog({ games: [], promotions: [] }));
  const servers = [await listenOn(t, url), await listenOn(t, url)];
  const steps = fc.record({
    id: fc.nat(25).map(String),
    removes: fc.nat(2).map((n) => n === 0),
    clockError: fc.integer({ min: -HOUR, max: HOUR }),
  });
  const runPublisher = async (seed) => {
    for (const { id, removes, clockError } of fc.sample(steps, { seed, numRuns: 60 })) {
      const version = `Version ${clockError}`;
      const upserts = {
        games: [aGame({ id, opponent: version })],
        promotions: [aPromotion({ id, gameId: id, title: version })],
      };
      const removals = { games: [id], promotions: [id] };
      await write(removes ? { removals } : { upserts }, { now: () => NOW + clockError });
    }
  };

  // A client that meets a server which is behind starts afresh, and that would hide a lost change.
  // So besides the one that roams, each server has a client of its own.
  const [roaming, ...loyal] = [0, 1, 2].map(createDeltaClient);
  await repeatDuring(Promise.all([runPublisher(1), runPublisher(2)]), async (turn) => {
    const { server, get } = servers[turn % 2];
    if (turn % 3 > 0) await server.reloadCatalog();
    for (const client of [roaming, loyal[turn % 2]]) {
      await client.sync(get);
      const { games, promotions } = client.records;
      assert.equal(games.size, promotions.size);
      for (const { id, title } of promotions.values()) assert.equal(games.get(id).opponent, title);
    }
  });

  const { identities, ...stored } = await readStoredCatalog(pool);
  assert.ok(stored.promotions.size > 5);
  for (const [index, { server, get }] of servers.entries()) {
    await server.reloadCatalog();
    assert.deepEqual(byId(await get('/catalog')), stored);
    for (const client of [roaming, loyal[index]]) {
      await client.sync(get);
      assert.deepEqual(client.records, stored);
    }
  }
});

test('a publish reaches every running server by itself', async (t) => {
  const { url, write } = await openDatabase(t, smallCatalog());
  const servers = [await openServer(t, url), await openServer(t, url)];
  for (const title of ['Umbrella Day', 'Scarf Night']) {
    await write(retitled(title));
    for (const { get } of servers) {
      await waitUntil(async () => (await servedTitle(get)) === title);
      assert.equal((await get(`/search?q=${title}`)).promotions.length, 1);
    }
  }
});

test('dropped database connections cost no request and no publish', async (t) => {
  const { url, write } = await openDatabase(t, smallCatalog());
  const proxy = await openDatabaseProxy(t, url);
  const named = Object.assign(new URL(proxy.url), { search: 'application_name=dropped' });
  const { get } = await listenOn(t, named.href);
  const terminateBackends = () =>
    runSql(
      url,
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = 'dropped'`,
    );
  const publishThroughDrops = async () => {
    for (let round = 1; round <= 12; round += 1) {
      await write(retitled(`Round ${round}`));
      await setTimeout(round * 10);
      await (round % 2 ? proxy.dropConnections() : terminateBackends());
    }
    await waitUntil(async () => (await servedTitle(get)) === 'Round 12');
  };

  await repeatDuring(publishThroughDrops(), async () => {
    assert.equal((await get('/catalog')).promotions.length, 1);
    assert.equal((await get('/search?q=bulls')).teams.length, 1);
  });
});

for (const [outage, begin] of [
  ['down', 'goDown'],
  ['silent', 'goSilent'],
]) {
  test(`with PostgreSQL ${outage} it serves its last catalog, says so, and catches up`, async (t) => {
    const { url, write } = await openDatabase(t, smallCatalog());
    const proxy = await openDatabaseProxy(t, url);
    const { server, get } = await listenOn(t, proxy.url);
    await server.reloadCatalog();
    const before = await get('/catalog');
    const { asOf } = before;
    assert.deepEqual(await get('/health'), { status: 'ok', database: 'up', asOf });

    proxy[begin]();
    await write(retitled('Published in the outage'));
    await waitUntil(async () => (await get('/health')).status !== 'ok');
    assert.deepEqual(await get('/health'), { status: 'degraded', database: 'down', asOf });
    assert.deepEqual(await get('/catalog'), before);
    assert.equal((await get('/search?q=bobble')).promotions.length, 1);

    proxy.comeBack();
    await waitUntil(async () => (await get('/health')).status === 'ok');
    assert.equal(await servedTitle(get), 'Published in the outage');
  });
}

test('a reload that fails is tried again with no further publish', async (t) => {
  const { url } = await openDatabase(t, smallCatalog());
  const { server, get } = await openServer(t, url);
  await runSql(url, 'ALTER TABLE removals RENAME TO hidden');
  await assert.rejects(server.reloadCatalog(), /removals/);
  assert.equal((await get('/health')).status, 'degraded');
  await runSql(url, 'ALTER TABLE hidden RENAME TO removals');
  await waitUntil(async () => (await get('/health')).status === 'ok');
});
