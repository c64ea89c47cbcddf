import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { describe, test } from 'node:test';
import {
  addDays,
  byKind,
  CATEGORIES,
  comparePromos,
  DAY,
  daysBetween,
  HOUR,
  isPromoUpcoming,
  PLACEMENTS,
  resolvePromotion,
  SPORTS,
  utcDay,
  venueClock,
  venueDay,
} from '@firstfans/contract';
import { catalogProblems } from '../sample/catalogProblems.js';
import { sampleCatalog, SHOWCASE } from '../sample/sampleCatalog.js';

const imageBaseUrl = 'http://127.0.0.1/images';

// Each weekday once, with both clock changes, a year's end and a leap day.
const INSTANTS = [
  '2025-06-12T14:00:00Z',
  '2027-03-14T07:30:00Z',
  '2027-11-06T23:00:00Z',
  '2027-12-31T05:30:00Z',
  '2028-02-28T18:00:00Z',
  '2029-08-07T00:00:00Z',
  '2031-10-01T12:00:00Z',
];

const repeats = (values) => [...values].sort().filter((value, at, all) => value === all[at - 1]);
const shareOf = (records, matches) => records.filter(matches).length / records.length;

for (const instant of INSTANTS) {
  describe(`generated at ${instant}`, () => {
    const now = Date.parse(instant);
    const catalog = sampleCatalog({ now, imageBaseUrl });
    const records = byKind((kind) => new Map(catalog[kind].map((record) => [record.id, record])));
    const promos = catalog.promotions.map((promotion) => resolvePromotion(promotion, records));
    const upcoming = promos.filter((promo) => isPromoUpcoming(promo, now)).sort(comparePromos);
    const promosById = new Map(promos.map((promo) => [promo.id, promo]));
    const shown = (state) => promosById.get(SHOWCASE[state].promotionId);
    const ofTeam = (state, list) => list.filter(({ teamId }) => teamId === SHOWCASE[state].teamId);
    const daysTo = (promo) => daysBetween(venueDay(now, promo.venue.timezone), promo.date);

    test('its records are sound and fit together', () => {
      assert.deepEqual(catalogProblems(catalog, now), []);
    });

    test('each game has two sides, and only the doubleheader books anyone twice', () => {
      const sides = (isHome) => catalog.games.filter((game) => game.isHome === isHome);
      const fixtureIds = (isHome) => sides(isHome).map(({ fixtureId }) => fixtureId);
      assert.deepEqual(fixtureIds(true), fixtureIds(false));
      const { date } = shown('doubleheader');
      assert.deepEqual(repeats(catalog.games.map((game) => `${game.teamId} ${game.date}`)), [
        `mlb-chicago-cubs ${date}`,
        `mlb-st-louis-cardinals ${date}`,
      ]);
      assert.deepEqual(repeats(sides(true).map((game) => `${game.venueId} ${game.date}`)), [
        `wrigley-field ${date}`,
      ]);
    });

    test('the week ahead has promos in every sport and category', () => {
      const week = upcoming.filter((promo) => daysTo(promo) < 7);
      assert.deepEqual(new Set(week.map(({ team }) => team.sport)), new Set(SPORTS));
      assert.deepEqual(new Set(week.map(({ category }) => category)), new Set(CATEGORIES));
      const highlighted = shareOf(week, (promo) => promo.highlighted);
      assert.ok(highlighted > 0.05 && highlighted < 0.35);
    });

    test("the Bulls' next promo is tomorrow's bobblehead, at a venue with a full guide", () => {
      const [next] = ofTeam('highlighted', upcoming);
      const { venue } = next;
      assert.equal(next, shown('highlighted'));
      assert.deepEqual(
        [next.title, next.highlighted, daysTo(next)],
        ['Mascot Bobblehead Night', true, 1],
      );
      assert.equal(venueClock(next.startAt, venue.timezone), '19:00');
      assert.equal(venueClock(next.game.gatesAt, venue.timezone), '17:30');
      assert.ok(next.team.ticketsUrl && next.team.gearUrl);
      assert.ok(venue.checked && venue.bagPolicy && venue.parking && venue.accessibility);
      assert.ok(venue.parkingLots.some((lot) => lot.partnerUrl));
      assert.equal(new Set(venue.stands.map(({ level }) => level)).size, 3);
    });

    test('every showcase state is there within a few days', () => {
      for (const [state, { teamId, promotionId }] of Object.entries(SHOWCASE)) {
        if (!promotionId) continue;
        assert.equal(shown(state).teamId, teamId);
        assert.ok(daysTo(shown(state)) >= 1 && daysTo(shown(state)) <= 4, state);
      }
      for (const status of ['changed', 'cancelled']) {
        assert.equal(shown(status).status, status);
        assert.ok(now - Date.parse(shown(status).updatedAt) < 6 * HOUR);
      }
      assert.equal(shown('ordinary').highlighted, false);
      const { startAt, eligibility, venue } = shown('missingDetails');
      assert.deepEqual([startAt, eligibility, venue.checked], [undefined, undefined, false]);
      assert.equal(shown('specialTicket').ticketPackage, true);
      assert.equal(shown('postponed').game.status, 'postponed');
      assert.equal(promos.filter(({ gameId }) => gameId === shown('ninePromos').gameId).length, 9);
      assert.ok(shown('longTitle').title.length > 340);
      assert.deepEqual(ofTeam('noPromos', promos), []);
      assert.ok(ofTeam('noPromos', catalog.games).some(({ isHome }) => isHome));
      assert.equal(
        shareOf(ofTeam('awayOnly', catalog.games), ({ isHome }) => isHome),
        0,
      );
    });
  });
}

describe('the sample catalog', () => {
  const now = Date.parse(INSTANTS[0]);
  const catalog = sampleCatalog({ now, imageBaseUrl });

  test('keeps its games and promos when generated a day later, the showcase aside', () => {
    const later = sampleCatalog({ now: now + DAY, imageBaseUrl });
    const [from, to] = [6, 70].map((days) => addDays(utcDay(now), days));
    const isPastShowcase = ({ date }) => date >= from && date <= to;
    for (const kind of ['games', 'promotions']) {
      assert.deepEqual(later[kind].filter(isPastShowcase), catalog[kind].filter(isPastShowcase));
      const before = new Map(catalog[kind].map((record) => [record.id, record]));
      const kept = later[kind].filter(({ id }) => before.has(id) && !id.startsWith('sample-'));
      assert.ok(kept.length > 0.95 * before.size);
      for (const record of kept) assert.deepEqual(record, before.get(record.id));
    }
  });

  test('has a guide for about half its venues', () => {
    assert.ok(Math.abs(shareOf(catalog.venues, ({ checked }) => checked) - 0.5) < 0.1);
  });

  test('links only to example.com and its own images', () => {
    const origins = new Set(JSON.stringify(catalog).match(/https?:\/\/[^/"]+/g));
    assert.deepEqual(origins, new Set(['https://example.com', 'http://127.0.0.1']));
  });

  test('has three illustrated cards for each placement', () => {
    for (const placement of PLACEMENTS) {
      assert.equal(catalog.sponsoredCards.filter((card) => card.placement === placement).length, 3);
    }
    for (const { imageUrl } of catalog.sponsoredCards) {
      const file = new URL(imageUrl.replace(imageBaseUrl, '../sample/images'), import.meta.url);
      assert.ok(existsSync(file), imageUrl);
    }
  });
});
