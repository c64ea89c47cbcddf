import { randomUUID } from 'node:crypto';
import { databaseUrl } from '@firstfans/dev/databaseUrl.js';
import { migrate } from '@firstfans/server/src/database/migrate.js';
import { openPool } from '@firstfans/server/src/database/pool.js';

/** Runs SQL on a connection of its own, and resolves to the rows. */
export const runSql = async (url, sql, values) => {
  const pool = openPool(url);
  try {
    return (await pool.query(sql, values)).rows;
  } finally {
    await pool.end();
  }
};

/** A throwaway database on the PostgreSQL at DATABASE_URL. */
export const createTestDatabase = async ({ migrated = true } = {}) => {
  const name = `firstfans_test_${randomUUID().replaceAll('-', '')}`;
  await runSql(databaseUrl, `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  const url = Object.assign(new URL(databaseUrl), { pathname: name }).href;
  if (migrated) await migrate(url);
  return { url, drop: () => runSql(databaseUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`) };
};
