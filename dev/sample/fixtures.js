// A fixture is one meeting of two teams: `{ id, date, home, away, venue, offers }`, with `start`
// ('HH:MM' at the venue), `gatesLead` (minutes) and `status` where it has them.
import { addDays, MINUTE, toIso, venueInstant } from '@firstfans/contract';

// Further ahead than any catalog reaches, so that nothing is announced in the future.
const ANNOUNCED_DAYS_AHEAD = 190;

const homeGameId = (fixture) => `${fixture.id}-h`;

const gamesOf = (fixture) => {
  const { id, date, home, away, venue, start, gatesLead, status = 'scheduled' } = fixture;
  const startAt = start && venueInstant(date, start, venue.timezone);
  const shared = {
    venueId: venue.id,
    date,
    ...(start && { startUtc: toIso(startAt) }),
    status,
    fixtureId: id,
  };
  return [
    {
      id: homeGameId(fixture),
      teamId: home.id,
      opponent: away.name,
      isHome: true,
      ...shared,
      ...(gatesLead && { gatesOpenUtc: toIso(startAt - gatesLead * MINUTE) }),
    },
    { id: `${id}-a`, teamId: away.id, opponent: home.name, isHome: false, ...shared },
  ];
};

const promotionsOf = (fixture) =>
  fixture.offers.map((offer, index) => ({
    id: `${fixture.id}-${index + 1}`,
    teamId: fixture.home.id,
    gameId: homeGameId(fixture),
    date: fixture.date,
    status: 'announced',
    updatedAt: `${addDays(fixture.date, -ANNOUNCED_DAYS_AHEAD)}T15:00:00.000Z`,
    sourceUrl: 'https://example.com/promos',
    ...offer,
  }));

export const recordsOf = (fixtures) => ({
  games: fixtures.flatMap(gamesOf),
  promotions: fixtures.flatMap(promotionsOf),
});
