import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import net from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { createTestDatabase } from '../../../test/support/database.js';
import { aSponsoredCard } from '../../../test/support/records.js';
import { readSettings } from '../../src/settings.js';
import { openDatabaseProxy } from '../support/databaseProxy.js';
import { readOnlyUrl } from '../support/readOnlyRole.js';
import { openDatabase, smallCatalog, waitUntil } from '../support/running.js';
import { spawnServer } from '../support/serverProcess.js';

const start = async (t, settings) => {
  const { child, exited, listening } = spawnServer(settings);
  t.after(() => child.kill('SIGKILL'));
  return { child, exited, address: await listening() };
};

const assertRefused = async (settings, line) => {
  const { code, output } = await spawnServer(settings).exited;
  assert.equal(code, 1);
  assert.match(output, /^.+\n$/);
  assert.match(output, line);
  assert.doesNotMatch(output, /hunter2/);
};

test('settings have safe defaults, and a bad one is named', () => {
  const DATABASE_URL = 'postgres://127.0.0.1/catalog';
  const { host, port } = readSettings({ DATABASE_URL, HOST: '', PORT: ' ' });
  assert.deepEqual([host, port], ['127.0.0.1', 4000]);

  const notPem = import.meta.filename;
  for (const [settings, message] of [
    [{ DATABASE_URL: 'catalog' }, /^Set DATABASE_URL/],
    [{ PORT: 'http' }, /^Set PORT/],
    [{ PORT: '70000' }, /^Set PORT/],
    [{ RATE_LIMIT: '0' }, /^Set RATE_LIMIT/],
    [{ RATE_LIMIT: '1,000' }, /^Set RATE_LIMIT/],
    [{ TLS_KEY: notPem }, /^Set both TLS_CERT and TLS_KEY/],
    [{ TLS_CERT: notPem, TLS_KEY: 'absent.pem' }, /^Set TLS_KEY to the path/],
    [{ TLS_CERT: notPem, TLS_KEY: notPem }, /PEM certificate/],
  ]) {
    assert.throws(() => readSettings({ DATABASE_URL, ...settings }), { message });
  }
});

test('a missing, unreachable or uninitialised database gets one line saying what to do', async (t) => {
  const { url, drop } = await createTestDatabase({ migrated: false });
  t.after(drop);
  const proxy = await openDatabaseProxy(t, url);
  proxy.goDown();
  const unreachable = Object.assign(new URL(proxy.url), { password: 'hunter2' }).href;

  await assertRefused({}, /^Set DATABASE_URL/);
  await assertRefused({ DATABASE_URL: unreachable }, /^Cannot reach PostgreSQL/);
  await assertRefused({ DATABASE_URL: url }, /npm run catalog -- init/);
});

test('a busy port gets one line saying what to do', async (t) => {
  const { url } = await openDatabase(t);
  const occupant = net.createServer().listen(0, '127.0.0.1');
  t.after(() => occupant.close());
  await once(occupant, 'listening');
  await assertRefused({ DATABASE_URL: url, PORT: occupant.address().port }, /^Port \d+ is in use/);
});

test('it serves HTTPS on a role that can only read, and follows publishes', async (t) => {
  const { url, write } = await openDatabase(t, smallCatalog());
  const folder = mkdtempSync(join(tmpdir(), 'firstfans-tls-'));
  t.after(() => rmSync(folder, { recursive: true }));
  const selfSigned =
    'req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out cert.pem -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', selfSigned.split(' '), { cwd: folder, stdio: 'ignore' });
  const [TLS_CERT, TLS_KEY] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
  const DATABASE_URL = await readOnlyUrl(t, url);

  const { address } = await start(t, { DATABASE_URL, TLS_CERT, TLS_KEY, RATE_LIMIT: '9000' });
  assert.match(address, /^https:\/\/127\.0\.0\.1:/);
  const request = () => https.get(`${address}/catalog`, { ca: readFileSync(TLS_CERT) });
  const [response] = await once(request(), 'response');
  assert.equal(response.headers['x-ratelimit-limit'], '9000');
  assert.equal((await json(response)).teams.length, 1);

  await write({ upserts: { sponsoredCards: [aSponsoredCard()] } });
  await waitUntil(async () => {
    const [next] = await once(request(), 'response');
    return (await json(next)).sponsoredCards.length === 1;
  });
});

test('told to stop, it lets a slow download finish and exits cleanly', async (t) => {
  // About 20 MB, more than the sockets between the two processes can hold.
  const long = `https://example.com/${'x'.repeat(1950)}`;
  const sponsoredCards = Array.from({ length: 5000 }, (_, n) =>
    aSponsoredCard({ id: `card-${n}`, imageUrl: long, targetUrl: long }),
  );
  const { url } = await openDatabase(t, { sponsoredCards });
  const { child, exited, address } = await start(t, { DATABASE_URL: url });

  const [download] = await once(http.get(`${address}/catalog`), 'response');
  child.kill('SIGTERM');
  await waitUntil(async () => (await fetch(`${address}/health`)).status === 503);
  assert.equal((await json(download)).sponsoredCards.length, 5000);
  assert.equal((await exited).code, 0);
});
