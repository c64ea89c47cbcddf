import { comparePromos } from '@firstfans/contract';
import { teamColors } from '../../theme/teamColors';
import { linkTo } from '../../utils/appLinks';
import { dayParts } from '../../utils/dateText';
import { uniqueBy } from '../../utils/lists';
import { monogramOf } from '../../utils/teamText';
import { countText, dotted, spoken } from '../../utils/text';
import { describePromo } from './widgetText';

export const MAX_ROWS = 4;
const YOUR_WEEK = 'Your week';

const dayOf = (promo) => promo.date;
const gameOf = (promo) => `${promo.teamId} ${promo.date}`;

/**
 * The promos that earn a row, most deserving first, from a list in date order. So that one busy
 * game hides nothing else, each day gets a row before any gets two, and then each team's game does.
 */
export const pickForRows = (promos) =>
  [...new Set([...uniqueBy(promos, dayOf), ...uniqueBy(promos, gameOf), ...promos])].slice(
    0,
    MAX_ROWS,
  );

const rowOf = (promo, rank, now, deviceZone) => {
  const { isToday, notes, ...words } = describePromo(promo, now, deviceZone);
  const { weekday, date } = dayParts(promo.date);
  return {
    rank,
    day: isToday ? 'Today' : `${weekday} ${date}`,
    stripe: teamColors(promo.team).stripe,
    team: monogramOf(promo.team),
    ...words,
    ...(notes.length > 0 && { note: dotted(...notes) }),
  };
};

/** A widget with room for n rows shows those whose `rank` is under n, and `more[n - 1]`. */
export const weekOf = ({ contenders, count }, now, deviceZone) => {
  const picked = pickForRows(contenders);
  return {
    heading: YOUR_WEEK.toUpperCase(),
    label: spoken(YOUR_WEEK, countText(count, 'promo')),
    link: linkTo('Home'),
    rows: [...picked]
      .sort(comparePromos)
      .map((promo) => rowOf(promo, picked.indexOf(promo), now, deviceZone)),
    more: picked.map((_, rank) => (count > rank + 1 ? `+${count - rank - 1} more` : '')),
  };
};
