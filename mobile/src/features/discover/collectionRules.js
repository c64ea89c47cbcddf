import { addDays, utcDay } from '@firstfans/contract';
import { isPromoListed, listedPromos } from '../promotions/promoRules';

/** The first `count` promos of a category, by date. `sport` and `teamIds` narrow it when given. */
export const collectionPromos = (catalog, { category, sport, teamIds, count }, now) => {
  const fits = (promo) => promo.category === category && (!sport || promo.team.sport === sport);
  if (teamIds) return listedPromos(catalog, teamIds, now).filter(fits).slice(0, count);
  return catalog.collection(category, {
    // A venue's today is within a day of UTC's.
    fromDay: addDays(utcDay(now), -1),
    accepts: (promo) => fits(promo) && isPromoListed(promo, now),
    count,
  });
};
