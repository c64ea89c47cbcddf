import { buildGroupIndexes } from './groupIndexes.js';
import { correctionsOf } from './typos.js';
import { queryWords } from './words.js';

const MOST = { teams: 20, promotions: 30, venues: 20, cities: 10 };

const firstTeamsOf = (matches) => {
  const teams = new Set();
  for (const { team } of matches) {
    if (teams.add(team).size === MOST.teams) break;
  }
  return [...teams];
};

/** Resolves to `search(query)` over a snapshot's records, with the promotions upcoming at `instant`. */
export const buildSearch = async (records, instant) => {
  const indexes = await buildGroupIndexes(records, instant);

  // Only a word that finds nothing in any group is taken for a typo, so "mets" never brings Nets.
  const spellingsOf = (word) =>
    Object.values(indexes).some((index) => index.hasPrefix(word))
      ? [{ text: word, mayBePrefix: true }]
      : correctionsOf(word);

  return (query) => {
    const terms = queryWords(query).map(spellingsOf);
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
