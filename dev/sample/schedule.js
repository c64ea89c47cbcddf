import { addDays, daysBetween } from '@firstfans/contract';
import { inventOffers } from './promoOffers.js';
import { randomFor } from './random.js';

// Weeks run from Tuesday, which keeps a Monday game with the weekend before it.
const FIRST_TUESDAY = '1970-01-06';
const WEEKDAYS = ['Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday', 'Monday'];

// A league's week is a list of rounds. Each round pairs all its teams afresh, and the pairs take
// the round's slots in turn. A slot of several days is a series. No league has an off-season.
const ARENA_WEEK = [
  ['Tue', 'Wed'],
  ['Thu', 'Fri'],
  ['Sat', 'Sun', 'Mon'],
];
const LEAGUE_WEEKS = {
  MLB: [['Tue Wed Thu'], ['Fri Sat Sun', 'Fri Sat Sun', 'Sat Sun Mon']],
  NFL: [['Thu', 'Mon', 'Sat', 'Sat', ...Array(12).fill('Sun')]],
  MLS: [['Sat', 'Wed', 'Sat', 'Sun']],
  NWSL: [['Fri', 'Sun', 'Fri', 'Sat']],
  WNBA: [
    ['Tue', 'Wed', 'Thu'],
    ['Fri', 'Sat', 'Sun'],
  ],
  NBA: ARENA_WEEK,
  NHL: ARENA_WEEK,
};

const SPORT_TIMES = {
  baseball: { Day: ['13:05', '13:20', '15:10'], Night: ['18:40', '19:10'], gates: [90, 120] },
  basketball: { Day: ['14:30', '15:00'], Night: ['19:00', '19:30'], gates: [60, 90] },
  football: { Day: ['12:00', '13:00', '15:25'], Night: ['19:15', '19:20'], gates: [120] },
  hockey: { Day: ['13:00', '15:00'], Night: ['19:00', '19:30'], gates: [60, 90] },
  soccer: { Day: ['13:30', '16:00'], Night: ['19:00', '19:30'], gates: [60, 90] },
};
const DAY_GAME_CHANCES = { Saturday: 0.35, Sunday: 0.85 };

// The two halves of a league host each other in turn, so no team is long without a home game.
const pairTeams = (teams, round, seed) => {
  const order = randomFor(seed, 'halves', Math.floor(round / 2)).shuffled(teams);
  const size = Math.floor(teams.length / 2);
  const halves = [order.slice(0, size), order.slice(-size)];
  const visitors = randomFor(seed, 'visitors', round).shuffled(halves[(round + 1) % 2]);
  return halves[round % 2].map((home, index) => ({ home, away: visitors[index] }));
};

const pairsPlaying = ({ week, weekday }, teams, seed) =>
  Object.entries(LEAGUE_WEEKS).flatMap(([league, rounds]) => {
    const members = teams.filter((team) => team.league === league);
    return rounds.flatMap((slots, index) =>
      pairTeams(members, week * rounds.length + index, `${seed}/${league}`).filter((_, place) =>
        slots[place % slots.length].includes(weekday.slice(0, 3)),
      ),
    );
  });

const calendarDay = (date) => {
  const number = daysBetween(FIRST_TUESDAY, date);
  return { date, number, week: Math.floor(number / 7), weekday: WEEKDAYS[number % 7] };
};

const fixtureId = (day, home) =>
  [day.number, randomFor(home.id).between(0, 36 ** 6 - 1)]
    .map((part) => part.toString(36))
    .join('');

const inventDetails = ({ weekday }, home, offerCounts, random) => {
  const times = SPORT_TIMES[home.sport];
  const occasion = random.chance(DAY_GAME_CHANCES[weekday] ?? 0) ? 'Day' : 'Night';
  const facts = { team: home.aliases[0], city: home.city, weekday, occasion };
  return {
    start: random.pick(times[occasion]),
    ...(random.chance(0.85) && { gatesLead: random.pick(times.gates) }),
    offers: inventOffers(random.pick(offerCounts), facts, random),
  };
};

/**
 * The fixtures of `dayCount` days from `firstDay`. A day's fixtures follow from its date and the
 * seed, never from the days around it. Each game draws its number of promos from `offerCounts`.
 */
export const scheduleFixtures = ({ venues, teams }, { firstDay, dayCount, offerCounts, seed }) => {
  const venuesById = new Map(venues.map((venue) => [venue.id, venue]));
  const days = Array.from({ length: dayCount }, (_, at) => calendarDay(addDays(firstDay, at)));
  return days.flatMap((day) => {
    const bookings = new Map();
    for (const pair of pairsPlaying(day, teams, seed)) {
      if (!bookings.has(pair.home.venueId)) bookings.set(pair.home.venueId, pair);
    }
    return [...bookings].map(([venueId, { home, away }]) => ({
      id: fixtureId(day, home),
      date: day.date,
      home,
      away,
      venue: venuesById.get(venueId),
      ...inventDetails(day, home, offerCounts, randomFor(seed, day.date, home.id)),
    }));
  });
};
