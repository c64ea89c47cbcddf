import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { aPromotion } from '../../../test/support/records.js';
import { buildSearch } from '../../src/search/buildSearch.js';
import { byId } from '../support/deltaClient.js';
import { idsOf, NOW } from '../support/running.js';
import { searchCatalog } from './fixture.js';

const search = await buildSearch(byId(searchCatalog), NOW);
const NOTHING = { teams: [], promotions: [], venues: [], cities: [] };
const BOBBLEHEADS = ['cubs-soon', 'bills-figure', 'cubs-late'];

const assertFinds = (group, expected) => {
  for (const [query, ids] of Object.entries(expected)) {
    assert.deepEqual({ [query]: idsOf(search(query)[group]) }, { [query]: ids });
  }
};

test('teams are found by name, prefix, alias and place, whatever the case or accents', () => {
  assertFinds('teams', {
    MONTREAL: ['canadiens'],
    cánad: ['canadiens'],
    habs: ['canadiens'],
    chc: ['cubs'],
    wrigley: ['cubs'],
    'the cubs': ['cubs'],
    'chicago baseball': ['cubs'],
    'iron pigs': ['ironpigs'],
  });
});

test('promotions are found by title, item, category, team, city and venue', () => {
  assertFinds('promotions', {
    'soiree francaise': ['beret'],
    beret: ['beret'],
    kids: ['capes'],
    'food and drink': ['hot-dogs'],
    habs: ['shirt'],
    allentown: ['hot-dogs'],
    paris: ['beret'],
    'friendly confines': ['cubs-soon', 'cubs-late'],
    tshirt: ['shirt'],
    't-shirt': ['shirt'],
    'father’s day': ['cap'],
  });
});

test('every word must match, in any order', () => {
  assertFinds('promotions', {
    'cubs bobble': ['cubs-soon', 'cubs-late'],
    'bobbleheads buffalo': ['bills-figure'],
    'cubs jersey': [],
  });
});

test('better matches come first, then the soonest', () => {
  assertFinds('promotions', {
    bobble: BOBBLEHEADS,
    cap: ['cap', 'capes'],
    jersey: ['jersey', 'shirt'],
  });
});

test('past, cancelled and postponed promotions are not found, and bring no team', () => {
  assertFinds('promotions', { scarf: ['today'] });
  assertFinds('teams', { scarf: ['bulls'] });
});

test('teams with a matching promotion follow the teams that match themselves', () => {
  assertFinds('teams', { bobble: ['cubs', 'bills'], dogs: ['sea-dogs', 'ironpigs'] });
});

test('one typo is forgiven, in a whole word or the start of one', () => {
  for (const typo of ['bobblhead', 'bobbelhead', 'bobbleheed', 'bobbblehead', 'bobblh', 'boble']) {
    assertFinds('promotions', { [typo]: BOBBLEHEADS });
  }
  assertFinds('promotions', {
    'cubz bobblhead': ['cubs-soon', 'cubs-late'],
    boblhed: [],
    1987: [],
  });
});

test('a missing space is forgiven', () => {
  assertFinds('teams', { seadogs: ['sea-dogs'], trailblazers: ['blazers'] });
});

test('a plural also finds the singular, unless it names a team', async () => {
  const titles = ['Bucket Hats', 'Cowboy Hat', 'Bill the Mascot'];
  const promotions = titles.map((title) => aPromotion({ id: title, title }));
  const searchTitles = await buildSearch(byId({ ...searchCatalog, promotions }), NOW);
  assert.deepEqual(idsOf(searchTitles('hats').promotions), ['Bucket Hats', 'Cowboy Hat']);
  assert.deepEqual(searchTitles('bills').promotions, []);
});

test('a word that matches something is never taken for a typo', () => {
  assertFinds('teams', { bulls: ['bulls'], bills: ['bills'], mets: ['mets'], bull: ['bulls'] });
  assertFinds('promotions', { mets: ['jersey'] });
  assertFinds('venues', { bull: ['united-center'] });
  assert.deepEqual(search('bulls bobble'), NOTHING);
});

test('venues are found by name, alias, city and home team', () => {
  assertFinds('venues', {
    wrig: ['wrigley'],
    confines: ['wrigley'],
    chicago: ['united-center', 'wrigley'],
    habs: ['bell'],
  });
});

test('a city lists the teams from it or playing in it, and namesakes stay apart', () => {
  assert.deepEqual(search('new york').cities, [{ name: 'New York', teamIds: ['nets', 'mets'] }]);
  assert.deepEqual(search('buffalo').cities, [{ name: 'Buffalo', teamIds: ['bills'] }]);
  assert.equal(search('montreal').cities.length, 1);
  assert.deepEqual(search('portland').cities, [
    { name: 'Portland', teamIds: ['sea-dogs'] },
    { name: 'Portland', teamIds: ['blazers'] },
  ]);
  assert.deepEqual(search('paris').cities, []);
});

test('any text is a harmless query', () => {
  for (const query of ['%%', '.*', '🎉🎉', '__proto__', 'constructor', "'; --"]) {
    assert.deepEqual(search(query), NOTHING);
  }
  const property = fc.property(fc.string({ unit: 'binary', maxLength: 90 }), (noise) => {
    const found = idsOf(search(`bobble ${noise}`).promotions);
    assert.ok(found.every((id) => BOBBLEHEADS.includes(id)));
  });
  fc.assert(property, { seed: 3 });
});
