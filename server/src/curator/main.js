import { resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { isHttpsUrl } from '@firstfans/contract';
import { program } from 'commander';
import { explainDatabaseFailure } from '../database/explainFailure.js';
import { migrate } from '../database/migrate.js';
import { openPool } from '../database/pool.js';
import { publish } from '../database/publish.js';
import { readStoredCatalog } from '../database/storedCatalog.js';
import { importFiles } from './commands/importFiles.js';
import { loadDirectory } from './commands/loadDirectory.js';
import { writeCatalogJson } from './files/catalogJson.js';
import { planRemoval } from './planning/planRemoval.js';
import { Refusal } from './Refusal.js';
import { quote } from './reporting/wording.js';
import { SHEET_KINDS } from './sheets/sheetKinds.js';
import { writeSheet } from './sheets/writeSheet.js';
import { squash } from './values/words.js';

const KIND_NAMES = Object.keys(SHEET_KINDS).join(', ');

const readKind = (text) => {
  const plural = squash(text)
    .replace(/s?$/, 's')
    .replace(/^promos$/, 'promotions');
  const kind = Object.keys(SHEET_KINDS).find((name) => squash(name) === plural);
  if (!kind) throw new Refusal(`${quote(text)} is not a kind. Choose from ${KIND_NAMES}.`);
  return kind;
};

const readSource = (text) => {
  if (!isHttpsUrl(text)) throw new Refusal('--source must be an https:// address.');
  return text;
};

// npm runs scripts in the project's root, and leaves the folder they were typed in as INIT_CWD.
const locate = (name) => ({ name, path: resolve(process.env.INIT_CWD ?? '.', name) });

const withPool = async (work) => {
  const pool = openPool(process.env.DATABASE_URL);
  try {
    return await work(pool);
  } finally {
    await pool.end();
  }
};

program
  .name('npm run catalog --')
  .description('Publishes the FirstFans catalog to the PostgreSQL database at DATABASE_URL.')
  .hook('preAction', () => {
    if (process.env.DATABASE_URL) return;
    throw new Refusal('Set DATABASE_URL, as in postgres://USER:PASSWORD@HOST:5432/DATABASE.');
  });

program
  .command('init')
  .description('create the tables, or bring them up to date')
  .option('--directory', 'also add the bundled teams and venues')
  .action(async ({ directory }) => {
    await migrate(process.env.DATABASE_URL);
    console.log('The database is ready.');
    if (directory) console.log(await withPool(loadDirectory));
  });

program
  .command('import')
  .description('publish files, all or nothing')
  .argument('<file...>', 'CSV or .xlsx sheets, catalog JSON, or saved MLB schedule replies')
  .option('--source <url>', 'the announcement, for rows that name no source', readSource)
  .option('--dry-run', 'list every change, and publish nothing')
  .action(async (names, { source, dryRun }) => {
    const options = { source, dryRun, tell: console.error };
    const files = [...new Set(names)].map(locate);
    console.log(await withPool((pool) => importFiles(pool, files, options)));
  });

program
  .command('export')
  .description('print the whole catalog as JSON, which is a full backup')
  .option('--csv <kind>', `print one sheet instead: ${KIND_NAMES}`, readKind)
  .action(async ({ csv }) => {
    const stored = await withPool(readStoredCatalog);
    await pipeline(csv ? [writeSheet(csv, stored)] : writeCatalogJson(stored), process.stdout);
  });

program
  .command('remove')
  .description("take a record out of the catalog and off fans' phones")
  .argument('<kind>', KIND_NAMES, readKind)
  .argument('<id>', 'its id; VENUE-ID/ID for a lot or stand; VENUE-ID/TOPIC for a guide')
  .action(async (kind, id) => {
    const plan = (stored) => planRemoval(kind, id, stored);
    const { removed } = await withPool((pool) => publish(pool, plan));
    console.log(`Removed ${removed}.`);
  });

// A reader such as `head` may close the pipe early, which is no failure. A full disk is one.
process.stdout.on('error', (error) => {
  if (error.code !== 'EPIPE') console.error(`Cannot write the output: ${error.message}`);
  process.exit(error.code === 'EPIPE' ? 0 : 1);
});

const explain = (error) => {
  if (error instanceof Refusal) return error.message;
  const isFromPostgres = Boolean(error.severity);
  return (
    explainDatabaseFailure(error) ??
    (isFromPostgres ? `PostgreSQL refused: ${error.message}.` : error)
  );
};

try {
  await program.parseAsync();
} catch (error) {
  console.error(explain(error));
  process.exitCode = 1;
}
