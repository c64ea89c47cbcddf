import { createWordMatcher } from '../../utils/text';

const searchTexts = (team) => [
  team.name,
  team.city,
  team.league,
  team.abbreviation,
  ...(team.aliases ?? []),
];

export const findTeams = (teams, { sport, query = '' }) => {
  const ofSport = sport ? teams.filter((team) => team.sport === sport) : teams;
  if (query.trim() === '') return ofSport;
  const matches = createWordMatcher(query);
  return ofSport.filter((team) => matches(searchTexts(team)));
};
