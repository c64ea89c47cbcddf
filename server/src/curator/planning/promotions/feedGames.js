import { createFixtureIndex } from '../games/fixtureIndex.js';

/** A feed lists each promotion under its game. This gives those rows their team's side as `game`. */
export const attachFeedGames = (rows, context) => {
  if (!rows.some(({ feed }) => feed)) return rows;
  const { findId, sidesById } = createFixtureIndex(context);
  return rows.flatMap((row) => {
    if (!row.feed) return row;
    const teamIds = context.findTeams(row.values.team).map(({ id }) => id);
    const sides = sidesById.get(findId(row.feed.fixtureId)) ?? [];
    const game = sides.find(({ teamId }) => teamIds.includes(teamId));
    if (game) return { ...row, game };
    context.findings.notices.add(row.origin, 'skipped a promotion of a team that is not known.');
    return [];
  });
};
