import { dayText } from '../../../utils/dateText';
import { groupBy } from '../../../utils/lists';
import { opponentText } from '../../../utils/teamText';
import PromoRow from './PromoRow';

/** PageList sections, one for each day. `under` is 'teamAndDay' when the promos are one team's. */
export const promoDaySections = (promos, under = 'day') =>
  [...groupBy(promos, (promo) => promo.date)].map(([date, data]) => ({
    key: date,
    title: dayText(date),
    aside: under === 'teamAndDay' ? opponentText(data[0]) : undefined,
    data,
    renderRow: (promo, place) => <PromoRow promo={promo} under={under} {...place} />,
  }));
