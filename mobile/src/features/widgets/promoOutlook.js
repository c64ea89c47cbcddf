import {
  addDays,
  comparePromos,
  DAY,
  endOfVenueDay,
  isPromoOn,
  utcDay,
  venueDay,
} from '@firstfans/contract';
import { groupBy } from '../../utils/lists';
import { changedBadgeEndsAt, nextPromo, WEEK_DAYS, weekPromos } from '../promotions/promoRules';
import { pickForRows } from './widgetWeek';

const zoneOf = (promo) => promo.venue.timezone;

/** A team's promos that can be in some week of the span, and the first after those. */
const promosInReach = (promos, firstDay, lastDay) => [
  ...promos.filter((promo) => promo.date >= firstDay && promo.date <= lastDay && isPromoOn(promo)),
  promos.find((promo) => promo.date > lastDay && isPromoOn(promo)),
];

const midnightsIn = (zone, from, until) => {
  const today = venueDay(from, zone);
  const length = Math.ceil((until - from) / DAY) + 1;
  return Array.from({ length }, (_, days) => endOfVenueDay(addDays(today, days), zone));
};

/** `answerAt`, asked again only once the zone's day has changed. */
const daily = (zone, answerAt) => {
  let kept;
  return (instant) => {
    const day = venueDay(instant, zone);
    if (day !== kept?.day) kept = { day, answer: answerAt(instant) };
    return kept.answer;
  };
};

/**
 * Home's rules, made quick to ask at many instants between `from` and `until`. The promos of one
 * day in one zone come and go together, so the rules are shown only the first of each such group,
 * as a catalog in which every zone is a team.
 */
export const promoOutlook = (catalog, teamIds, from, until) => {
  const [firstDay, lastDay] = [utcDay(from - DAY), utcDay(until + WEEK_DAYS * DAY)];
  const promos = teamIds
    .flatMap((teamId) => promosInReach(catalog.promosOf(teamId), firstDay, lastDay))
    .filter(Boolean)
    .sort(comparePromos);

  const groups = new Map(
    [...groupBy(promos, (promo) => promo.date + zoneOf(promo)).values()].map((group) => [
      group[0],
      { count: group.length, contenders: pickForRows(group) },
    ]),
  );
  const leaders = groupBy(groups.keys(), zoneOf);
  const zones = [...leaders.keys()];
  const zonesAsTeams = { promosOf: (zone) => leaders.get(zone) };
  const zoneWeeks = zones.map((zone) => daily(zone, (at) => weekPromos(zonesAsTeams, [zone], at)));

  const badgeEnds = [...groups.values()]
    .flatMap(({ contenders }) => contenders.filter(({ status }) => status === 'changed'))
    .map(changedBadgeEndsAt);
  const midnights = zones.flatMap((zone) => midnightsIn(zone, from, until));

  return {
    /** Every instant at which a widget may have to change, in order. */
    turningPoints: [...new Set([...midnights, ...badgeEnds])]
      .filter((instant) => instant > from && instant < until)
      .sort((a, b) => a - b),
    nextAt: (instant) => nextPromo(zonesAsTeams, zones, instant),
    /** How many promos the week holds, and those of them that could earn a row. */
    weekAt: (instant) => {
      const week = zoneWeeks
        .flatMap((weekAt) => weekAt(instant))
        .map((leader) => groups.get(leader));
      return {
        count: week.reduce((total, { count }) => total + count, 0),
        contenders: week.flatMap(({ contenders }) => contenders).sort(comparePromos),
      };
    },
  };
};
