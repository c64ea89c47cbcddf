// What is still to come, and in what order. Games and promos here are resolved (see resolve.js).
import { HOUR, LIMITS } from './limits.js';
import { compareText } from './text.js';
import { addDays, endOfVenueDay, venueDay } from './venueTime.js';

const GAME_LENGTH = 4 * HOUR;

export const isGameCalledOff = (game) =>
  game?.status === 'postponed' || game?.status === 'cancelled';

const getGameEndTime = (game) =>
  game.startAt === undefined
    ? endOfVenueDay(game.date, game.venue.timezone)
    : game.startAt + GAME_LENGTH;

export const hasGamePassed = (game, now) => game.status === 'final' || now >= getGameEndTime(game);

/** Neither cancelled itself nor tied to a game that is off. */
export const isPromoOn = (promo) => promo.status !== 'cancelled' && !isGameCalledOff(promo.game);

export const hasPromoDayPassed = (promo, now) => promo.date < venueDay(now, promo.venue.timezone);

export const isPromoUpcoming = (promo, now) => isPromoOn(promo) && !hasPromoDayPassed(promo, now);

/** Games and promotions dated before this day are left out of a full catalog. */
export const oldestKeptDay = (instant, timeZone) =>
  addDays(venueDay(instant, timeZone), -LIMITS.keptPastDays);

const compareByDayAndStart = (a, b) =>
  compareText(a.date, b.date) ||
  (a.startAt ?? Number.MAX_SAFE_INTEGER) - (b.startAt ?? Number.MAX_SAFE_INTEGER);

export const compareGames = (a, b) => compareByDayAndStart(a, b) || compareText(a.id, b.id);

export const comparePromos = (a, b) =>
  compareByDayAndStart(a, b) ||
  b.highlighted - a.highlighted ||
  compareText(a.title.toLowerCase(), b.title.toLowerCase()) ||
  compareText(a.id, b.id);
