import { whenText } from '../../utils/dateText';
import { matchupText } from '../../utils/teamText';
import { dotted, lines, spoken } from '../../utils/text';
import { promoStatusText } from './promoRules';

export const SPECIAL_TICKET = 'Special ticket required';
export const CHECK_WITH_TEAM = 'Teams can change or cancel promos; check with the team.';
export const FOLLOW_PROMPT = 'Follow a team to see its promos';
export const NO_PROMOS = 'No promos announced';

export const CATEGORY_LOOKS = {
  bobblehead: { label: 'Bobblehead', collection: 'Bobbleheads', icon: 'emoticon-happy-outline' },
  theme: { label: 'Theme night', collection: 'Theme nights', icon: 'party-popper' },
  jersey_shirt: { label: 'Jersey or shirt', collection: 'Jerseys', icon: 'tshirt-crew' },
  food_drink: { label: 'Food and drink', collection: 'Food and drink', icon: 'food-hot-dog' },
  kids_family: {
    label: 'Kids and family',
    collection: 'Kids and family',
    icon: 'human-male-child',
  },
};

export const eligibilityText = (promo) => promo.eligibility ?? 'Eligibility not stated';

/** The item, unless it only repeats the title, as it does when the team named none. */
export const namedItem = (promo) => (promo.item === promo.title ? undefined : promo.item);

/** All that a card shows of a promo, as one phrase for a screen reader. */
export const spokenPromo = (promo, now, deviceZone) =>
  spoken(
    promo.title,
    promoStatusText(promo, now),
    promo.team.name,
    whenText(promo, deviceZone),
    promo.eligibility,
    promo.ticketPackage && SPECIAL_TICKET,
  );

/** Written for someone who does not have the app. */
export const promoShareText = (promo, now, deviceZone) => {
  const status = promoStatusText(promo, now);
  return lines(
    status ? `${promo.title} (${status})` : promo.title,
    matchupText(promo),
    dotted(whenText(promo, deviceZone), `${promo.venue.name}, ${promo.venue.city}`),
    namedItem(promo) && `What you get: ${promo.item}`,
    promo.eligibility && `Who gets one: ${promo.eligibility}`,
    promo.ticketPackage && SPECIAL_TICKET,
    CHECK_WITH_TEAM,
    promo.sourceUrl,
  );
};
