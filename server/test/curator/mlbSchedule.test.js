import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMemoryCatalog, SOURCE } from './support/memoryCatalog.js';

const listing = (fields) => ({
  gamePk: 1,
  gameDate: '2027-05-08T00:05:00Z',
  officialDate: '2027-05-07',
  status: { abstractGameState: 'Preview', detailedState: 'Scheduled' },
  teams: { home: { team: { id: 112, name: 'North Siders' } }, away: { team: { id: 137 } } },
  venue: { id: 17, name: 'A Former Name' },
  ...fields,
});
const reply = (...listings) => ({ dates: listings.map((game) => ({ games: [game] })) });

const catalogWith = async (...replies) => {
  const catalog = createMemoryCatalog();
  for (const one of replies) await catalog.importJson(one);
  return catalog;
};

const homeGamesFrom = async (...replies) =>
  (await catalogWith(...replies))
    .all('games')
    .filter(({ isHome }) => isHome)
    .map(({ date, startUtc, status }) => [date, startUtc, status]);

const POSTPONED = listing({ status: { abstractGameState: 'Final', detailedState: 'Postponed' } });
const MAKE_UP = listing({ gameDate: '2027-05-08T18:20:00Z', officialDate: '2027-05-08' });

test('teams and venues match by their MLB ids', async () => {
  const games = (await catalogWith(reply(listing()))).all('games');
  assert.deepEqual(
    games.map(({ id, teamId, venueId, date }) => [id, teamId, venueId, date]),
    [
      ['mlb-1-home', 'cubs', 'wrigley', '2027-05-07'],
      ['mlb-1-away', 'sf', 'wrigley', '2027-05-07'],
    ],
  );
});

test('the filler time of a game with no start is not stored', async () => {
  const game = listing({ gameDate: '2027-05-07T07:33:00Z', status: { startTimeTBD: true } });
  assert.deepEqual(await homeGamesFrom(reply(game)), [['2027-05-07', undefined, 'scheduled']]);
});

test('a game listed as postponed and as made up is one game, in any order', async () => {
  assert.equal((await homeGamesFrom(reply(POSTPONED)))[0][2], 'postponed');
  for (const order of [
    [POSTPONED, MAKE_UP],
    [MAKE_UP, POSTPONED],
  ]) {
    const expected = [['2027-05-08', '2027-05-08T18:20:00.000Z', 'scheduled']];
    assert.deepEqual(await homeGamesFrom(reply(...order)), expected);
    assert.deepEqual(await homeGamesFrom(...order.map((game) => reply(game))), expected);
  }
});

test('a doubleheader stays two games, even when both are listed at one time', async () => {
  const pair = [listing(), listing({ gamePk: 2 })];
  assert.equal((await homeGamesFrom(reply(...pair))).length, 2);
  assert.equal((await homeGamesFrom(reply(pair[0]), reply(...pair))).length, 2);
});

test('a suspended game belongs on the day it resumes', async () => {
  const resumed = listing({
    gameDate: '2027-08-26T18:05:00Z',
    resumedFrom: '2027-05-08T00:05:00Z',
  });
  for (const game of [resumed, listing({ resumeDate: '2027-08-26T18:05:00Z' })]) {
    assert.deepEqual(await homeGamesFrom(reply(game)), [
      ['2027-08-26', '2027-08-26T18:05:00.000Z', 'scheduled'],
    ]);
  }
});

const OFFERS = [
  {
    offerId: 7,
    name: 'Mascot Bobblehead',
    distribution: 'First 1,750 Fans',
    altPageUrl: 'undefined',
  },
  {
    offerId: 8,
    name: 'Nurses Night',
    offerType: 'Ticket Offer',
    altPageUrl: 'https://example.com/n',
  },
  { offerId: 9, name: null },
];

test('promotions come with their game, eligibility and ticket package', async () => {
  const catalog = createMemoryCatalog();
  const second = listing({ gamePk: 2, gameDate: '2027-05-08T02:05:00Z', promotions: OFFERS });
  assert.match(await catalog.importJson(reply(listing(), second)), /gamePk 2: skipped a promotion/);
  assert.deepEqual(
    catalog
      .all('promotions')
      .map((one) => [one.id, one.gameId, one.eligibility, one.ticketPackage, one.sourceUrl]),
    [
      ['mlb-2-7', 'mlb-2-home', 'First 1,750 Fans', undefined, SOURCE],
      ['mlb-2-8', 'mlb-2-home', undefined, true, 'https://example.com/n'],
    ],
  );
  assert.match(await catalog.importSheet(catalog.exportSheet('promotions')), /Nothing changed/);
});

test("a later reply updates a promotion without undoing the curator's corrections", async () => {
  const catalog = await catalogWith(reply(listing({ promotions: OFFERS })));
  await catalog.importSheet('id,title,highlighted', 'mlb-1-7,Bear Bobblehead,no');
  const offer = { ...OFFERS[0], distribution: 'All Fans' };
  await catalog.importJson(
    reply({ ...POSTPONED, promotions: OFFERS }, { ...MAKE_UP, promotions: [offer] }),
  );
  const { title, highlighted, eligibility, date, status } =
    catalog.stored.promotions.get('mlb-1-7');
  assert.deepEqual(
    [title, highlighted, eligibility, date, status],
    ['Bear Bobblehead', false, 'All Fans', '2027-05-08', 'changed'],
  );
});

test('a game of two unknown teams is skipped, and a broken listing is refused', async () => {
  const catalog = createMemoryCatalog();
  const teams = { home: { team: { id: 1, name: 'Stars' } }, away: { team: { id: 2 } } };
  assert.match(await catalog.importJson(reply(listing({ teams }))), /"Stars" is not a known team/);
  await assert.rejects(
    catalog.importJson(reply(listing({ gameDate: 'soon' }), null)),
    /gamePk 1: gameDate must be an instant.*game 2: /s,
  );
});

test('an older reply undoes no postponement, move or result', async () => {
  const first = reply(listing({ promotions: [OFFERS[0]] }));
  const promotions = [{ ...OFFERS[0], distribution: 'All Fans' }];
  for (const later of [POSTPONED, MAKE_UP, listing({ status: { detailedState: 'Final' } })]) {
    const catalog = await catalogWith(first, reply({ ...later, promotions }));
    assert.match(await catalog.importJson(first), /out of date.*\nNothing changed/);
  }
});

test('a postponed game with no start stays on its own day until it is made up', async () => {
  const postponed = listing({
    gameDate: '2027-05-07T07:33:00Z',
    officialDate: '2027-05-08',
    status: { detailedState: 'Postponed', startTimeTBD: true },
  });
  assert.deepEqual(await homeGamesFrom(reply(postponed)), [['2027-05-07', undefined, 'postponed']]);
  assert.deepEqual(await homeGamesFrom(reply(postponed), reply(MAKE_UP)), [
    ['2027-05-08', '2027-05-08T18:20:00.000Z', 'scheduled'],
  ]);
});
