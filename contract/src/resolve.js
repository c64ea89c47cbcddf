// Rules and screens work on resolved records: the stored record joined to what it refers to.

// On Node 20, a spread followed by more fields is many times slower than this.
const extend = (record, fields) => Object.assign({}, record, fields);

const instantOf = (iso) => (iso === undefined ? undefined : Date.parse(iso));

/**
 * Adds `team`, `venue`, `startAt` and `gatesAt`. `records.teams` and `records.venues` are Maps by
 * id. Undefined when the team or venue is unknown.
 */
export const resolveGame = (game, records) => {
  const team = records.teams.get(game.teamId);
  const venue = records.venues.get(game.venueId);
  if (!team || !venue) return undefined;
  return extend(game, {
    team,
    venue,
    startAt: instantOf(game.startUtc),
    gatesAt: instantOf(game.gatesOpenUtc),
  });
};

/**
 * Makes a "promo": a promotion with its `team`, `venue`, `game` (when linked) and `startAt`, which
 * takes its game's start and opponent when it has none. `records` also has `games`.
 */
export const resolvePromotion = (promotion, records) => {
  const team = records.teams.get(promotion.teamId);
  const storedGame = records.games.get(promotion.gameId);
  const game = storedGame && resolveGame(storedGame, records);
  const venue = game?.venue ?? records.venues.get(team?.venueId);
  if (!team || !venue) return undefined;
  return extend(promotion, {
    team,
    venue,
    game,
    startAt: instantOf(promotion.startUtc) ?? game?.startAt,
    opponent: promotion.opponent ?? game?.opponent,
  });
};
