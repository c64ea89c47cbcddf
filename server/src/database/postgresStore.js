import { SECOND } from '@firstfans/contract';
import { openPool } from './pool.js';
import { readChanges } from './readChanges.js';
import { inSnapshot } from './transaction.js';

const POLL_INTERVAL = SECOND / 4;

const readLatest = async (database) => {
  const { rows } = await database.query({
    text: 'SELECT id, as_of FROM catalog',
    query_timeout: 3 * SECOND,
  });
  return { catalogId: rows[0].id, asOf: Number(rows[0].as_of) };
};

// Polling one row, unlike LISTEN, works on a replica and through a connection pooler, misses
// nothing while reconnecting, and notices a database that has gone silent.
const watchLatest = (pool, onChange) => {
  let isStopped = false;
  let lastSeen;
  let timer;
  const poll = async () => {
    const seen = await readLatest(pool).then(JSON.stringify, () => undefined);
    if (isStopped) return;
    timer = setTimeout(poll, POLL_INTERVAL);
    if (seen === undefined || seen !== lastSeen) onChange();
    lastSeen = seen;
  };
  poll();
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
};

/** The catalog store that a server reads. It holds one connection and needs only SELECT. */
export const createPostgresStore = (databaseUrl) => {
  const pool = openPool(databaseUrl, { max: 1, query_timeout: 30 * SECOND });
  return {
    read: (since) =>
      inSnapshot(pool, async (client) => ({
        ...(await readLatest(client)),
        changes: await readChanges(client, since),
      })),
    watch: (onChange) => watchLatest(pool, onChange),
    close: () => pool.end(),
  };
};
