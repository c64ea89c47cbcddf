import { useSelector } from 'react-redux';
import { useCatalog } from '../../api/useCatalog';
import { nextPromoOfTeam } from '../promotions/promoRules';
import { selectFollowedTeamIds } from './followsSlice';

/** A useCatalog result: `{ id, team, promo }` for each followed team, with its next promo. */
export const useFollowedTeams = () => {
  const teamIds = useSelector(selectFollowedTeamIds);
  return useCatalog(
    (catalog, now) =>
      teamIds
        .map((id) => ({ id, team: catalog.team(id), promo: nextPromoOfTeam(catalog, id, now) }))
        .filter(({ team }) => team),
    [teamIds],
  );
};
