import { useIsOnline, useRefreshState } from '../api/useRefresh';
import CatalogUnavailable from './CatalogUnavailable';
import NotFound from './NotFound';
import Skeleton from './Skeleton';

const Absent = ({ skeleton }) => {
  const isOnline = useIsOnline();
  const { isFetching } = useRefreshState();
  return isOnline && isFetching ? <Skeleton parts={skeleton} /> : <CatalogUnavailable />;
};

/**
 * Draws `children(value)` from a useCatalog result, or the state that stands in for it. A screen
 * about one record gives `lookingFor: { noun, id }`, and no value then means "not found".
 */
const CatalogGate = ({ result: { status, value }, skeleton, lookingFor, children }) => {
  if (status === 'reading') return <Skeleton parts={skeleton} />;
  if (status === 'absent') return <Absent skeleton={skeleton} />;
  if (lookingFor && !value) {
    return <NotFound key={lookingFor.id} noun={lookingFor.noun} skeleton={skeleton} />;
  }
  return children(value);
};

export default CatalogGate;
