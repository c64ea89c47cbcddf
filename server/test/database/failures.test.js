import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestDatabase } from '../../../test/support/database.js';
import { explainDatabaseFailure } from '../../src/database/explainFailure.js';
import { migrate } from '../../src/database/migrate.js';
import { openPool } from '../../src/database/pool.js';
import { publish } from '../../src/database/publish.js';
import { openDatabaseProxy } from '../support/databaseProxy.js';
import { readOnlyUrl } from '../support/readOnlyRole.js';
import { smallCatalog } from '../support/running.js';

const publishTo = async (url) => {
  const pool = openPool(url);
  await publish(pool, () => ({ upserts: smallCatalog() })).finally(() => pool.end());
};

const explained = (attempt) => attempt.then(() => 'It worked.', explainDatabaseFailure);

test('each way of getting the database wrong is explained', async (t) => {
  const { url, drop } = await createTestDatabase({ migrated: false });
  t.after(drop);
  const changed = (parts) => Object.assign(new URL(url), parts).href;
  const proxy = await openDatabaseProxy(t, url);
  proxy.goDown();
  const reader = await readOnlyUrl(t, url);

  for (const attempt of [publishTo, migrate]) {
    assert.match(await explained(attempt(proxy.url)), /^Cannot reach PostgreSQL/);
    assert.match(await explained(attempt(`${url}_absent`)), /does not exist/);
    assert.match(await explained(attempt(changed({ username: 'absent' }))), /refused the login/);
    assert.match(
      await explained(attempt('postgres://a:b@127.0.0.1:port/c')),
      /not a valid address/,
    );
  }
  assert.match(await explained(publishTo(url)), /not initialised/);
  assert.match(await explained(migrate(reader)), /read-only/);
  await migrate(url);
  assert.match(await explained(publishTo(reader)), /read-only/);
});

test('an error that has nothing to do with the database is left alone', () => {
  const missingFile = Object.assign(new Error('ENOENT: no such file'), { code: 'ENOENT' });
  assert.equal(explainDatabaseFailure(missingFile), undefined);
  assert.equal(explainDatabaseFailure(new TypeError('x is not a function')), undefined);
});
