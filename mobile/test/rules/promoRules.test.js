import { addDays, DAY, HOUR } from '@firstfans/contract';
import fc from 'fast-check';
import { aPromotion, aSponsoredCard, aTeam, aVenue } from '../../../test/support/records';
import { collectionPromos } from '../../src/features/discover/collectionRules';
import { bestThisWeek } from '../../src/features/home/homeRules';
import { nextPromo, weekPromos } from '../../src/features/promotions/promoRules';
import { sponsoredFor } from '../../src/features/sponsored/sponsoredRules';
import { NOW } from '../support/smallCatalog';
import { ask } from './ask';

const ZONES = ['America/New_York', 'Pacific/Honolulu', 'Asia/Tokyo'];
const FOLLOWED = ZONES.slice(1);
const WORLD = {
  venues: ZONES.map((id) => aVenue({ id, timezone: id })),
  teams: ZONES.map((id) => aTeam({ id, venueId: id })),
  games: [],
};

const somePromotions = fc
  .array(
    fc.record({
      teamId: fc.constantFrom(...ZONES),
      date: fc.integer({ min: 0, max: 12 }).map((days) => addDays('2027-01-12', days)),
      status: fc.constantFrom('announced', 'changed', 'cancelled'),
      highlighted: fc.boolean(),
    }),
    { maxLength: 14, size: 'max' },
  )
  .map((all) => all.map((fields, index) => aPromotion({ ...fields, id: `p${index}` })));

const sortedIds = (promos) => promos.map(({ id }) => id).sort();

test("Home and the collections go by each venue's own calendar", () =>
  fc.assert(
    fc.asyncProperty(somePromotions, fc.nat(72), async (promotions, hours) => {
      const now = NOW + hours * HOUR;
      const todayOf = ({ teamId }) =>
        new Date(now).toLocaleDateString('sv-SE', { timeZone: teamId });
      const ahead = promotions.filter(
        (promo) => promo.status !== 'cancelled' && promo.date >= todayOf(promo),
      );
      const thisWeek = ahead.filter((promo) => promo.date <= addDays(todayOf(promo), 6));
      const isFollowed = ({ teamId }) => FOLLOWED.includes(teamId);
      const datesOf = (promos) => promos.map(({ date }) => date);

      const shown = await ask({ ...WORLD, promotions }, (catalog) => ({
        next: nextPromo(catalog, FOLLOWED, now)?.date,
        week: sortedIds(weekPromos(catalog, FOLLOWED, now)),
        best: sortedIds(bestThisWeek(catalog, now)),
        collection: datesOf(collectionPromos(catalog, { category: 'bobblehead', count: 5 }, now)),
      }));
      expect(shown).toEqual({
        next: datesOf(ahead.filter(isFollowed)).sort()[0],
        week: sortedIds(thisWeek.filter(isFollowed)),
        best: sortedIds(thisWeek.filter(({ highlighted }) => highlighted)),
        collection: datesOf(ahead).sort().slice(0, 5),
      });
    }),
    { seed: 10000, numRuns: 60 },
  ));

test('one crowded day does not fill "Best this week"', async () => {
  const dates = [...Array(40).fill('2027-01-14'), '2027-01-16', '2027-01-19'];
  const promotions = dates.map((date, index) =>
    aPromotion({ id: `p${index}`, date, highlighted: true }),
  );
  const best = await ask({ promotions }, (catalog) => bestThisWeek(catalog, NOW));
  expect(best.map(({ date }) => date)).toEqual(dates.slice(-14));
});

test('sponsored cards show two at a time, and each gets a turn', async () => {
  const sponsoredCards = [
    ...['a', 'b', 'c'].map((id) => aSponsoredCard({ id })),
    aSponsoredCard({ id: 'elsewhere', placement: 'discover' }),
  ];
  const days = await ask({ sponsoredCards }, (catalog) =>
    [0, 1, 2].map((day) => sortedIds(sponsoredFor(catalog, 'home', NOW + day * DAY)).join('')),
  );
  expect(days.sort()).toEqual(['ab', 'ac', 'bc']);
});
