import { createFixtureIndex } from '../games/fixtureIndex.js';

/**
 * A feed lists each promotion under its game. This gives those rows their team's side as `game`.
 * Under a listing that is out of date, so is what it says of a published promotion.
 */
export const attachFeedGames = (rows, gameRows, context) => {
  if (!rows.some(({ feed }) => feed)) return rows;
  const { findId, sidesById } = createFixtureIndex(context);
  const outdated = new Set(gameRows.filter((row) => row.isOutdated).map((row) => row.values.id));
  return rows.flatMap((row) => {
    if (!row.feed) return row;
    const teamIds = context.findTeams(row.values.team).map(({ id }) => id);
    const sides = sidesById.get(findId(row.feed.fixtureId)) ?? [];
    const game = sides.find(({ teamId }) => teamIds.includes(teamId));
    const isOutdated =
      outdated.has(row.feed.fixtureId) && context.draft.promotions.has(row.values.id);
    if (game) return { ...row, game, match: { isOutdated } };
    context.findings.notices.add(row.origin, 'skipped a promotion of a team that is not known.');
    return [];
  });
};
