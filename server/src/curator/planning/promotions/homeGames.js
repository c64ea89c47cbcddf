import { compareText, HOUR, isGameCalledOff } from '@firstfans/contract';
import { groupBy, patch } from '../../collections.js';
import { byStart } from '../matching.js';
import { prefer } from '../names.js';
import { carryAlong, keepClock, slotOf } from '../when.js';

// The second game of a doubleheader often has no time, as it starts when the first has ended.
const SECOND_GAME_FOLLOWS = 4 * HOUR;

/** Gives a team's home games of a day, in the order they start. */
export const indexHomeGames = (games) => {
  const byDay = groupBy(games.values(), (game) =>
    game.isHome ? `${game.date} ${game.teamId}` : [],
  );
  for (const sameDay of byDay.values())
    sameDay.sort((a, b) => byStart(a, b) || compareText(a.id, b.id));
  return ({ teamId, date }) => byDay.get(`${date} ${teamId}`) ?? [];
};

/** At a doubleheader the promotion's time picks the game; with no time it is the first. */
const pickGame = (games, { startUtc }) => {
  const startOf = (game) =>
    game.startUtc ? Date.parse(game.startUtc) : Date.parse(games[0].startUtc) + SECOND_GAME_FOLLOWS;
  const distance = (game) => Math.abs(startOf(game) - Date.parse(startUtc));
  const exact = prefer(games, (game) => distance(game) === 0);
  const playing = prefer(exact, (game) => !isGameCalledOff(game));
  return playing.reduce(
    (best, game) => (distance(game) < distance(best) ? game : best),
    playing[0],
  );
};

const isItsGame = (game, { teamId, date }) => game?.teamId === teamId && game.date === date;

/** Links a promotion to a home game of its day, keeping a link that still holds. */
export const linkToGame = (promotion, { draft, homeGamesOf }) =>
  isItsGame(draft.games.get(promotion.gameId), promotion)
    ? promotion
    : patch(promotion, { gameId: pickGame(homeGamesOf(promotion), promotion)?.id ?? null });

/** Lets the promotion's time pick again among the home games of its day. */
export const relink = (promotion, context) =>
  linkToGame(
    patch(promotion, { gameId: pickGame(context.homeGamesOf(promotion), promotion)?.id }),
    context,
  );

/** Whether a row would take a promotion back to where its game used to be. */
export const isLeftBehind = (wanted, current, { draft, homeGamesOf }) => {
  const game = draft.games.get(current?.gameId);
  if (!game) return false;
  const former = draft.formerForms('games', game.id).filter(({ date }) => date === wanted.date);
  if (wanted.date !== current.date) return former.length > 0 && homeGamesOf(wanted).length === 0;
  const startsThen = ({ startUtc }) => startUtc && startUtc === wanted.startUtc;
  return former.some(startsThen) && ![current, ...homeGamesOf(wanted)].some(startsThen);
};

const moveWithGame = (promotion, { draft }) => {
  const [before, after] = [draft.stored, draft].map(({ games }) => games.get(promotion.gameId));
  if (before === after) return promotion;
  if (before.teamId !== after.teamId) return patch(promotion, { gameId: null });
  const startUtc = carryAlong(promotion.startUtc, slotOf(before, draft), slotOf(after, draft));
  return patch(promotion, { date: after.date, startUtc: startUtc ?? null });
};

const followGame = (published, context) => {
  const { draft, homeGamesOf } = context;
  const moved = moveWithGame(published, context);
  const isNewChoice = ({ id, startUtc }) => {
    const before = draft.stored.games.get(id);
    return !before || (id !== moved.gameId && before.startUtc !== startUtc);
  };
  const hasNewChoice = moved.startUtc && homeGamesOf(moved).some(isNewChoice);
  const linked = hasNewChoice ? relink(moved, context) : linkToGame(moved, context);
  const game = draft.games.get(linked.gameId);
  if (published.gameId || !game || linked.startUtc === game.startUtc) return linked;
  // Its time was read at the team's own venue, and the game may turn out to be in another zone.
  const startUtc = keepClock(linked.startUtc, slotOf(published, draft), slotOf(linked, draft));
  return patch(linked, { startUtc });
};

/** Moves published promotions with their games, and links them to games that have just come. */
export const followGames = (context) => {
  const { draft } = context;
  if (draft.touched.games.size === 0) return;
  for (const published of draft.stored.promotions.values()) {
    const followed = followGame(published, context);
    const differs = (field) => followed[field] !== published[field];
    if (['gameId', 'date', 'startUtc'].some(differs)) draft.put('promotions', followed);
  }
};
