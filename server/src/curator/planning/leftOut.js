// An import never deletes. It lists what a file might have been expected to hold, and did not.
// A correction that names no team is not expected to hold anything else.
import {
  compareGames,
  comparePromos,
  hasGamePassed,
  isGameCalledOff,
  isPromoUpcoming,
  resolveGame,
  resolvePromotion,
} from '@firstfans/contract';
import { groupBy } from '../collections.js';
import { fixtureIdOf, groupFixtures } from './games/fixtures.js';

const sideKey = (teamId, isHome) => `${isHome} ${teamId}`;

// One team's schedule names many opponents, and says nothing about their other games.
const sidesCoveredBy = (rows) => {
  const playsIn = (team) => (row) => row.teams.includes(team);
  const subject = rows[0].teams.find((team) => team.id && rows.every(playsIn(team)));
  return rows.map(({ teams: [home] }) =>
    subject ? sideKey(subject.id, home === subject) : sideKey(home.id, true),
  );
};

export const gamesLeftOut = (rows, draft, now) => {
  const naming = rows.filter(({ values }) => values.home);
  const files = [...groupBy(naming, ({ origin }) => origin.file).values()];
  const covered = new Set(files.flatMap(sidesCoveredBy));
  const listed = new Set(rows.map(({ fixtureId }) => fixtureId));
  const unlisted = [...draft.games.values()].filter(
    (game) => covered.has(sideKey(game.teamId, game.isHome)) && !listed.has(fixtureIdOf(game)),
  );
  return [...groupFixtures(unlisted).values()]
    .map(([side]) => resolveGame(side, draft))
    .filter((game) => draft.stored.games.has(game.id))
    .filter((game) => !isGameCalledOff(game) && !hasGamePassed(game, now))
    .sort(compareGames);
};

export const promotionsLeftOut = (rows, draft, now) => {
  const teamIds = new Set(rows.filter(({ values }) => values.team).map(({ teamId }) => teamId));
  const listed = new Set(rows.map(({ id }) => id));
  return [...draft.stored.promotions.values()]
    .filter(({ id, teamId }) => teamIds.has(teamId) && !listed.has(id))
    .map(({ id }) => resolvePromotion(draft.promotions.get(id), draft))
    .filter((promo) => isPromoUpcoming(promo, now))
    .sort(comparePromos);
};
