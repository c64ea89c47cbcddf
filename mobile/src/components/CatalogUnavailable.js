import { useIsOnline, useRefresh } from '../api/useRefresh';
import Button from './Button';
import EmptyState from './EmptyState';
import Page from './layout/Page';

const CatalogUnavailable = () => {
  const isOnline = useIsOnline();
  const refresh = useRefresh();
  return (
    <Page>
      <EmptyState
        icon="cloud-off-outline"
        title="Can't load promos right now."
        message={`${isOnline ? 'Try again in a moment.' : "They'll load when you're back online."} Your teams, reminders and checklists are safe.`}
      >
        {isOnline && <Button isPrimary icon="refresh" title="Try again" onPress={refresh} />}
      </EmptyState>
    </Page>
  );
};

export default CatalogUnavailable;
