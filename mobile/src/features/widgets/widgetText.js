import { dayText, daysUntil, startText } from '../../utils/dateText';
import { linkTo } from '../../utils/appLinks';
import { spoken } from '../../utils/text';
import { promoStatusText } from '../promotions/promoRules';
import { SPECIAL_TICKET } from '../promotions/promoText';

const TITLE_LENGTH = 90;

// Cut between code points: Swift refuses a whole snapshot that holds half of one.
const shorten = (title) => {
  const letters = [...title.trim().replace(/\s+/g, ' ')];
  const kept = letters.slice(0, TITLE_LENGTH).join('');
  return letters.length > TITLE_LENGTH ? `${kept.trimEnd()}…` : kept;
};

/** What both widgets say about a promo at an instant. */
export const describePromo = (promo, now, deviceZone) => {
  const title = shorten(promo.title);
  const time = startText(promo, deviceZone);
  const isToday = daysUntil(promo, now) === 0;
  const notes = [promo.ticketPackage && SPECIAL_TICKET, promoStatusText(promo, now)].filter(
    Boolean,
  );
  return {
    title,
    time,
    isToday,
    notes,
    label: spoken(title, promo.team.name, isToday && 'Today', dayText(promo.date), time, ...notes),
    link: linkTo('Promotion', promo.id),
  };
};
