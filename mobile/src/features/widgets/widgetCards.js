import { teamColors } from '../../theme/teamColors';
import { linkTo } from '../../utils/appLinks';
import { dayParts } from '../../utils/dateText';
import { monogramOf, shortTeamName } from '../../utils/teamText';
import { dotted } from '../../utils/text';
import { CATEGORY_LOOKS, FOLLOW_PROMPT, NO_PROMOS } from '../promotions/promoText';
import { describePromo } from './widgetText';

// A card names its picture twice: `icon` in the app's icon font, `symbol` in Apple's SF Symbols.
const CATEGORY_SYMBOLS = {
  bobblehead: 'face.smiling',
  theme: 'party.popper.fill',
  jersey_shirt: 'tshirt.fill',
  food_drink: 'fork.knife',
  kids_family: 'figure.and.child.holdinghands',
};

const notice = (title, screen, icon, symbol) => ({
  title,
  label: title,
  link: linkTo(screen),
  icon,
  symbol,
});

export const NOTICES = {
  neverOpened: notice('Open FirstFans to get started', 'Home', 'ticket-outline', 'ticket'),
  outOfDate: notice('Open FirstFans to refresh', 'Home', 'refresh', 'arrow.clockwise'),
  noFollows: notice(FOLLOW_PROMPT, 'Discover', 'star-outline', 'star'),
  noPromos: notice(NO_PROMOS, 'MyTeams', 'calendar-blank-outline', 'calendar'),
};

export const promoCard = (promo, now, deviceZone) => {
  const { title, time, isToday, notes, label, link } = describePromo(promo, now, deviceZone);
  const { weekday, month, date } = dayParts(promo.date);
  const { wash, badge, onBadge } = teamColors(promo.team);
  return {
    title,
    label,
    link,
    icon: CATEGORY_LOOKS[promo.category].icon,
    symbol: CATEGORY_SYMBOLS[promo.category],
    wash,
    badge: { text: monogramOf(promo.team), color: badge, textColor: onBadge },
    eyebrow: `${isToday ? 'Today' : weekday}, ${month} ${date}`.toUpperCase(),
    detail: dotted(time, shortTeamName(promo.team)),
    notes,
  };
};

export const captioned = (caption, card) => ({
  ...card,
  caption,
  label: `${caption} ${card.label}`,
});
