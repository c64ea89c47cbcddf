import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import { explainDatabaseFailure } from '@firstfans/server/src/database/explainFailure.js';
import { createPostgresStore } from '@firstfans/server/src/database/postgresStore.js';
import { databaseUrl } from '../databaseUrl.js';
import { startFakeServer } from '../server/fakeServer.js';
import { spawnExpo } from './expo.js';
import { readOptions } from './options.js';

const exitWith = (reason) => {
  console.error(reason);
  process.exit(1);
};

const requireFreePort = async (port, flag) => {
  const probe = createServer().listen(port, '127.0.0.1');
  await once(probe, 'listening').catch(() =>
    exitWith(`Port ${port} is in use. Stop what is using it, or pass ${flag} with another.`),
  );
  await once(probe.close(), 'close');
};

const answers = (url) =>
  fetch(url).then(
    ({ ok }) => ok,
    () => false,
  );

const { database, port, apiPort, now } = readOptions();
const clockOffset = now === undefined ? 0 : now - Date.now();

await requireFreePort(apiPort, '--api-port');
const server = await startFakeServer({
  port: apiPort,
  clockOffset,
  databaseStore: database && createPostgresStore(databaseUrl),
}).catch((error) => exitWith(explainDatabaseFailure(error) ?? error));

await requireFreePort(port, '--port');
const settings = {
  catalogUrl: server.url,
  clockOffset,
  runId: randomUUID(),
  banner: database ? 'Your database' : 'Sample data',
};
const expo = spawnExpo(['start', '--localhost', '--port', String(port)], {
  EXPO_PUBLIC_PREVIEW_SETTINGS: JSON.stringify(settings),
});

// The server lives in this process, which ends when Expo does.
expo.on('exit', (code) => process.exit(code ?? 0));
for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) process.on(event, () => expo.kill());

const previewUrl = `http://127.0.0.1:${port}`;
while (!(await answers(previewUrl))) await delay(200);
console.log(`
  FirstFans preview  ${previewUrl}
  Catalog server     ${server.url}  (${settings.banner.toLowerCase()})

  Ctrl-C stops both.
`);
