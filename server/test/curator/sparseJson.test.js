import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aPromotion } from '../../../test/support/records.js';
import { createMemoryCatalog, SOURCE } from './support/memoryCatalog.js';

const VENUE = { id: 'v', name: 'Example Park', city: 'X', lat: 1, lng: 2, timezone: 'UTC' };
const TEAM = { id: 't', name: 'Otters', city: 'X', sport: 'soccer', league: 'X', venueId: 'v' };

test('empty fields may be left out or left empty', async () => {
  const catalog = createMemoryCatalog({});
  const promotion = aPromotion({ teamId: 't', updatedAt: '2027-01-01T01:00:00.000Z' });
  const json = {
    venues: [{ ...VENUE, aliases: [] }],
    teams: [{ ...TEAM, color: '' }],
    promotions: [{ ...promotion, eligibility: ' ', status: undefined, updatedAt: undefined }],
  };
  await catalog.importJson(json);
  assert.deepEqual(catalog.all('venues'), [
    { ...VENUE, checked: false, parkingLots: [], stands: [] },
  ]);
  assert.deepEqual(catalog.all('teams'), [{ ...TEAM, externalRefs: [] }]);
  assert.deepEqual(catalog.all('promotions'), [promotion]);

  await catalog.importSheet('venue,lot,lat,lng', 'v,North,1,2');
  await catalog.importSheet('id,status', `${promotion.id},cancelled`);
  assert.match(await catalog.importJson(json), /Nothing changed/);
});

test('a venue said to be unchecked stays so, whatever guides it has', async () => {
  const catalog = createMemoryCatalog({});
  const bagPolicy = { text: 'Clear bags.', sourceUrl: SOURCE, readAt: '2026-01-04' };
  await catalog.importJson({ venues: [{ ...VENUE, bagPolicy, checked: false }] });
  await catalog.importSheet(catalog.exportSheet('venues'));
  assert.equal(catalog.all('venues')[0].checked, false);
});

test('two sides with no fixture id are not doubled by a round trip through a sheet', async () => {
  const catalog = createMemoryCatalog();
  const game = { venueId: 'wrigley', date: '2027-04-11' };
  await catalog.importJson({
    games: [
      { ...game, id: 'a', teamId: 'cubs', opponent: 'Giants', isHome: true },
      { ...game, id: 'b', teamId: 'sf', opponent: 'Chicago Cubs', isHome: false },
    ],
  });
  assert.match(
    await catalog.importSheet(catalog.exportSheet('games')),
    /2 unchanged\nNothing changed/,
  );
});

test('text cut off inside an emoji is mended, as PostgreSQL would refuse it', async () => {
  const catalog = createMemoryCatalog();
  await catalog.importJson({ promotions: [aPromotion({ teamId: 'cubs', title: 'Luau \ud83c' })] });
  assert.equal(catalog.all('promotions')[0].title, 'Luau \ufffd');
});
