import assert from 'node:assert/strict';
import { test } from 'node:test';
import { foldText, KINDS } from '@firstfans/contract';
import { catalogProblems } from '../sample/catalogProblems.js';
import { scaledCatalog } from '../sample/scaledCatalog.js';

const now = Date.parse('2027-01-07T18:00:00Z');
const [oneTeam, usual, large] = ['oneTeam', 'usual', 'large'].map((size) =>
  scaledCatalog({ size, now, seed: 7 }),
);

const assertAbout = (actual, expected) =>
  assert.ok(Math.abs(actual / expected - 1) < 0.05, `${actual} is not about ${expected}`);

test('every size is sound and fits together', () => {
  for (const catalog of [oneTeam, usual, large])
    assert.deepEqual(catalogProblems(catalog, now), []);
});

test('a promo without its game counts as a problem', () => {
  const [promotion] = oneTeam.promotions;
  assert.deepEqual(catalogProblems({ ...oneTeam, games: [], promotions: [promotion] }, now), [
    `promotions ${promotion.id}: is not at a home game of its team and day`,
  ]);
});

test('usual is 185 teams, 5,000 promos and 12,000 game records', () => {
  assert.equal(usual.teams.length, 185);
  assertAbout(usual.promotions.length, 5000);
  assertAbout(usual.games.length, 12000);
});

test('large is ten times usual, and starts with it', () => {
  for (const kind of ['venues', 'teams', 'games', 'promotions']) {
    assertAbout(large[kind].length, 10 * usual[kind].length);
  }
  for (const kind of KINDS) assert.deepEqual(large[kind].slice(0, usual[kind].length), usual[kind]);
  const names = [...large.teams, ...large.venues].map(({ name }) => name);
  assert.equal(new Set(names).size, names.length);
});

test("oneTeam is the Bulls' part of the other sizes", () => {
  assert.deepEqual(
    oneTeam.teams.map(({ id }) => id),
    ['nba-chicago-bulls'],
  );
  for (const catalog of [usual, large]) {
    for (const kind of ['games', 'promotions']) {
      const own = catalog[kind].filter(({ teamId }) => teamId === 'nba-chicago-bulls');
      assert.ok(own.length > 10);
      assert.deepEqual(oneTeam[kind], own);
    }
  }
});

test('the seed decides the season', () => {
  assert.deepEqual(scaledCatalog({ size: 'oneTeam', now, seed: 7 }), oneTeam);
  assert.notDeepEqual(scaledCatalog({ size: 'oneTeam', now, seed: 8 }).games, oneTeam.games);
});

test('titles vary in words and length', () => {
  const titles = usual.promotions.map(({ title }) => title);
  const lengths = titles.map((title) => title.length);
  assert.ok(new Set(titles).size > titles.length / 3);
  assert.ok(new Set(titles.flatMap((title) => foldText(title).split(' '))).size > 500);
  assert.ok(Math.min(...lengths) < 12 && Math.max(...lengths) > 70);
});
