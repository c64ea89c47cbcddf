import { compareText, foldText } from '@firstfans/contract';

// About 100 km: wide enough for a stadium in the suburbs, too narrow for two Portlands.
const SAME_CITY_DEGREES = 1;

const areNear = (a, b) => Math.hypot(a.lat - b.lat, a.lng - b.lng) <= SAME_CITY_DEGREES;

/**
 * `{ name, teamIds }` for each city that a team is from or plays in, those with most teams first.
 * `homes` lists `{ team, venue }`.
 */
export const citiesOf = (homes) => {
  const byName = new Map();
  const cityAt = (name, venue) => {
    const key = foldText(name);
    const namesakes = byName.get(key) ?? [];
    const known = namesakes.find((city) => areNear(city.venue, venue));
    if (known) return known;
    const city = { name, venue, teamIds: new Set() };
    byName.set(key, [...namesakes, city]);
    return city;
  };
  for (const { team, venue } of homes) {
    for (const name of [team.city, venue.city]) cityAt(name, venue).teamIds.add(team.id);
  }
  return [...byName.values()]
    .flat()
    .map(({ name, teamIds }) => ({ name, teamIds: [...teamIds] }))
    .sort((a, b) => b.teamIds.length - a.teamIds.length || compareText(a.name, b.name));
};
