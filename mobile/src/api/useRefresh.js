import { onlineManager, useQuery } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { refreshQuery, useCatalogCache } from './CatalogProvider';

const isOnline = () => onlineManager.isOnline();

export const useIsOnline = () => useSyncExternalStore(onlineManager.subscribe, isOnline);

/** The state of the catalog's refresh, without starting one. */
export const useRefreshState = () =>
  useQuery({ ...refreshQuery(useCatalogCache()), enabled: false });

/** Starts a refresh or joins the one under way. Resolves when it ends or the device is offline. */
export const useRefresh = () => {
  const { refetch } = useRefreshState();
  return useCallback(async () => {
    if (!isOnline()) return;
    let stopWatching;
    // Offline a refresh is only paused, which would leave a spinner turning.
    const wentOffline = new Promise((resolve) => (stopWatching = onlineManager.subscribe(resolve)));
    await Promise.race([refetch({ cancelRefetch: false }), wentOffline]);
    stopWatching();
  }, [refetch]);
};
