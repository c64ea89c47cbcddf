import { byKind, KINDS, recordProblem, venueDay } from '@firstfans/contract';

const ruleBook = ({ venues, teams, games }, now) => ({
  teams: { 'has no venue': (team) => venues.has(team.venueId) },
  games: {
    'has no team': (game) => teams.has(game.teamId),
    'has no venue': (game) => venues.has(game.venueId),
    'starts on another day': ({ startUtc, venueId, date }) =>
      !startUtc || venueDay(Date.parse(startUtc), venues.get(venueId).timezone) === date,
  },
  promotions: {
    'is not at a home game of its team and day': ({ gameId, teamId, date }) => {
      const game = games.get(gameId);
      return game?.isHome && game.teamId === teamId && game.date === date;
    },
    'was updated in the future': ({ updatedAt }) => Date.parse(updatedAt) <= now,
  },
});

/** A line for each record of a generated catalog that is unsound or does not fit the others. */
export const catalogProblems = (catalog, now) => {
  const records = byKind((kind) => new Map(catalog[kind].map((record) => [record.id, record])));
  const rules = ruleBook(records, now);
  const problemOf = (kind, record) =>
    records[kind].get(record.id) === record
      ? (recordProblem(kind, record) ??
        Object.keys(rules[kind] ?? {}).find((problem) => !rules[kind][problem](record)))
      : 'shares its id';
  return KINDS.flatMap((kind) =>
    catalog[kind].flatMap((record) => {
      const problem = problemOf(kind, record);
      return problem ? [`${kind} ${record.id}: ${problem}`] : [];
    }),
  );
};
