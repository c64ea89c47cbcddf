import { ValidationError } from 'yup';
import { explainDatabaseFailure } from './database/explainFailure.js';
import { createPostgresStore } from './database/postgresStore.js';
import { createServer } from './http/createServer.js';
import { finishRepliesOnClose } from './http/finishRepliesOnClose.js';
import { readSettings } from './settings.js';

const exitWith = (reason) => {
  console.error(reason);
  process.exit(1);
};

const explainListenFailure = ({ code }, { host, port }) =>
  code === 'EADDRINUSE'
    ? `Port ${port} is in use. Stop what is using it, or set PORT to another.`
    : `Cannot listen on ${host}, port ${port} (${code}). Set HOST to an address of this computer, and PORT to one this user may open.`;

const start = async () => {
  const { databaseUrl, rateLimit, https, ...address } = readSettings(process.env);
  const store = createPostgresStore(databaseUrl);
  const server = await createServer({ store, rateLimit, https, logger: true });
  finishRepliesOnClose(server);

  // npm passes on a Ctrl-C that the server also gets itself, so a second signal means nothing more.
  const stopSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await server.listen(address).catch((error) => exitWith(explainListenFailure(error, address)));

  await stopSignal;
  server.log.info('Stopping.');
  await server.close();
  await store.close();
};

await start().catch((error) =>
  exitWith(
    ValidationError.isError(error) ? error.message : (explainDatabaseFailure(error) ?? error),
  ),
);
