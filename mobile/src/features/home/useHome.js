import { useCatalog } from '../../api/useCatalog';
import { nextPromo, weekPromos } from '../promotions/promoRules';
import { sponsoredFor } from '../sponsored/sponsoredRules';
import { useDeferredTeamIds } from '../teams/DeferredTeamIdsProvider';
import { bestThisWeek } from './homeRules';

/** A useCatalog result with all that Home shows, and no value for a fan who follows no team. */
export const useHome = () => {
  const teamIds = useDeferredTeamIds();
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
