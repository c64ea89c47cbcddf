import { MINUTE } from '@firstfans/contract';
import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
  QueryObserver,
} from '@tanstack/react-query';
import { createContext, useContext, useLayoutEffect, useState } from 'react';
import { onAppVisibility } from '../services/appActivity';
import { useServices } from '../services/ServicesContext';

const RETRIES = 3;
const REFRESH_WHILE_OPEN_EVERY = 15 * MINUTE;
// Storage that damages every copy would otherwise have the catalog downloaded without end.
const MEND_AT_MOST_EVERY = 15 * MINUTE;

const CacheContext = createContext();

export const useCatalogCache = () => useContext(CacheContext);

export const refreshQuery = (cache) => ({ queryKey: ['catalog'], queryFn: cache.refresh });

/** Refreshes on launch, foreground and reconnection, now and then, and when damage is found. */
const keepFresh = (queryClient, cache, clock) => {
  const observer = new QueryObserver(queryClient, {
    ...refreshQuery(cache),
    refetchInterval: REFRESH_WHILE_OPEN_EVERY,
  });
  const refresh = () => observer.refetch({ cancelRefetch: false });
  let mendedAt = -Infinity;
  const mendDamage = () => {
    if (!cache.getState().isDamaged || clock.now() - mendedAt < MEND_AT_MOST_EVERY) return;
    mendedAt = clock.now();
    refresh();
  };
  const stops = [
    observer.subscribe(() => {}),
    cache.subscribe(mendDamage),
    clock.subscribe(refresh),
  ];
  return () => stops.forEach((stop) => stop());
};

const CatalogProvider = ({ cache, children }) => {
  const { network, clock } = useServices();
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: { retry: RETRIES } } }),
  );
  const [isStarted, setStarted] = useState(false);

  useLayoutEffect(() => {
    onlineManager.setEventListener(network.subscribe);
    focusManager.setEventListener(onAppVisibility);
    setStarted(true);
    return keepFresh(queryClient, cache, clock);
  }, [network, clock, queryClient, cache]);

  // A screen drawn before the first refresh has begun would flash its failure message.
  if (!isStarted) return null;
  return (
    <CacheContext value={cache}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </CacheContext>
  );
};

export default CatalogProvider;
