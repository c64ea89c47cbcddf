// Each formats/NAME.sql is a database as a release left it, and NAME.json is what it held. Add a
// pair with each new migration, and never edit an old one.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { createTestDatabase, runSql } from '../../../test/support/database.js';
import { aSponsoredCard } from '../../../test/support/records.js';
import { migrate } from '../../src/database/migrate.js';
import { openPool } from '../../src/database/pool.js';
import { publish } from '../../src/database/publish.js';
import { readStoredCatalog } from '../../src/database/storedCatalog.js';
import { openServer } from '../support/running.js';

const FORMATS = new URL('formats/', import.meta.url);
const read = (file) => readFileSync(new URL(file, FORMATS), 'utf8');

for (const dump of readdirSync(FORMATS).filter((file) => file.endsWith('.sql'))) {
  test(`${dump} migrates, opens whole and takes a new publish`, async (t) => {
    const expected = JSON.parse(read(dump.replace(/sql$/, 'json')));
    const { url, drop } = await createTestDatabase({ migrated: false });
    const pool = openPool(url);
    t.after(() => pool.end().then(drop));
    await runSql(url, read(dump));
    await migrate(url);

    const { server, get } = await openServer(t, url);
    assert.deepEqual(await get('/catalog?since=1970-01-01T00:00:00Z'), expected.everyChange);
    const { identities } = await readStoredCatalog(pool);
    for (const [kind, byId] of Object.entries(expected.identities)) {
      assert.deepEqual(Object.fromEntries(identities[kind]), byId);
    }

    const sponsoredCards = [aSponsoredCard({ id: 'new' })];
    await publish(pool, () => ({ upserts: { sponsoredCards } }));
    await server.reloadCatalog();
    const delta = await get(`/catalog?since=${expected.everyChange.asOf}`);
    assert.deepEqual(delta.sponsoredCards, sponsoredCards);
  });
}
