import { setTimeout } from 'node:timers/promises';
import { createTestDatabase } from '../../../test/support/database.js';
import { aGame, aPromotion, aTeam, aVenue } from '../../../test/support/records.js';
import { openPool } from '../../src/database/pool.js';
import { createPostgresStore } from '../../src/database/postgresStore.js';
import { publish } from '../../src/database/publish.js';
import { createServer } from '../../src/http/createServer.js';

/** Noon in Chicago, four days before the record builders' game. */
export const NOW = Date.parse('2027-01-10T18:00:00Z');

export const smallCatalog = (lists) => ({
  venues: [aVenue()],
  teams: [aTeam()],
  games: [aGame()],
  promotions: [aPromotion()],
  sponsoredCards: [],
  ...lists,
});

export const idsOf = (records) => records.map(({ id }) => id);

export const waitUntil = async (condition) => {
  const deadline = performance.now() + 60_000;
  while (!(await condition())) {
    if (performance.now() > deadline) throw new Error(`Never came true: ${condition}`);
    await setTimeout(20);
  }
};

/** A database holding `catalog`, dropped when the test ends. */
export const openDatabase = async (t, catalog) => {
  const { url, drop } = await createTestDatabase();
  const pool = openPool(url);
  t.after(() => pool.end().then(drop));
  const write = (planned, options) => publish(pool, () => planned, { now: () => NOW, ...options });
  await write({ upserts: catalog });
  return { url, pool, write };
};

export const openStore = (t, url) => {
  const store = createPostgresStore(url);
  t.after(() => store.close());
  return store;
};

/** A server on the database at `url`, closed when the test ends. `get(path)` gives a reply's JSON. */
export const openServer = async (t, url, options) => {
  const server = await createServer({ store: openStore(t, url), now: () => NOW, ...options });
  t.after(() => server.close());
  return { server, get: async (path) => (await server.inject(path)).json() };
};

/** A database and its server. `write` resolves once the server shows the change. */
export const serveCatalog = async (t, catalog, options) => {
  const database = await openDatabase(t, catalog);
  const { server, get } = await openServer(t, database.url, options);
  const write = (...change) => database.write(...change).then(() => server.reloadCatalog());
  return { ...database, server, get, write };
};
