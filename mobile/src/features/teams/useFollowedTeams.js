import { useCatalog } from '../../api/useCatalog';
import { nextPromoOfTeam } from '../promotions/promoRules';
import { useDeferredTeamIds } from './DeferredTeamIdsProvider';

/** A useCatalog result: `{ id, team, promo }` for each followed team, with its next promo. */
export const useFollowedTeams = () => {
  const teamIds = useDeferredTeamIds();
  return useCatalog(
    (catalog, now) =>
      teamIds
        .map((id) => ({ id, team: catalog.team(id), promo: nextPromoOfTeam(catalog, id, now) }))
        .filter(({ team }) => team),
    [teamIds],
  );
};
