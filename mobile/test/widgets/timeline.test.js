import { addDays, DAY, HOUR, isPromoOn, toIso, utcDay, venueInstant } from '@firstfans/contract';
import fc from 'fast-check';
import { aGame, aPromotion, aTeam, aVenue } from '../../../test/support/records';
import { nextPromo, promoStatusText, weekPromos } from '../../src/features/promotions/promoRules';
import { entryAt } from '../../src/features/widgets/snapshot';
import { linkTo } from '../../src/utils/appLinks';
import { catalogOf, planAt } from './planning';

const ZONES = [
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Los_Angeles',
  'America/St_Johns',
  'Europe/London',
  'Pacific/Honolulu',
  'Pacific/Auckland',
];
const venues = ZONES.map((timezone) => aVenue({ id: timezone, timezone }));
const zone = fc.constantFrom(...ZONES);

const happening = fc.record({
  team: fc.nat(2),
  days: fc.oneof(fc.integer({ min: -2, max: 16 }), fc.integer({ min: 0, max: 60 })),
  clock: fc.constantFrom(undefined, '13:05', '19:00'),
  status: fc.constantFrom('announced', 'announced', 'changed', 'cancelled'),
  hoursSinceUpdate: fc.nat(80),
  highlighted: fc.boolean(),
  game: fc.option(fc.record({ status: fc.constantFrom('scheduled', 'postponed') })),
});

const seasonAround = (writtenAt, teamZones, happenings) => {
  const dateOf = ({ days }) => addDays(utcDay(writtenAt), days);
  return catalogOf({
    venues,
    teams: teamZones.map((venueId, team) => aTeam({ id: `t${team}`, venueId })),
    games: happenings.flatMap(({ game, team }, id) =>
      game ? aGame({ ...game, id: `g${id}`, teamId: `t${team}`, venueId: teamZones[team] }) : [],
    ),
    promotions: happenings.map((each, id) =>
      aPromotion({
        id: `p${id}`,
        gameId: `g${id}`,
        teamId: `t${each.team}`,
        date: dateOf(each),
        startUtc: each.clock && toIso(venueInstant(dateOf(each), each.clock, teamZones[each.team])),
        status: each.status,
        highlighted: each.highlighted,
        updatedAt: toIso(writtenAt - each.hoursSinceUpdate * HOUR),
      }),
    ),
  });
};

const linkOf = (promo) => linkTo('Promotion', promo.id);

const expectSameAsHome = (catalog, { next, week, weekCard }, instant) => {
  const promo = nextPromo(catalog, catalog.teamIds, instant);
  expect(next.link).toBe(promo ? linkOf(promo) : linkTo('MyTeams'));
  expect(next.notes?.[0]).toBe(promo && promoStatusText(promo, instant));

  const promos = weekPromos(catalog, catalog.teamIds, instant).filter(isPromoOn);
  const rows = weekCard?.caption === 'One promo this week:' ? [weekCard] : (week?.rows ?? []);
  const links = rows.map(({ link }) => link);
  const shown = promos.filter((each) => links.includes(linkOf(each)));
  const days = (list) => new Set(list.map(({ date }) => date)).size;
  expect(links).toEqual(shown.map(linkOf));
  expect(shown).toHaveLength(Math.min(promos.length, 4));
  expect(days(shown)).toBe(Math.min(days(promos), 4));
  expect(week?.more.at(-1) ?? '').toBe(promos.length > 4 ? `+${promos.length - 4} more` : '');
};

test('at any instant of the next 7 days, in any zone, the widgets agree with Home', () => {
  const agreement = fc.property(
    fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2028, 0) }),
    fc.tuple(zone, zone, zone),
    fc.array(happening, { maxLength: 30, size: 'max' }),
    zone,
    fc.array(fc.nat(7 * DAY), { minLength: 5 }),
    (writtenAt, teamZones, happenings, deviceZone, waits) => {
      const catalog = seasonAround(writtenAt, teamZones, happenings);
      const snapshot = planAt(writtenAt, catalog, deviceZone);
      const edges = snapshot.entries
        .slice(1, -1)
        .flatMap(({ startsAt }) => [startsAt - 1, startsAt]);
      for (const instant of [...waits.map((wait) => writtenAt + wait), ...edges]) {
        expectSameAsHome(catalog, entryAt(snapshot, instant), instant);
      }
    },
  );
  fc.assert(agreement, { seed: 20270611, numRuns: 120 });
});

test('30 teams with nine long promos every day still make a small snapshot', () => {
  const teams = Array.from({ length: 30 }, (_, n) => aTeam({ id: `t${n}`, venueId: ZONES[n % 4] }));
  const promotions = teams.flatMap(({ id: teamId }) =>
    Array.from({ length: 9 * 20 }, (_, n) => {
      const date = addDays('2027-06-11', n % 20);
      return aPromotion({ id: `${teamId}-${n}`, teamId, date, title: 'Long '.repeat(100) });
    }),
  );
  const snapshot = planAt(Date.UTC(2027, 5, 11, 17), catalogOf({ venues, teams, promotions }));
  expect(JSON.stringify(snapshot).length).toBeLessThan(70_000);
});
