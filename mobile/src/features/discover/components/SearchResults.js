import Button from '../../../components/Button';
import CatalogGate from '../../../components/CatalogGate';
import EmptyState from '../../../components/EmptyState';
import Page from '../../../components/layout/Page';
import Skeleton, { ROWS } from '../../../components/Skeleton';
import { useSearch } from '../useSearch';
import SearchGroups from './SearchGroups';

const SKELETON = ['heading', ...ROWS];

const SearchResults = ({ typed }) => {
  const { query, result, isError, isCurrent, retry } = useSearch(typed);
  const searching = <Skeleton parts={SKELETON} />;

  if (isError) {
    return (
      <Page>
        <EmptyState
          icon="cloud-off-outline"
          title="Can't search right now."
          message="Try again in a moment."
        >
          <Button isPrimary icon="refresh" title="Try again" onPress={retry} />
        </EmptyState>
      </Page>
    );
  }

  const nothingFound = (
    <EmptyState
      icon="magnify"
      title={`No results for “${typed.trim()}”`}
      message="Try a team, a giveaway, a city or a venue."
    />
  );

  return (
    <CatalogGate result={result} skeleton={SKELETON}>
      {(found) =>
        found ? (
          <SearchGroups key={query} found={found} empty={isCurrent ? nothingFound : searching} />
        ) : (
          searching
        )
      }
    </CatalogGate>
  );
};

export default SearchResults;
