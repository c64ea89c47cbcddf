import { addDays, HOUR, toIso, venueDay } from '@firstfans/contract';
import { SHOWCASE } from './showcase.js';

const LONG_TITLE =
  'Community Heroes Celebration: join us on the plaza for a pregame parade, live music and food ' +
  'trucks as we honor the teachers, nurses, firefighters and volunteers who keep our city going, ' +
  'then stay in your seats for a halftime salute with three hundred student musicians and a ' +
  'postgame drone show, with part of every ticket going to local food banks';

const event = (category, title) => ({ title, category, item: title, highlighted: false });

const giveaway = (category, title, item, eligibility) => ({
  title,
  category,
  item,
  ...(eligibility && { eligibility }),
  highlighted: category === 'bobblehead',
});

const EVENING = { start: '19:00', gatesLead: 90 };

// The first offer of each game is the one that SHOWCASE names.
const showcaseGames = (now) => ({
  highlighted: {
    awayId: 'nba-boston-celtics',
    daysAhead: 1,
    ...EVENING,
    offers: [
      giveaway('bobblehead', 'Mascot Bobblehead Night', 'Mascot Bobblehead', 'First 10,000 fans'),
    ],
  },
  ordinary: {
    awayId: 'nba-milwaukee-bucks',
    daysAhead: 3,
    ...EVENING,
    offers: [giveaway('theme', "'90s Night", 'Retro Rally Towel', 'All fans')],
  },
  changed: {
    awayId: 'nba-phoenix-suns',
    daysAhead: 2,
    ...EVENING,
    offers: [
      {
        ...giveaway('jersey_shirt', 'Replica Jersey Night', 'Replica Jersey', 'First 7,500 fans'),
        status: 'changed',
        updatedAt: toIso(now - 3 * HOUR),
      },
    ],
  },
  cancelled: {
    awayId: 'nhl-montreal-canadiens',
    daysAhead: 2,
    ...EVENING,
    offers: [
      {
        ...giveaway('theme', 'Knit Beanie Night', 'Knit Beanie', 'First 5,000 fans'),
        status: 'cancelled',
        updatedAt: toIso(now - 2 * HOUR),
      },
    ],
  },
  missingDetails: {
    awayId: 'mls-portland-timbers',
    daysAhead: 2,
    offers: [giveaway('theme', 'Rivalry Scarf Giveaway', 'Rivalry Scarf')],
  },
  specialTicket: {
    awayId: 'mlb-san-diego-padres',
    daysAhead: 2,
    ...EVENING,
    offers: [
      {
        ...giveaway('theme', 'Stargazer Night', 'Constellation Cap', 'Fans with the theme ticket'),
        ticketPackage: true,
      },
    ],
  },
  doubleheader: {
    awayId: 'mlb-st-louis-cardinals',
    daysAhead: 2,
    start: '13:20',
    gatesLead: 120,
    offers: [giveaway('kids_family', 'Kids Cap Day', 'Youth Cap', 'First 2,000 kids 12 and under')],
  },
  doubleheaderNightcap: {
    awayId: 'mlb-st-louis-cardinals',
    daysAhead: 2,
    ...EVENING,
    offers: [event('food_drink', '$2 Hot Dog Nightcap')],
  },
  postponed: {
    awayId: 'mlb-baltimore-orioles',
    daysAhead: 1,
    ...EVENING,
    status: 'postponed',
    offers: [giveaway('jersey_shirt', 'Skyline Tee Night', 'Skyline T-Shirt', 'First 18,000 fans')],
  },
  ninePromos: {
    awayId: 'mlb-miami-marlins',
    daysAhead: 3,
    ...EVENING,
    offers: [
      giveaway('bobblehead', 'Fan Favorite Bobblehead Night', 'Bobblehead', 'First 15,000 fans'),
      giveaway('jersey_shirt', 'Thank You T-Shirt Giveaway', 'Thank You T-Shirt', 'All fans'),
      giveaway('kids_family', 'Kids Poster Giveaway', 'Team Poster', 'Kids 14 and under'),
      event('kids_family', 'Postgame Catch in the Outfield'),
      event('food_drink', '$3 Nacho Night'),
      event('food_drink', 'Pregame Peach Cobbler Tasting'),
      event('theme', 'Fan Appreciation Finale'),
      event('theme', 'Brass Band on the Plaza'),
      event('theme', 'Postgame Drone Show'),
    ],
  },
  longTitle: {
    awayId: 'nfl-denver-broncos',
    daysAhead: 4,
    start: '15:25',
    gatesLead: 120,
    offers: [event('theme', LONG_TITLE)],
  },
});

const showcaseFixtures = ({ venues, teams }, now) =>
  Object.entries(showcaseGames(now)).map(([state, { awayId, daysAhead, offers, ...details }]) => {
    const { teamId, promotionId } = SHOWCASE[state];
    const home = teams.find(({ id }) => id === teamId);
    const venue = venues.find(({ id }) => id === home.venueId);
    return {
      id: `${promotionId}-game`,
      date: addDays(venueDay(now, venue.timezone), daysAhead),
      home,
      away: teams.find(({ id }) => id === awayId),
      venue,
      offers: offers.with(0, { ...offers[0], id: promotionId }),
      ...details,
    };
  });

const clashes = (fixture, shown) =>
  fixture.date === shown.date &&
  (fixture.venue === shown.venue ||
    [fixture.home, fixture.away].some((team) => team === shown.home || team === shown.away));

const upstages = (fixture, shown, now) =>
  fixture.home === shown.home &&
  fixture.date < shown.date &&
  fixture.date >= venueDay(now, shown.venue.timezone);

/**
 * Adds the showcase games as their hosts' next home games. They alone move with `now`; a scheduled
 * fixture in their way is left out rather than altered.
 */
export const withShowcase = (scheduled, directory, now) => {
  const showcase = showcaseFixtures(directory, now);
  const isInTheWay = (fixture) =>
    fixture.home.id === SHOWCASE.awayOnly.teamId ||
    showcase.some((shown) => clashes(fixture, shown) || upstages(fixture, shown, now));
  return scheduled
    .filter((fixture) => !isInTheWay(fixture))
    .map((fixture) =>
      fixture.home.id === SHOWCASE.noPromos.teamId ? { ...fixture, offers: [] } : fixture,
    )
    .concat(showcase);
};
