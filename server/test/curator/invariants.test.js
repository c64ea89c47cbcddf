import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Refusal } from '../../src/curator/Refusal.js';
import { createMemoryCatalog } from './support/memoryCatalog.js';

const pick = (choices) => fc.constantFrom(...choices.split('|'));
const WHEN = ['4/11/27|4/12/27', '|TBD|1 pm|4 pm|7 pm'];

const sheetOf = (header, cells) =>
  fc
    .array(fc.tuple(...cells.map(pick)), { minLength: 1, maxLength: 3 })
    .map((rows) => [header, ...rows].join('\n'));

const anySheet = fc.oneof(
  sheetOf('id,home,away,date,time', ['||a|b', 'cubs', 'sf', ...WHEN]),
  sheetOf('id,team,title,date,time', ['||p|q', 'cubs', 'Luau|Cap Giveaway', ...WHEN]),
);

const assertCoherent = ({ all, stored }) => {
  for (const { fixtureId, date, startUtc } of all('games')) {
    const sides = all('games').filter((side) => side.fixtureId === fixtureId);
    assert.deepEqual(
      sides.map((side) => [side.date, side.startUtc]),
      Array(2).fill([date, startUtc]),
    );
  }
  for (const { date, gameId } of all('promotions')) {
    const hasGame = all('games').some((game) => game.date === date);
    assert.equal(stored.games.get(gameId)?.date, hasGame ? date : undefined);
  }
};

test('after any sheets the catalog is coherent, and the last one changes nothing twice', () =>
  fc.assert(
    fc.asyncProperty(fc.array(anySheet, { minLength: 2, maxLength: 6 }), async (sheets) => {
      const catalog = createMemoryCatalog();
      for (const sheet of sheets) {
        const attempt = () =>
          catalog.importSheet(sheet).catch((error) => assert.ok(error instanceof Refusal, error));
        await attempt();
        assertCoherent(catalog);
        const once = catalog.exportJson();
        await attempt();
        assert.deepEqual(catalog.exportJson(), once);
      }
    }),
    { seed: 1, numRuns: 50 },
  ));
