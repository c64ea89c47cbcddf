import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toIso } from '@firstfans/contract';
import { aGame, aPromotion, aVenue } from '../../../test/support/records.js';
import { idsOf, NOW, serveCatalog, smallCatalog } from '../support/running.js';

test("records drop out after 7 days at their venue, by the server's clock alone", async (t) => {
  let now = NOW;
  const catalog = smallCatalog({
    venues: [aVenue(), aVenue({ id: 'paris', timezone: 'Europe/Paris' })],
    games: [aGame({ id: 'home-game' }), aGame({ id: 'paris-game', venueId: 'paris' })],
    promotions: [aPromotion({ id: 'home' }), aPromotion({ id: 'paris', gameId: 'paris-game' })],
  });
  const { get } = await serveCatalog(t, catalog, { now: () => now });
  const keptAt = async (instant) => {
    now = Date.parse(instant);
    const { asOf, games, promotions } = await get('/catalog');
    assert.equal(asOf, toIso(NOW));
    return idsOf([...games, ...promotions]);
  };

  const all = ['home-game', 'paris-game', 'home', 'paris'];
  assert.deepEqual(await keptAt('2027-01-21T23:59:59.999+01:00'), all);
  assert.deepEqual(await keptAt('2027-01-22T00:00:00+01:00'), ['home-game', 'home']);
  assert.deepEqual(await keptAt('2027-01-22T00:00:00-06:00'), []);
  assert.deepEqual(await keptAt('2027-01-21T23:59:59.999-06:00'), ['home-game', 'home']);
  assert.deepEqual(await keptAt('2025-06-12T14:00:00Z'), all);
});

test('a promotion always comes with its game, however old the game', async (t) => {
  const games = ['linked', 'unlinked'].map((id) => aGame({ id, date: '2026-12-01' }));
  const catalog = smallCatalog({ games, promotions: [aPromotion({ gameId: 'linked' })] });
  const { get, write } = await serveCatalog(t, catalog);
  assert.deepEqual(idsOf((await get('/catalog')).games), ['linked']);

  const deltaGames = async () => idsOf((await get(`/catalog?since=${toIso(NOW)}`)).games);
  await write({
    upserts: { promotions: [aPromotion({ gameId: 'unlinked', date: '2026-12-01' })] },
  });
  assert.deepEqual(await deltaGames(), ['unlinked']);
  await write({ upserts: { games: [games[1]] } });
  assert.deepEqual(await deltaGames(), ['unlinked']);
});
