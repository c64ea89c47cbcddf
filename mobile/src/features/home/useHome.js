import { useSelector } from 'react-redux';
import { useCatalog } from '../../api/useCatalog';
import { nextPromo, weekPromos } from '../promotions/promoRules';
import { sponsoredFor } from '../sponsored/sponsoredRules';
import { selectFollowedTeamIds } from '../teams/followsSlice';
import { bestThisWeek } from './homeRules';

/** A useCatalog result with all that Home shows, and no value for a fan who follows no team. */
export const useHome = () => {
  const teamIds = useSelector(selectFollowedTeamIds);
  return useCatalog(
    (catalog, now) =>
      teamIds.some(catalog.team)
        ? {
            next: nextPromo(catalog, teamIds, now),
            week: weekPromos(catalog, teamIds, now),
            best: bestThisWeek(catalog, now),
            sponsored: sponsoredFor(catalog, 'home', now),
          }
        : undefined,
    [teamIds],
  );
};
