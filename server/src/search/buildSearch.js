import { buildGroupIndexes } from './groupIndexes.js';
import { termsOf } from './terms.js';

const MOST = { teams: 20, promotions: 30, venues: 20, cities: 10 };

const firstTeamsOf = (matches) => {
  const teams = new Set();
  for (const { team } of matches) {
    if (teams.add(team).size === MOST.teams) break;
  }
  return [...teams];
};

/** Resolves to `search(query)`, which finds only the promotions that are upcoming at `instant`. */
export const buildSearch = async (records, instant) => {
  const indexes = await buildGroupIndexes(records, instant);

  return (query) => {
    const terms = termsOf(query, indexes);
    const find = (group) => (terms.length > 0 ? indexes[group].find(terms) : []);
    const promos = find('promotions');
    return {
      teams: firstTeamsOf(find('teams').concat(promos)),
      promotions: promos.slice(0, MOST.promotions).map(({ promotion }) => promotion),
      venues: find('venues').slice(0, MOST.venues),
      cities: find('cities').slice(0, MOST.cities),
    };
  };
};
