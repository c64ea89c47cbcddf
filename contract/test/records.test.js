import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { aGame, aPromotion, aTeam, aVenue } from '../../test/support/records.js';
import {
  comparePromos,
  foldText,
  hasGamePassed,
  isHttpsUrl,
  isPromoUpcoming,
  KINDS,
  recordProblem,
  resolveGame,
  resolvePromotion,
} from '../src/index.js';

const byId = (records) => new Map(records.map((record) => [record.id, record]));
const recordsWith = (games) => ({
  teams: byId([aTeam()]),
  venues: byId([aVenue(), aVenue({ id: 'paris', timezone: 'Europe/Paris' })]),
  games: byId(games),
});
const promoOf = (fields, game) =>
  resolvePromotion(aPromotion({ gameId: game?.id, ...fields }), recordsWith(game ? [game] : []));

test('a problem names the field and what it should be', () => {
  assert.equal(recordProblem('promotions', aPromotion()), undefined);
  assert.equal(recordProblem('promotions', aPromotion({ date: undefined })), 'date is missing');
  assert.equal(
    recordProblem('venues', aVenue({ parkingLots: [{ id: 'c', name: 'C', lat: 91, lng: 0 }] })),
    'parkingLots.0.lat must be a number from -90 to 90',
  );
});

test('arbitrary JSON is reported, never thrown on', () => {
  fc.assert(
    fc.property(fc.constantFrom(...KINDS), fc.jsonValue(), (kind, value) => {
      assert.equal(typeof recordProblem(kind, value), 'string');
    }),
    { seed: 10000 },
  );
});

test('only plain https addresses count as links', () => {
  assert.ok(isHttpsUrl('https://example.com/a?b=c'));
  for (const url of [
    'http://example.com',
    'javascript:alert(1)',
    'https://a.com@b.com',
    'https://',
  ])
    assert.equal(isHttpsUrl(url), false, url);
});

test('names fold case, accents, punctuation and spacing', () => {
  assert.equal(foldText('  CF  Montréal! '), 'cf montreal');
  assert.equal(foldText('St. Patrick’s Day'), foldText("st patrick's day"));
});

test("a promo takes its game's start, opponent and venue", () => {
  const promo = promoOf({}, aGame({ venueId: 'paris', startUtc: '2027-01-14T19:00:00Z' }));
  assert.equal(promo.startAt, Date.parse('2027-01-14T19:00:00Z'));
  assert.equal(promo.opponent, aGame().opponent);
  assert.equal(promo.venue.id, 'paris');
});

test('a promo is upcoming until midnight at its venue, unless it or its game is off', () => {
  const lastMinute = Date.parse('2027-01-15T05:59:00Z');
  assert.equal(isPromoUpcoming(promoOf({}), lastMinute), true);
  assert.equal(isPromoUpcoming(promoOf({}), lastMinute + 60_000), false);
  assert.equal(isPromoUpcoming(promoOf({ status: 'cancelled' }), lastMinute), false);
  assert.equal(isPromoUpcoming(promoOf({}, aGame({ status: 'postponed' })), lastMinute), false);
});

test('a game passes when final, four hours after its start, or when its day ends', () => {
  const passed = (fields, iso) =>
    hasGamePassed(resolveGame(aGame(fields), recordsWith([])), Date.parse(iso));
  assert.equal(passed({}, '2027-01-15T04:59:00Z'), false);
  assert.equal(passed({}, '2027-01-15T05:00:00Z'), true);
  assert.equal(passed({ status: 'final' }, '2027-01-15T02:00:00Z'), true);
  assert.equal(passed({ startUtc: undefined }, '2027-01-15T05:59:00Z'), false);
  assert.equal(passed({ startUtc: undefined }, '2027-01-15T06:00:00Z'), true);
});

test('within a day promos go by start, then highlighted, then title', () => {
  const evening = '2027-01-15T01:00:00Z';
  const inOrder = [
    { title: 'Z', startUtc: '2027-01-14T19:00:00Z' },
    { title: 'Y', startUtc: evening, highlighted: true },
    { title: 'a', startUtc: evening },
    { title: 'B', startUtc: evening },
    { title: 'A', highlighted: true },
  ].map((fields) => promoOf(fields));
  assert.deepEqual([...inOrder].reverse().sort(comparePromos), inOrder);
});
