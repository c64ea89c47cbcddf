import { useMemo, useRef, useSyncExternalStore } from 'react';
import { useTicker } from '../services/ClockProvider';
import { useCatalogCache } from './CatalogProvider';
import { watchRule } from './watchRule';

/**
 * Runs `rule(catalog, now)` and redraws only when its result differs. The rule names what it needs
 * by reading it, and must not hand `catalog` out. `status` is 'ready' (with `value`), 'reading'
 * from disk, or 'absent' when there is no catalog to show.
 */
export const useCatalog = (rule, dependencies) => {
  const cache = useCatalogCache();
  const ticker = useTicker();
  const lastResultRef = useRef();
  const watched = useMemo(
    () => watchRule({ cache, ticker, rule, lastResultRef }),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- checked where the rule is written
    [cache, ticker, ...dependencies],
  );
  return useSyncExternalStore(watched.subscribe, watched.getResult);
};
