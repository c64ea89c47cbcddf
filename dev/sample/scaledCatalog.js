import { byKind, utcDay } from '@firstfans/contract';
import { recordsOf } from './fixtures.js';
import { inventDirectories } from './inventedDirectories.js';
import { DIRECTORY, furnishDirectory } from './sampleDirectory.js';
import { scheduleFixtures } from './schedule.js';

const SEASON_DAYS = 182;
const LARGE_SCALE = 10;
const ONE_TEAM_ID = 'nba-chicago-bulls';

const seasonOf = (directory, today, seed) => ({
  ...furnishDirectory(directory, today),
  ...recordsOf(
    scheduleFixtures(directory, {
      firstDay: today,
      dayCount: SEASON_DAYS,
      offerCounts: [0, 0, 1, 1, 1, 2],
      seed,
    }),
  ),
  // A card's image would send a benchmark's browser to the network.
  sponsoredCards: [],
});

const usual = (today, seed) => seasonOf(DIRECTORY, today, seed);

const large = (today, seed) => {
  const seasons = [
    usual(today, seed),
    ...inventDirectories(DIRECTORY, LARGE_SCALE - 1, seed).map((directory, index) =>
      seasonOf(directory, today, `${seed}/${index}`),
    ),
  ];
  return byKind((kind) => seasons.flatMap((season) => season[kind]));
};

const oneTeam = (today, seed) => {
  const catalog = usual(today, seed);
  const games = catalog.games.filter(({ teamId }) => teamId === ONE_TEAM_ID);
  return {
    ...catalog,
    venues: catalog.venues.filter(({ id }) => games.some(({ venueId }) => venueId === id)),
    teams: catalog.teams.filter(({ id }) => id === ONE_TEAM_ID),
    games,
    promotions: catalog.promotions.filter(({ teamId }) => teamId === ONE_TEAM_ID),
  };
};

const SIZES = { oneTeam, usual, large };

/**
 * Six months of games from `now` (epoch milliseconds), for benchmarks. Each size holds the smaller
 * ones unchanged, so the same fan sees the same screens in all three.
 */
export const scaledCatalog = ({ size, now, seed = 1 }) => SIZES[size](utcDay(now), seed);
