import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';
import { createTestDatabase, runSql } from '../../../test/support/database.js';
import { openPool } from '../../src/database/pool.js';
import { createPostgresStore } from '../../src/database/postgresStore.js';
import { DIRECTORY, SOURCE, withFiles } from './support/memoryCatalog.js';

const MAIN = join(import.meta.dirname, '../../src/curator/main.js');
const SEASON = {
  'promotions.csv': 'id,team,date,title\np,Cubs,4/11/27,Fireworks\nq,Cubs,4/11/27,Luau',
  'games.csv': 'id,home,away,date,time\ng,Cubs,sf,4/11/27,7:05 pm',
  'directory.json': JSON.stringify(DIRECTORY),
};

const start = (args, env) =>
  promisify(execFile)(process.execPath, [MAIN, ...args], {
    env: { ...process.env, TZ: 'Pacific/Kiritimati', ...env },
    maxBuffer: Infinity,
  });

const openCatalog = async (t, options) => {
  const { url, drop } = await createTestDatabase(options);
  t.after(drop);
  const startImport = (names, folder, ...flags) =>
    start(['import', ...names, '--source', SOURCE, ...flags], {
      DATABASE_URL: url,
      INIT_CWD: folder,
    });
  return {
    url,
    drop,
    startImport,
    run: (...args) => start(args, { DATABASE_URL: url }),
    importFiles: (files, ...flags) =>
      withFiles(files, (folder) => startImport(Object.keys(files), folder, ...flags)),
    served: (since) => {
      const store = createPostgresStore(url);
      return store.read(since).finally(store.close);
    },
  };
};

const failsInOneLine = (running, cause) =>
  assert.rejects(running, ({ code, stdout, stderr }) => {
    assert.deepEqual([code, stdout, stderr.trim().split('\n').length], [1, '', 1]);
    assert.match(stderr, cause);
    return true;
  });

describe("the curator's command", { concurrency: 2 }, () => {
  test('a database that cannot be used gets one line saying what to do', async (t) => {
    const { run, drop } = await openCatalog(t, { migrated: false });
    await failsInOneLine(start(['export'], { DATABASE_URL: '' }), /Set DATABASE_URL/);
    await failsInOneLine(run('export'), /npm run catalog -- init/);
    await drop();
    await failsInOneLine(run('init'), /does not exist/);
  });

  test("loading the directory again undoes none of the curator's work", async (t) => {
    const { run, importFiles, served } = await openCatalog(t, { migrated: false });
    await run('init', '--directory');
    await importFiles({
      'venues.csv': 'id,name\nunited-center,Renamed Arena',
      'guides.csv': `venue,topic,text,source,read\nunited-center,parking,Text,${SOURCE},1/4/27`,
    });
    await run('remove', 'team', 'nba-cleveland-cavaliers');
    const before = await served();
    assert.match((await run('init', '--directory')).stdout, /Added 0 teams and 0 venues/);
    assert.deepEqual(await served(), before);
  });

  test('a dry run, a refused import and a repeated import publish nothing', async (t) => {
    const { importFiles, served } = await openCatalog(t);
    const { stdout } = await importFiles(SEASON, '--dry-run');
    assert.match(stdout, /promotions: 2 added.*\+ 2027-04-11 Chicago Cubs "Luau".*Dry run/s);
    await assert.rejects(importFiles({ ...SEASON, 'bad.csv': 'team,date,title\nCubz,4/11/27,A' }), {
      code: 1,
      stderr: /^bad.csv, row 2: "Cubz".*\nNothing was imported: 1 problem to fix.\n$/,
    });
    assert.equal((await served()).asOf, 0);

    await importFiles(SEASON);
    const published = await served();
    await importFiles(SEASON);
    assert.deepEqual(await served(), published);
  });

  test('files that are missing or too large are refused by name', async (t) => {
    const { startImport } = await openCatalog(t);
    await withFiles({ 'huge.csv': '' }, async (folder) => {
      await truncate(join(folder, 'huge.csv'), 50_000_001);
      await assert.rejects(startImport(['huge.csv', 'absent.csv', '.'], folder), {
        stderr:
          /huge.csv: is larger than 50 MB.*\nabsent.csv: there is no such file.\n.: is a folder/,
      });
    });
  });

  test('a removal reaches servers', async (t) => {
    const { run, importFiles, served } = await openCatalog(t);
    await importFiles(SEASON);
    const { asOf } = await served();
    await failsInOneLine(run('remove', 'game', 'g'), /used by 2 promotions/);
    await run('remove', 'promotions', 'p');
    const later = await served(asOf);
    assert.deepEqual(later.changes.promotions, [{ id: 'p', stamp: later.asOf }]);
  });

  test('a long export, piped into an empty database, is a full backup', async (t) => {
    const [original, restored] = [await openCatalog(t), await openCatalog(t)];
    const rows = Array.from({ length: 5000 }, (_, at) => `Cubs,5/1/27,Night ${at}`);
    const { stderr } = await original.importFiles({
      ...SEASON,
      'long.csv': ['team,date,title', ...rows].join('\n'),
    });
    assert.match(stderr, /Checking [\d,]+ rows.*Writing/s);
    await original.importFiles({ 'fixes.csv': 'id,date,status\np,4/12/27,\nq,,cancelled' });

    const backup = await original.run('export');
    assert.equal(JSON.parse(backup.stdout).promotions.length, 5002);
    const npmBanner = '\n> firstfans@1.0.0 catalog\n> node main.js export\n\n';
    await restored.importFiles({ 'backup.json': npmBanner + backup.stdout });
    assert.deepEqual(await restored.run('export'), { stdout: backup.stdout, stderr: '' });
    const { stdout } = await restored.importFiles({
      'old.csv': 'team,date,title\nCubs,4/11/27,Fireworks',
    });
    assert.match(stdout, /is out of date.*Nothing changed/s);

    const cutShort = original.run('export');
    cutShort.child.stdout.once('data', () => cutShort.child.stdout.destroy());
    assert.equal((await cutShort).stderr, '');
  });

  test('an import killed half-way changes nothing', async (t) => {
    const { url, startImport, importFiles, served } = await openCatalog(t);
    const before = await served();
    const blocker = openPool(url, { max: 1, idleTimeoutMillis: 0 });
    t.after(() => blocker.end());
    // The import can write its venues, teams and games, and then has to wait here.
    await blocker.query('BEGIN; LOCK TABLE promotions IN SHARE MODE');
    const waiting = `SELECT FROM pg_stat_activity WHERE datname = current_database()
      AND wait_event_type = 'Lock' AND query LIKE 'INSERT INTO promotions%'`;

    await withFiles(SEASON, async (folder) => {
      const running = startImport(Object.keys(SEASON), folder);
      const killed = assert.rejects(running, { signal: 'SIGKILL' });
      while (running.child.exitCode === null && (await runSql(url, waiting)).length === 0) {
        await setTimeout(50);
      }
      running.child.kill('SIGKILL');
      await killed;
    });
    await blocker.query('ROLLBACK');

    assert.deepEqual(await served(), before);
    assert.match((await importFiles(SEASON)).stdout, /venues: 3 added.*promotions: 2 added/s);
  });
});
