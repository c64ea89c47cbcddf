import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sampleCatalog } from '@firstfans/dev/sample/sampleCatalog.js';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { aPromotion } from '../../../test/support/records.js';
import { SHEET_KINDS } from '../../src/curator/sheets/sheetKinds.js';
import { createMemoryCatalog, DIRECTORY } from './support/memoryCatalog.js';

test('the sample catalog imports as it is, and every exported sheet changes nothing', async () => {
  const now = Date.parse('2027-03-10T15:00:00Z');
  const sample = sampleCatalog({ now, imageBaseUrl: 'https://example.com/images' });
  const catalog = createMemoryCatalog({});
  await catalog.importJson({
    catalogId: 'saved',
    asOf: '2027-03-10T15:00:00Z',
    full: true,
    ...sample,
  });
  assert.deepEqual(catalog.exportJson(), createMemoryCatalog(sample).exportJson());
  for (const kind of Object.keys(SHEET_KINDS)) {
    assert.match(
      await catalog.importSheet(catalog.exportSheet(kind)),
      /unchanged\nNothing changed/,
    );
  }
});

test('text that looks like a formula is exported as text and comes back unchanged', async () => {
  const unit = fc.constantFrom(...'=+-@\'",;a1(＝');
  await fc.assert(
    fc.asyncProperty(fc.string({ unit, minLength: 1 }), async (title) => {
      const promotions = [aPromotion({ teamId: 'cubs', title })];
      const catalog = createMemoryCatalog({ ...DIRECTORY, promotions });
      const sheet = catalog.exportSheet('promotions');
      assert.doesNotMatch(parse(sheet, { columns: true })[0].title, /^[=+\-@＝]/);
      assert.match(await catalog.importSheet(sheet), /Nothing changed/);
    }),
    { seed: 1, numRuns: 150, examples: [["'=1+1"], ['=HYPERLINK("x")']] },
  );
});

const withGameAndPromotion = async () => {
  const catalog = createMemoryCatalog();
  await catalog.importFiles({
    'games.csv': 'id,home,away,date\ng,Cubs,sf,4/11/27',
    'promotions.csv': 'id,team,date,title\np,Cubs,4/11/27,Cap Giveaway',
  });
  return catalog;
};

test('editing one side in exported JSON moves the game and its promotions, once', async () => {
  const catalog = await withGameAndPromotion();
  const json = catalog.exportJson();
  json.games[0].date = '2027-04-12';
  await catalog.importJson(json);
  const moved = [...catalog.all('games'), ...catalog.all('promotions')];
  assert.deepEqual(
    moved.map(({ date }) => date),
    Array(3).fill('2027-04-12'),
  );
  assert.equal(moved[2].status, 'changed');
  assert.match(await catalog.importJson(json), /Nothing changed/);
});

test('editing a promotion in exported JSON moves its updatedAt, once', async () => {
  for (const [edit, status] of [
    [{ status: 'cancelled' }, 'cancelled'],
    [{ item: 'Cup' }, 'changed'],
  ]) {
    const catalog = await withGameAndPromotion();
    const json = { promotions: [{ ...catalog.all('promotions')[0], ...edit }] };
    await catalog.importJson(json);
    assert.deepEqual(catalog.all('promotions'), [
      { ...json.promotions[0], status, updatedAt: '2027-01-01T02:00:00.000Z' },
    ]);
    assert.match(await catalog.importJson(json), /Nothing changed/);
  }
});

test('the identities of a saved backup still guard against old sheets', async () => {
  const catalog = createMemoryCatalog();
  await catalog.importJson({
    backupVersion: 1,
    promotions: [aPromotion({ id: 'p', teamId: 'cubs', title: 'Cap Giveaway', item: 'Cap' })],
    identities: { promotions: { p: ['was 2027-01-13||capgiveaway', 'typed item'] } },
  });
  assert.match(
    await catalog.importSheet('team,date,title', 'Cubs,1/13/27,Cap Giveaway'),
    /out of date/,
  );
  await catalog.importSheet('id,title', 'p,Opening Night');
  assert.equal(catalog.all('promotions')[0].item, 'Cap');
});

test('a backup loads even when it has outgrown the limit on other files', async () => {
  const backup = JSON.stringify(createMemoryCatalog().exportJson()).padEnd(50_000_001);
  assert.match(
    await createMemoryCatalog({}).importFiles({ 'backup.json': backup }),
    /teams: 3 added/,
  );
});

test('JSON may write an instant with any offset, and an absent field as null', async () => {
  const catalog = createMemoryCatalog();
  const fields = { teamId: 'cubs', startUtc: '2027-01-14 19:00:00-06:00', eligibility: null };
  await catalog.importJson({ promotions: [aPromotion(fields)] });
  assert.deepEqual(catalog.all('promotions'), [
    aPromotion({ teamId: 'cubs', startUtc: '2027-01-15T01:00:00.000Z' }),
  ]);
});

test('unsound JSON is refused with the record and the cause', async () => {
  const promotion = (fields) => ({ promotions: [aPromotion({ teamId: 'cubs', ...fields })] });
  const refusals = [
    [promotion({ date: undefined }), /promotions\[0\]: date is missing/],
    [promotion({ teamId: 'nobody' }), /there is no team with the id "nobody"/],
    [promotion({ gameId: 'nothing' }), /there is no game record with the id "nothing"/],
    [promotion({ eligibilty: 'All' }), /"eligibilty" is not a field/],
    [promotion({ startUtc: '2027-01-14T01:00:00Z' }), /the start falls on 2027-01-13/],
    [{ promotions: [null] }, /promotions\[0\]: the record must be an object/],
    [{ teams: {} }, /teams must be a list/],
    [{ teams: [], promos: [] }, /"promos" is not one of/],
    [{ backupVersion: 2, teams: [] }, /later release/],
    [null, /neither catalog JSON nor an MLB schedule/],
  ];
  for (const [json, cause] of refusals)
    await assert.rejects(createMemoryCatalog().importJson(json), cause);
  await assert.rejects(
    createMemoryCatalog().importFiles({ 'a.json': '{"teams": [' }),
    /not valid JSON/,
  );
});
