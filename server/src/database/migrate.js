import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { openPool } from './pool.js';

const MIGRATIONS = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Brings the database's tables up to date. Safe to run again. */
export const migrate = async (databaseUrl) => {
  const pool = openPool(databaseUrl);
  const dbClient = await pool.connect();
  try {
    await runner({
      dbClient,
      dir: MIGRATIONS,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      log: () => {},
    });
  } finally {
    dbClient.release();
    await pool.end();
  }
};
