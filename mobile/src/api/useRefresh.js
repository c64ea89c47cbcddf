import { onlineManager, useQuery } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { refreshQuery, useCatalogCache } from './CatalogProvider';

const isOnline = () => onlineManager.isOnline();

export const useIsOnline = () => useSyncExternalStore(onlineManager.subscribe, isOnline);

/** The state of the catalog's refresh, without starting one. */
export const useRefreshState = () =>
  useQuery({ ...refreshQuery(useCatalogCache()), enabled: false });

/** Starts a refresh or joins the one under way. Offline it does nothing. */
export const useRefresh = () => {
  const { refetch } = useRefreshState();
  return useCallback(async () => {
    if (isOnline()) await refetch({ cancelRefetch: false });
  }, [refetch]);
};
