import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMemoryCatalog } from './support/memoryCatalog.js';

const games = (...whens) =>
  ['home,away,date,time', ...whens.map((when) => `Cubs,Giants,${when}`)].join('\n');
const promotions = (...rows) =>
  ['team,date,time,title', ...rows.map((row) => `Cubs,${row}`)].join('\n');
const homeGames = (catalog) => catalog.all('games').filter(({ isHome }) => isHome);

const catalogWith = async (...sheets) => {
  const catalog = createMemoryCatalog();
  for (const sheet of sheets) {
    await catalog.importSheet(sheet);
    assert.match(await catalog.importSheet(sheet), /Nothing changed/);
  }
  return catalog;
};

const GAME = 'id,home,away,date,time,gates\ng,Cubs,Giants,4/11/27,1:20 pm,11:50 am';

test('a row yields a record for each side, joined by a fixture id', async () => {
  const shared = {
    fixtureId: 'g',
    venueId: 'wrigley',
    date: '2027-04-11',
    startUtc: '2027-04-11T18:20:00.000Z',
    gatesOpenUtc: '2027-04-11T16:50:00.000Z',
    status: 'scheduled',
  };
  assert.deepEqual((await catalogWith(GAME)).all('games'), [
    { ...shared, id: 'g-home', teamId: 'cubs', opponent: 'San Francisco Giants', isHome: true },
    { ...shared, id: 'g-away', teamId: 'sf', opponent: 'Chicago Cubs', isHome: false },
  ]);
});

test("an instant falls on the venue's day", async () => {
  const catalog = await catalogWith(
    'home_team,away_team,time_utc,arena\nCubs,sf,2027-04-12 01:05,Cubs Park\nCubs,sf,2027-06-12T23:30Z,London Stadium',
  );
  assert.deepEqual(
    homeGames(catalog).map(({ date }) => date),
    ['2027-04-11', '2027-06-13'],
  );
});

test('an unknown opponent is named, and gets its side once it is a known team', async () => {
  const catalog = createMemoryCatalog();
  const sheet = 'home,away,date\nCubs,Example Otters,4/11/27';
  assert.match(await catalog.importSheet(sheet), /"Example Otters" is not a known team/);
  const [{ id }] = catalog.all('games');
  await catalog.importSheet('name,city,sport,league,venue', 'Example Otters,X,baseball,X,oracle');
  await catalog.importSheet(sheet);
  assert.deepEqual(
    catalog.all('games').map((game) => game.id),
    [id, id.replace('home', 'away')],
  );
});

test('rows that cannot be a game are refused', async () => {
  const catalog = await catalogWith(GAME);
  const refusals = [
    ['home,away,date\nOtters,Owls,4/11/27', /"Otters" is not a known team/],
    ['home,away,date\nOtters,Cubs,4/11/27', /or give a venue/],
    ['home,away,date\nCubs,Cubbies,4/11/27', /cannot play themselves/],
    ['home,away,date\nCubs,ny,4/11/27', /different sports/],
    ['home,away,date,venue\nCubs,sf,4/11/27,Nowhere', /"Nowhere" is not a known venue/],
    ['id,home,away,date\ng,ny,Jets,4/11/27', /the id "g" belongs to a game of cubs/],
    ['id,gates\ng,2 pm', /gates open after the game starts/],
    [games('4/12/27,2027-04-12T01:05Z'), /the start falls on 2027-04-11/],
    [games('4/12/27,TBD', '4/12/27,TBD'), /row 3: could be a repeat or a doubleheader/],
  ];
  for (const [sheet, cause] of refusals) await assert.rejects(catalog.importSheet(sheet), cause);
});

test('a change through one side reaches the other, and the gates follow the start', async () => {
  const catalog = await catalogWith(
    GAME,
    'id,date,time,status,venue\ng-away,4/12/27,6:20 pm,PPD,london',
  );
  assert.deepEqual(
    catalog
      .all('games')
      .map((game) => [game.date, game.startUtc, game.gatesOpenUtc, game.status, game.venueId]),
    Array(2).fill([
      '2027-04-12',
      '2027-04-12T17:20:00.000Z',
      '2027-04-12T15:50:00.000Z',
      'postponed',
      'london',
    ]),
  );
});

test('a single game without an id stays one when its time changes', async () => {
  const catalog = await catalogWith(
    games('4/11/27,TBD'),
    games('4/11/27,7 pm'),
    games('4/11/27,1 pm'),
  );
  assert.deepEqual(
    homeGames(catalog).map(({ startUtc }) => startUtc),
    ['2027-04-11T18:00:00.000Z'],
  );
});

test('a doubleheader without ids stays two games, each keeping its id', async () => {
  const original = games('4/11/27,6 pm', '4/11/27,1 pm');
  const catalog = await catalogWith(games('4/11/27,6 pm'), original);
  const [night, day] = homeGames(catalog);
  assert.equal(day.startUtc, '2027-04-11T18:00:00.000Z');

  await catalog.importSheet(games('4/11/27,1 pm', '4/11/27,5 pm'));
  assert.deepEqual(homeGames(catalog), [{ ...night, startUtc: '2027-04-11T22:00:00.000Z' }, day]);
  assert.match(await catalog.importSheet(original), /row 2: is out of date.*\nNothing changed/);
  await assert.rejects(catalog.importSheet(games('4/11/27,3 pm')), /either game of a doubleheader/);
});

test('a file with ids of its own finds a game that came without one', async () => {
  const catalog = await catalogWith(games('4/11/27,1:20 pm'), GAME, GAME.replace('4/11', '4/12'));
  assert.deepEqual(
    homeGames(catalog).map(({ date }) => date),
    ['2027-04-12'],
  );
});

test('promotions link to the home game of their day, whichever comes first', async () => {
  const schedule = `${games('4/11/27,6 pm', '4/11/27,1 pm')}\nsf,Cubs,4/12/27,1 pm`;
  const offers = promotions('4/11/27,,A', '4/11/27,6 pm,B', '4/11/27,5:30 pm,C', '4/12/27,,D');
  for (const catalog of [
    await catalogWith(schedule, offers),
    await catalogWith(offers, schedule),
  ]) {
    const [first, second] = homeGames(catalog).map(({ id }) => id);
    assert.deepEqual(
      catalog.all('promotions').map(({ gameId, status }) => [gameId, status]),
      [first, second, second, undefined].map((id) => [id, 'announced']),
    );
  }
});

test("a promotion's time is its game's venue's, whichever comes first", async () => {
  const sheets = ['home,away,date,venue\nCubs,sf,6/12/27,london', promotions('6/12/27,6 pm,A')];
  for (const catalog of [await catalogWith(...sheets), await catalogWith(...sheets.toReversed())]) {
    assert.equal(catalog.all('promotions')[0].startUtc, '2027-06-12T17:00:00.000Z');
  }
});

test('promotions move with their game, and old sheets do not move them back', async () => {
  const offers =
    'team,date,time,title,status\nCubs,4/11/27,,A\nCubs,4/11/27,1:20 pm,B\nCubs,4/11/27,,C,cancelled';
  const catalog = await catalogWith(GAME, offers, games('4/12/27,1 pm'));
  const exported = catalog.exportSheet('promotions');
  await catalog.importSheet('id,date,time\ng,4/12/27,6 pm');
  assert.deepEqual(
    catalog
      .all('promotions')
      .map(({ gameId, date, startUtc, status }) => [gameId, date, startUtc, status]),
    [
      ['g-home', '2027-04-12', undefined, 'changed'],
      ['g-home', '2027-04-12', '2027-04-12T23:00:00.000Z', 'changed'],
      ['g-home', '2027-04-12', undefined, 'cancelled'],
    ],
  );
  for (const old of [offers, exported, games('4/11/27,1:20 pm', '4/12/27,1 pm')]) {
    assert.match(await catalog.importSheet(old), /is out of date.*Nothing changed/s);
  }
});

test("a game's new time changes its promotions, but its first time does not", async () => {
  const catalog = await catalogWith(
    games('4/11/27,'),
    promotions('4/11/27,,A'),
    games('4/11/27,1 pm'),
  );
  assert.equal(catalog.all('promotions')[0].status, 'announced');
  await catalog.importSheet(promotions('4/11/27,1 pm,A'));
  await catalog.importSheet(games('4/11/27,6 pm'));
  assert.equal(catalog.all('promotions')[0].status, 'changed');
  assert.match(await catalog.importSheet(promotions('4/11/27,1 pm,A')), /out of date/);
});

test("one team's schedule lists only that team's missing games", async () => {
  const catalog = await catalogWith(`${games('4/11/27,', '4/12/27,')}\nsf,Otters,4/13/27,`);
  const report = await catalog.importSheet(games('4/11/27,'), 'sf,Cubs,4/20/27,');
  assert.match(
    report,
    /dropped.*\n {2}2027-04-12 San Francisco Giants at Chicago Cubs \S+\nPublished/,
  );
});

test("a renamed team is renamed in its opponents' games", async () => {
  const catalog = await catalogWith(GAME, 'id,name\nsf,Bay Giants');
  assert.equal(homeGames(catalog)[0].opponent, 'Bay Giants');
});

test('the report says what changed, in venue time', async () => {
  const report = await (await catalogWith(GAME)).importSheet('id,time\ng,2:20 pm');
  assert.match(
    report,
    /2 updated.*\n {2}~ .*\[g\]: time 13:20 → 14:20, gates 11:50 → 12:50\nPublished/,
  );
});
