import { useSelector } from 'react-redux';
import { useCatalog } from '../../api/useCatalog';
import { useDeferredTeamIds } from '../teams/DeferredTeamIdsProvider';
import { selectChoice, selectTouchedKeys } from './gameDaySlice';
import { pickGame, tripTo } from './gameRules';

/** A useCatalog result: what pickGame gives, with the `trip` to its game. */
export const useGameDay = () => {
  const teamIds = useDeferredTeamIds();
  const choice = useSelector(selectChoice);
  const touchedKeys = useSelector(selectTouchedKeys);
  return useCatalog(
    (catalog, now) => {
      const { game, ...picked } = pickGame(catalog, { teamIds, choice, touchedKeys }, now);
      return { ...picked, trip: game && tripTo(catalog, game, now) };
    },
    [teamIds, choice, touchedKeys],
  );
};
