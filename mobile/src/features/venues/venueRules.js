import { nearestFirst } from '../../utils/distance';
import { createWordMatcher } from '../../utils/text';

// 9 before 104, and 104 before 104A.
const { compare: compareNaturally } = new Intl.Collator('en-US', { numeric: true });

export const lotsOf = (venue) => nearestFirst(venue.parkingLots, venue);

/** By level, then section. */
export const standsOf = (venue) =>
  [...venue.stands].sort(
    (a, b) => compareNaturally(a.level, b.level) || compareNaturally(a.section, b.section),
  );

export const findStands = (stands, query) => {
  // So that "tacos" finds the Taco Stand.
  const matches = createWordMatcher(query.replace(/(\w{3}?)(ies|es|s)\b/gi, '$1'));
  return stands.filter(({ name, section, offerings }) => matches([name, section, ...offerings]));
};

export const hasParking = (venue) => venue.parking !== undefined || venue.parkingLots.length > 0;
