// A fixture is one game as played. Its "sides" are its game records: one for each team we know.
import { groupBy } from '../../collections.js';

export const fixtureIdOf = (game) => game.fixtureId ?? game.id;

/** A Map from each fixture's id to its sides, the home side first. */
export const groupFixtures = (games) => {
  const fixtures = groupBy(games, fixtureIdOf);
  for (const sides of fixtures.values()) sides.sort((a, b) => b.isHome - a.isHome);
  return fixtures;
};

/** `[home, away]`: each a team's record, or only `{ name }` where there is no side for it. */
export const teamsOf = ([side, otherSide], records) => {
  const pair = [
    records.teams.get(side.teamId),
    otherSide ? records.teams.get(otherSide.teamId) : { name: side.opponent },
  ];
  return side.isHome ? pair : pair.reverse();
};
