import { MINUTE } from '@firstfans/contract';
import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
  QueryObserver,
} from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';
import { onAppVisibility } from '../services/appActivity';
import { useServices } from '../services/ServicesContext';

const RETRIES = 3;
const REFRESH_WHILE_OPEN_EVERY = 15 * MINUTE;

const CacheContext = createContext();

export const useCatalogCache = () => useContext(CacheContext);

export const refreshQuery = (cache) => ({ queryKey: ['catalog'], queryFn: cache.refresh });

/** Refreshes on launch, foreground and reconnection, now and then, and when damage is found. */
const keepFresh = (queryClient, cache, clock) => {
  const observer = new QueryObserver(queryClient, {
    ...refreshQuery(cache),
    refetchInterval: REFRESH_WHILE_OPEN_EVERY,
  });
  let wasDamaged = false;
  const mendDamage = () => {
    const { isDamaged } = cache.getState();
    if (isDamaged && !wasDamaged) observer.refetch();
    wasDamaged = isDamaged;
  };
  const stops = [
    observer.subscribe(() => {}),
    cache.subscribe(mendDamage),
    clock.subscribe(() => observer.refetch({ cancelRefetch: false })),
  ];
  return () => stops.forEach((stop) => stop());
};

const CatalogProvider = ({ cache, children }) => {
  const { network, clock } = useServices();
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: { retry: RETRIES } } }),
  );

  useEffect(() => {
    onlineManager.setEventListener(network.subscribe);
    focusManager.setEventListener(onAppVisibility);
    return keepFresh(queryClient, cache, clock);
  }, [network, clock, queryClient, cache]);

  return (
    <CacheContext value={cache}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </CacheContext>
  );
};

export default CatalogProvider;
