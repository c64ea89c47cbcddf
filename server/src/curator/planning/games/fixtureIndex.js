import { foldText } from '@firstfans/contract';
import { groupBy } from '../../collections.js';
import { TAGS } from '../identities.js';
import { fixtureIdOf, groupFixtures, teamsOf } from './fixtures.js';

/** Finds the draft's fixtures by any id they go by, or by their teams and day. */
export const createFixtureIndex = ({ draft, findTeams }) => {
  const sidesById = groupFixtures(draft.games.values());
  const byOtherId = groupBy(draft.games.values(), ({ id }) =>
    draft.recall('games', id, TAGS.otherId),
  );

  // An opponent stored as a bare name may have become a known team since.
  const teamKey = ({ id, name }) =>
    id ?? (findTeams(name).length === 1 ? findTeams(name)[0].id : foldText(name));
  const keyOf = (teams, date) => `${teams.map(teamKey).join('|')}|${date}`;

  return {
    sidesById,
    keyOf,
    findId: (id) => {
      if (sidesById.has(id)) return id;
      const side = draft.games.get(id) ?? byOtherId.get(id)?.[0];
      return side && fixtureIdOf(side);
    },
    /** Every fixture, in the form that `matchRows` takes. */
    candidates: () =>
      [...sidesById].map(([id, sides]) => {
        const teams = teamsOf(sides, draft);
        const formOf = ({ date, startUtc }) => ({ key: keyOf(teams, date), startUtc });
        const former = sides.flatMap((side) => draft.formerForms('games', side.id)).map(formOf);
        return { id, ...formOf(sides[0]), former };
      }),
  };
};
