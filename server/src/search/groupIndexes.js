// What each group of results is found by, and its order among equally good matches.
import {
  comparePromos,
  compareText,
  DAY,
  isPromoUpcoming,
  resolvePromotion,
  utcDay,
} from '@firstfans/contract';
import { forEachInSlices } from '../inSlices.js';
import { addTo } from './addTo.js';
import { citiesOf } from './cities.js';
import { buildWordIndex } from './wordIndex.js';

// Every bobblehead is as good a match for "bobble" as any other. The other categories are mixed,
// so a shirt follows the promotions that say "jersey" themselves.
const CATEGORY_NAMES = { bobblehead: 'bobble bobbles bobblehead bobbleheads' };
const CATEGORY_CONTEXT = {
  bobblehead: 'head heads',
  jersey_shirt: 'jersey jerseys shirt shirts',
  theme: 'theme night nights',
  kids_family: 'kid kids family',
  food_drink: 'food drink drinks',
};

const namesOf = ({ name, aliases = [] }) => [name, ...aliases];

const sortedByName = (records) =>
  [...records.values()].sort((a, b) => compareText(a.name, b.name) || compareText(a.id, b.id));

// Sorted a day at a time, because one sort of them all could not pause for requests.
const upcomingPromos = async (records, instant) => {
  const earliestToday = utcDay(instant - DAY);
  const byDay = new Map();
  await forEachInSlices(records.promotions.values(), (promotion) => {
    if (promotion.date >= earliestToday) addTo(byDay, promotion.date, promotion);
  });
  const promos = [];
  await forEachInSlices([...byDay.keys()].sort(), (day) => {
    const ofDay = byDay
      .get(day)
      .map((promotion) => resolvePromotion(promotion, records))
      .filter((promo) => promo && isPromoUpcoming(promo, instant))
      .sort(comparePromos);
    for (const { id, team, venue } of ofDay) {
      promos.push({ promotion: records.promotions.get(id), team, venue });
    }
  });
  return promos;
};

const promoTexts = ({ promotion: { title, item, category }, team, venue }) => ({
  names: [title, item, CATEGORY_NAMES[category], ...namesOf(team)],
  context: [CATEGORY_CONTEXT[category], team.city, venue.city, ...namesOf(venue)],
});

const teamTexts = ({ team, venue }) => ({
  names: [...namesOf(team), team.abbreviation],
  context: [team.city, team.league, team.sport, venue.city, ...namesOf(venue)],
});

export const buildGroupIndexes = async (records, instant) => {
  const homes = sortedByName(records.teams)
    .map((team) => ({ team, venue: records.venues.get(team.venueId) }))
    .filter(({ venue }) => venue);
  const tenants = new Map();
  for (const { team, venue } of homes) addTo(tenants, venue, team);

  return {
    teams: await buildWordIndex(homes, teamTexts),
    promotions: await buildWordIndex(await upcomingPromos(records, instant), promoTexts),
    venues: await buildWordIndex(sortedByName(records.venues), (venue) => ({
      names: namesOf(venue),
      context: [venue.city, ...(tenants.get(venue) ?? []).flatMap(namesOf)],
    })),
    cities: await buildWordIndex(citiesOf(homes), ({ name }) => ({ names: [name], context: [] })),
  };
};
