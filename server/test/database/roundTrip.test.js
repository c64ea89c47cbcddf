import assert from 'node:assert/strict';
import { test } from 'node:test';
import { KINDS, RECORD_SHAPES, recordProblem, toIso, utcDay } from '@firstfans/contract';
import fc from 'fast-check';
import { runSql } from '../../../test/support/database.js';
import { anInfoBlock, aPromotion, aVenue } from '../../../test/support/records.js';
import { openPool } from '../../src/database/pool.js';
import { publish } from '../../src/database/publish.js';
import { readStoredCatalog } from '../../src/database/storedCatalog.js';
import { byId } from '../support/deltaClient.js';
import { everyFieldCatalog } from '../support/everyField.js';
import { openDatabase, smallCatalog } from '../support/running.js';

test('every field of the contract reads back as written', async (t) => {
  const catalog = everyFieldCatalog();
  for (const kind of KINDS) {
    const used = new Set(catalog[kind].flatMap(Object.keys));
    assert.deepEqual(used, new Set(Object.keys(RECORD_SHAPES[kind].fields)));
  }
  const { pool } = await openDatabase(t, catalog);
  const { identities, ...stored } = await readStoredCatalog(pool);
  assert.deepEqual(stored, byId(catalog));
});

test("the database's time zone and date style change nothing", async (t) => {
  const { url } = await openDatabase(t);
  const name = new URL(url).pathname.slice(1);
  await runSql(url, `ALTER DATABASE ${name} SET timezone = 'Pacific/Kiritimati'`);
  await runSql(url, `ALTER DATABASE ${name} SET datestyle = 'German, DMY'`);
  const pool = openPool(url);
  t.after(() => pool.end());

  await publish(pool, () => ({ upserts: everyFieldCatalog() }));
  const { identities, ...stored } = await readStoredCatalog(pool);
  assert.deepEqual(stored, byId(everyFieldCatalog()));
});

test('any text, number, date and list order survives being written over the last', async (t) => {
  const { pool, write } = await openDatabase(t, smallCatalog());
  const text = fc
    .oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom("'); DROP TABLE venues; --", 'NULL', '{a,"b"}', ' \\N\t', '$1', '007'),
    )
    .filter((name) => !recordProblem('venues', aVenue({ name })));
  const lat = fc.double({ min: -90, max: 90, noNaN: true }).map((degrees) => degrees + 0);
  const instant = fc.integer({ min: Date.UTC(1000, 0), max: Date.UTC(2999, 0) });
  const fields = (model, requiredKeys) => fc.record(model, { requiredKeys, noNullPrototype: true });
  const venues = fields(
    {
      name: text,
      lat,
      parking: fields({ text, readAt: instant.map(utcDay) }).map(anInfoBlock),
      parkingLots: fc.array(fields({ id: text, name: text, lat, lng: lat })),
      stands: fc.array(
        fields({ id: text, name: text, level: text, section: text, offerings: fc.array(text) }),
      ),
      aliases: fc.array(text),
      externalRefs: fc.array(fields({ provider: text, id: text })),
    },
    [],
  ).map(aVenue);
  const promotions = fields(
    { id: text, eligibility: text, date: instant.map(utcDay), startUtc: instant.map(toIso) },
    [],
  ).map(aPromotion);

  await fc.assert(
    fc.asyncProperty(venues, promotions, fc.array(text), async (venue, promotion, forms) => {
      await write({
        upserts: { venues: [venue], promotions: [promotion] },
        identities: { promotions: new Map([[promotion.id, forms]]) },
      });
      const stored = await readStoredCatalog(pool);
      assert.deepEqual(stored.venues.get(venue.id), venue);
      assert.deepEqual(stored.promotions.get(promotion.id), promotion);
      assert.deepEqual(stored.identities.promotions.get(promotion.id), forms);
    }),
    { seed: 11, numRuns: 60 },
  );
});
