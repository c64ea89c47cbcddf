import { isGameCalledOff } from '@firstfans/contract';
import { groupBy } from '../../collections.js';

const slotKey = (teamId, { date, startUtc }) => `${teamId}|${date}|${startUtc}`;

/**
 * A team hosts one game at a time. So an unmatched row that takes the place of a game against "TBD"
 * or a misspelled team corrects that game, and one that would bring such a name back is out of date.
 */
export const matchUnknownOpponents = (rows, { sidesById }) => {
  const claimed = new Set(rows.map(({ match }) => match.id));
  const unclaimed = groupBy(sidesById, ([id, [side]]) =>
    side.isHome && !isGameCalledOff(side) && !claimed.has(id) ? slotKey(side.teamId, side) : [],
  );
  return rows.map((row) => {
    if (row.match.id || row.match.isAmbiguous) return row;
    const [home, away] = row.teams;
    const inItsPlace = unclaimed.get(slotKey(home.id, row));
    if (inItsPlace?.length !== 1) return row;
    const [[id, sides]] = inItsPlace;
    const hasKnownOpponent = sides.length > 1;
    return hasKnownOpponent && away.id
      ? row
      : { ...row, match: { id, isOutdated: hasKnownOpponent } };
  });
};
