// Says in one line what is missing, before hundreds of tests fail for want of it.
import { databaseUrl } from '@firstfans/dev/databaseUrl.js';
import { explainDatabaseFailure } from '@firstfans/server/src/database/explainFailure.js';
import { chromiumOptions } from './support/chromium.js';
import { runSql } from './support/database.js';

chromiumOptions();
await runSql(databaseUrl, 'SELECT 1').catch((error) => {
  console.error(explainDatabaseFailure(error) ?? error);
  process.exit(1);
});
