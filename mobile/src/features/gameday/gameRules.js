import {
  compareGames,
  comparePromos,
  hasGamePassed,
  isGameCalledOff,
  utcDay,
} from '@firstfans/contract';
import { uniqueBy } from '../../utils/lists';
import { isCancellationOld } from '../promotions/promoRules';

/** What checklists and the fan's choice hang on. Both sides' records of a game share it. */
export const gameKey = (game) => game.fixtureId ?? game.id;

// A game can gain its fixture id after the fan has planned it.
export const isGameNamed = (game, key) => key === game.id || key === game.fixtureId;

export const isGameAhead = (game, now) => game.status === 'scheduled' && !hasGamePassed(game, now);

/** The teams' games still ahead. A game between two of them appears once, as the host's. */
export const upcomingGames = (catalog, teamIds, now) => {
  const games = teamIds.flatMap(catalog.gamesOf).filter((game) => isGameAhead(game, now));
  const hostsFirst = games.sort((a, b) => b.isHome - a.isHome);
  return uniqueBy(hostsFirst, gameKey).sort(compareGames);
};

const hostSides = (catalog, game) =>
  catalog
    .teams()
    .filter((team) => team.name === game.opponent)
    .flatMap((team) => catalog.gamesOf(team.id))
    .filter((side) => gameKey(side) === gameKey(game));

/** A game's promos, with the host's when it is away. They stay for as long as the game does. */
const promosOfGame = (catalog, game, now) =>
  [game, ...(game.isHome ? [] : hostSides(catalog, game))]
    .flatMap((side) => catalog.promosOf(side.teamId).filter((promo) => promo.gameId === side.id))
    .filter((promo) => !isCancellationOld(promo, now))
    .sort(comparePromos);

export const tripTo = (catalog, game, now) => ({
  game,
  promos: promosOfGame(catalog, game, now),
  venue: catalog.venueWithGuide(game.venueId),
});

export const choiceOf = (game) => ({ gameId: gameKey(game), teamId: game.teamId, date: game.date });

/** The game to show when the fan has chosen none. */
const nextHomeGame = (games, touchedKeys, now) => {
  const homeGames = games.filter((game) => game.isHome);
  const underWay = homeGames.filter((game) => game.startAt <= now);
  const toStart = homeGames.find((game) => !underWay.includes(game));

  const attended = underWay.find((game) => touchedKeys.some((key) => isGameNamed(game, key)));
  if (attended) return attended;
  const [latest] = underWay.sort((a, b) => b.startAt - a.startAt);
  return !latest || toStart?.date === latest.date ? toStart : latest;
};

/** What became of a chosen game that should still have been ahead. */
const setbackOf = (choice, chosen, now) => {
  if (!chosen) return choice && choice.date >= utcDay(now) ? { status: 'removed' } : undefined;
  const isNews = isGameCalledOff(chosen) && !hasGamePassed(chosen, now);
  return isNews ? { status: chosen.status, game: chosen } : undefined;
};

/** Which game Game Day is on. `touchedKeys` names the games whose checklists the fan has used. */
export const pickGame = (catalog, { teamIds, choice, touchedKeys }, now) => {
  const games = upcomingGames(catalog, teamIds, now);
  const next = nextHomeGame(games, touchedKeys, now);
  const chosen =
    choice && catalog.gamesOf(choice.teamId).find((game) => isGameNamed(game, choice.gameId));
  const game = chosen && isGameAhead(chosen, now) ? chosen : next;
  return {
    game,
    isNext: game === next || (next !== undefined && gameKey(game) === gameKey(next)),
    hasGames: games.length > 0,
    setback: setbackOf(choice, chosen, now),
  };
};
