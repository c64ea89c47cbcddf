import { randomUUID } from 'node:crypto';
import { databaseUrl } from '@firstfans/dev/databaseUrl.js';
import { runSql } from '../../../test/support/database.js';

/** The address of the database at `url` for a role made as docs/server.md describes. */
export const readOnlyUrl = async (t, url) => {
  const username = `firstfans_test_${randomUUID().replaceAll('-', '')}`;
  const password = randomUUID();
  await runSql(
    url,
    `CREATE ROLE ${username} LOGIN PASSWORD '${password}';
     REVOKE CREATE ON SCHEMA public FROM PUBLIC;
     GRANT SELECT ON ALL TABLES IN SCHEMA public TO ${username};
     ALTER DEFAULT PRIVILEGES IN SCHEMA public GRANT SELECT ON TABLES TO ${username}`,
  );
  // Hooks run in order, so the database and its grants are gone by now.
  t.after(() => runSql(databaseUrl, `DROP ROLE ${username}`));
  return Object.assign(new URL(url), { username, password }).href;
};
