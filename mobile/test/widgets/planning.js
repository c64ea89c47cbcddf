import { comparePromos, resolvePromotion } from '@firstfans/contract';
import { aTeam, aVenue } from '../../../test/support/records';
import { CACHE_SHOWN_FOR } from '../../src/api/catalogCache';
import { planWidgets } from '../../src/features/widgets/planWidgets';
import { indexById } from '../../src/utils/lists';

export const catalogOf = ({ venues = [aVenue()], teams = [aTeam()], games = [], promotions }) => {
  const records = { venues: indexById(venues), teams: indexById(teams), games: indexById(games) };
  const promos = promotions.map((each) => resolvePromotion(each, records)).sort(comparePromos);
  return {
    teamIds: teams.map(({ id }) => id),
    promosOf: (id) => promos.filter(({ teamId }) => teamId === id),
  };
};

/** The snapshot of a fan who follows every team, written straight after a refresh. */
export const planAt = (now, catalog, deviceZone = 'America/Chicago') =>
  planWidgets(catalog, {
    teamIds: catalog.teamIds,
    now,
    deviceZone,
    shownUntil: now + CACHE_SHOWN_FOR,
  });
