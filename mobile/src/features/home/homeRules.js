import { addDays, comparePromos, isPromoUpcoming, utcDay } from '@firstfans/contract';
import { groupBy, uniqueBy } from '../../utils/lists';
import { isWithinWeek, WEEK_DAYS } from '../promotions/promoRules';

const MOST_BEST = 14;

/** Highlighted promos of all teams. When there are too many, each day gets its turn. */
export const bestThisWeek = (catalog, now) => {
  // A venue's today is within a day of UTC's.
  const days = Array.from({ length: WEEK_DAYS + 2 }, (_, index) => addDays(utcDay(now), index - 1));
  const all = days
    .flatMap(catalog.highlightsOn)
    .filter((promo) => isPromoUpcoming(promo, now) && isWithinWeek(promo, now));
  if (all.length <= MOST_BEST) return all;

  const eachTeamFirst = [...new Set([...uniqueBy(all, (promo) => promo.teamId), ...all])];
  return [...groupBy(eachTeamFirst, (promo) => promo.date).values()]
    .flatMap((promos) => promos.map((promo, turn) => ({ promo, turn })))
    .sort((a, b) => a.turn - b.turn)
    .slice(0, MOST_BEST)
    .map(({ promo }) => promo)
    .sort(comparePromos);
};
