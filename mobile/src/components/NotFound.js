import { useEffect, useState } from 'react';
import { useIsOnline, useRefresh, useRefreshState } from '../api/useRefresh';
import Button from './Button';
import EmptyState from './EmptyState';
import Page from './layout/Page';
import { useOpen } from './layout/Pane';
import Skeleton from './Skeleton';

/** A link can be newer than the cache, so this refreshes once before it gives up. */
const NotFound = ({ noun, skeleton }) => {
  const open = useOpen();
  const refresh = useRefresh();
  const isOnline = useIsOnline();
  const isUnreachable = useRefreshState().failureCount > 0 || !isOnline;
  const [hasLooked, setLooked] = useState(false);

  useEffect(() => {
    refresh().then(() => setLooked(true));
  }, [refresh]);

  if (!hasLooked && !isUnreachable) return <Skeleton parts={skeleton} />;
  return (
    <Page>
      <EmptyState
        icon="ticket-outline"
        title={`We can't find that ${noun}`}
        message={
          isUnreachable
            ? "It isn't saved on this device, and we can't check for it right now."
            : 'It may have passed or been taken down.'
        }
      >
        <Button isPrimary title="Go to Home" onPress={() => open('Home')} />
      </EmptyState>
    </Page>
  );
};

export default NotFound;
