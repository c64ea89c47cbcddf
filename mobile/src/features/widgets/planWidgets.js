import { spoken } from '../../utils/text';
import { promoOutlook } from './promoOutlook';
import { snapshotOf } from './snapshot';
import { captioned, NOTICES, promoCard } from './widgetCards';
import { weekOf } from './widgetWeek';

const contentAt = (outlook, instant, deviceZone) => {
  const promo = outlook.nextAt(instant);
  if (!promo) return { next: NOTICES.noPromos };
  const card = promoCard(promo, instant, deviceZone);
  const next = { ...card, label: spoken('Next promo', card.label) };
  const week = outlook.weekAt(instant);
  if (week.count > 1) return { next, week: weekOf(week, instant, deviceZone) };
  const [only] = week.contenders;
  const weekCard = only
    ? captioned('One promo this week:', promoCard(only, instant, deviceZone))
    : captioned('Nothing this week. Next up:', card);
  return { next, weekCard };
};

/**
 * The snapshot for a fan who follows `teamIds`: what to show now, and at each change until the
 * catalog is too old, which is after `shownUntil`.
 */
export const planWidgets = (catalog, { teamIds, now, deviceZone, shownUntil }) => {
  const expiresAt = shownUntil + 1;
  const outlook = promoOutlook(catalog, teamIds, now, expiresAt);
  const entries = [];
  let shown;
  for (const instant of [now, ...outlook.turningPoints]) {
    const content = contentAt(outlook, instant, deviceZone);
    const text = JSON.stringify(content);
    // The first entry starts at 0, so that planning again a moment later gives the same snapshot.
    if (text !== shown) entries.push({ startsAt: shown ? instant : 0, ...content });
    shown = text;
  }
  return snapshotOf([...entries, { startsAt: expiresAt, next: NOTICES.outOfDate }]);
};
