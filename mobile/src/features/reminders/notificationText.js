import { linkTo } from '../../utils/appLinks';
import { whenText } from '../../utils/dateText';
import { opponentText } from '../../utils/teamText';
import { dotted, lines } from '../../utils/text';
import { eligibilityText, namedItem, SPECIAL_TICKET } from '../promotions/promoText';

// It gives the date, never "today", because a phone can deliver it late.
export const promoNotificationText = (promo, deviceZone) => ({
  title: `${promo.team.name}: ${promo.title}`,
  body: lines(
    dotted(namedItem(promo), eligibilityText(promo), promo.ticketPackage && SPECIAL_TICKET),
    dotted(whenText(promo, deviceZone), opponentText(promo)),
  ),
  link: linkTo('Promotion', promo.id),
});

export const NOTICE_TEXT = {
  title: 'Your teams have more promos',
  body: 'Open FirstFans to keep your reminders coming.',
  link: linkTo('Home'),
};
