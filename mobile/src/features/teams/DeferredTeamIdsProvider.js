import { createContext, useContext, useDeferredValue } from 'react';
import { useSelector } from 'react-redux';
import { selectFollowedTeamIds } from './followsSlice';

const DeferredTeamIdsContext = createContext();

export const useDeferredTeamIds = () => useContext(DeferredTeamIdsContext);

/**
 * Provides the followed team ids, updated in a low-priority render. Inactive tabs stay mounted, and
 * if they subscribed to the store they would all re-render before a tapped star could paint.
 */
const DeferredTeamIdsProvider = ({ children }) => {
  const teamIds = useDeferredValue(useSelector(selectFollowedTeamIds));
  return <DeferredTeamIdsContext value={teamIds}>{children}</DeferredTeamIdsContext>;
};

export default DeferredTeamIdsProvider;
