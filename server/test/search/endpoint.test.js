import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@firstfans/contract';
import { aPromotion, aTeam, aVenue } from '../../../test/support/records.js';
import { idsOf, NOW, serveCatalog, smallCatalog } from '../support/running.js';

test('results are plain records in four groups', async (t) => {
  const { get } = await serveCatalog(t, smallCatalog());
  assert.deepEqual(await get('/search?q=%20Chicago+'), {
    teams: [aTeam()],
    promotions: [aPromotion()],
    venues: [aVenue()],
    cities: [{ name: 'Chicago', teamIds: ['bulls'] }],
  });
});

test('a query of under 2 or over 100 characters gets a clear 400', async (t) => {
  const { server } = await serveCatalog(t, smallCatalog());
  for (const query of ['', 'q=', 'q=a', 'q=+a+', `q=${'a'.repeat(101)}`, 'q=ab&q=cd']) {
    const reply = await server.inject(`/search?${query}`);
    assert.equal(reply.statusCode, 400, query);
    assert.equal(reply.json().message, 'A search takes 2 to 100 characters.');
  }
  for (const query of ['ab', 'a'.repeat(100)]) {
    assert.equal((await server.inject(`/search?q=${query}`)).statusCode, 200);
  }
});

test('each group is capped, and a team counts even if its promotion is past the cap', async (t) => {
  const many = (build) => Array.from({ length: 40 }, (_, n) => build(String(n), n));
  const { get } = await serveCatalog(t, {
    venues: many((id) => aVenue({ id, city: `Springfield ${id}` })),
    teams: many((id) => aTeam({ id, venueId: id })),
    promotions: many((id, n) =>
      aPromotion({ id, teamId: n < 39 ? '0' : '7', date: addDays('2027-01-14', n) }),
    ),
  });
  const sizes = Object.values(await get('/search?q=springfield')).map(({ length }) => length);
  assert.deepEqual(sizes, [20, 30, 20, 10]);
  const { teams, promotions } = await get('/search?q=bobble');
  assert.deepEqual(idsOf(promotions), many((id) => id).slice(0, 30));
  assert.deepEqual(idsOf(teams), ['0', '7']);
});

test("a promotion is found until its day ends at the venue, and by its team's new name", async (t) => {
  let now = NOW;
  const { get, write } = await serveCatalog(t, smallCatalog(), { now: () => now });
  await write({ upserts: { teams: [aTeam({ name: 'Chicago Stags' })] } });
  const foundAt = async (instant) => {
    now = Date.parse(instant);
    return idsOf((await get('/search?q=stags')).promotions);
  };
  assert.deepEqual(await foundAt('2027-01-14T23:59:59-06:00'), ['bobblehead']);
  assert.deepEqual(await foundAt('2027-01-15T00:00:00-06:00'), []);
  assert.deepEqual(await foundAt('2025-06-12T14:00:00Z'), ['bobblehead']);
  assert.deepEqual((await get('/search?q=bulls')).promotions, []);
});
