import { comparePromos, hasPromoDayPassed, HOUR, isPromoUpcoming } from '@firstfans/contract';
import { daysUntil } from '../../utils/dateText';

export const WEEK_DAYS = 7;
const CANCELLED_LISTED_FOR = 24 * HOUR;
const CHANGED_BADGE_FOR = 72 * HOUR;

export const isCancellationOld = (promo, now) =>
  promo.status === 'cancelled' && now >= Date.parse(promo.updatedAt) + CANCELLED_LISTED_FOR;

/** Whether lists still show a promo. Unlike an upcoming one, it may be cancelled or its game off. */
export const isPromoListed = (promo, now) =>
  !hasPromoDayPassed(promo, now) && !isCancellationOld(promo, now);

export const listedPromos = (catalog, teamIds, now) =>
  teamIds
    .flatMap(catalog.promosOf)
    .filter((promo) => isPromoListed(promo, now))
    .sort(comparePromos);

export const isWithinWeek = (promo, now) => daysUntil(promo, now) < WEEK_DAYS;

export const nextPromoOfTeam = (catalog, teamId, now) =>
  catalog.promosOf(teamId).find((promo) => isPromoUpcoming(promo, now));

export const nextPromo = (catalog, teamIds, now) =>
  teamIds.flatMap((teamId) => nextPromoOfTeam(catalog, teamId, now) ?? []).sort(comparePromos)[0];

const upToWeekEnd = (promos, now) => {
  const end = promos.findIndex((promo) => !isWithinWeek(promo, now));
  return end < 0 ? promos : promos.slice(0, end);
};

/** The teams' listed promos for today and the next six days. */
export const weekPromos = (catalog, teamIds, now) =>
  teamIds
    .flatMap((teamId) => upToWeekEnd(catalog.promosOf(teamId), now))
    .filter((promo) => isPromoListed(promo, now))
    .sort(comparePromos);

export const changedBadgeEndsAt = (promo) => Date.parse(promo.updatedAt) + CHANGED_BADGE_FOR;

/** The one status badge that a promo wears, if any. */
export const promoStatusText = (promo, now) => {
  if (promo.status === 'cancelled') return 'Cancelled';
  if (promo.game?.status === 'cancelled') return 'Game cancelled';
  if (promo.game?.status === 'postponed') return 'Game postponed';
  return promo.status === 'changed' && now < changedBadgeEndsAt(promo) ? 'Changed' : undefined;
};

/** Whether arriving late can mean missing out. */
export const isLimited = (promo) =>
  /\b(first|1st)\s+\S*\d|\d[\d,]+\s+(fans|kids|adults|guests)\b|\blimited\b|supplies last/i.test(
    promo.eligibility ?? '',
  );
