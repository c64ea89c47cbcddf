import { keepUnchanged } from './keepUnchanged';

/**
 * Creates an external store for React that re-evaluates `rule` when the cache state or the minute
 * changes. `lastResultRef` seeds it with the result of the watcher that it replaces.
 */
export const watchRule = ({ cache, ticker, rule, lastResultRef }) => {
  let inputs;
  // Per watcher, because a replaced watcher can still write `lastResultRef` after a pending load.
  let result = lastResultRef.current;
  let pendingLoad;
  let unreadableEdition;

  const evaluateRule = (minute) => {
    pendingLoad = undefined;
    const edition = cache.shownEdition();
    if (!cache.getState().isOpen) return { status: 'reading' };
    if (!edition) return { status: 'absent' };
    const { value, missing } = edition.attempt((catalog) => rule(catalog, minute));
    if (!missing) return { status: 'ready', value };
    pendingLoad = { edition, missing };
    if (unreadableEdition === edition) return { status: 'absent' };
    // A load takes one or two frames, so the previous result is rendered instead of a skeleton.
    return result?.status === 'ready' ? result : { status: 'reading' };
  };

  const getResult = () => {
    const state = cache.getState();
    const minute = ticker.minute();
    if (inputs?.state !== state || inputs.minute !== minute) {
      result = keepUnchanged(result, evaluateRule(minute));
      lastResultRef.current = result;
      inputs = { state, minute };
    }
    return result;
  };

  const subscribe = (listener) => {
    let isSubscribed = true;
    const updateResult = async () => {
      try {
        getResult();
      } catch {
        // React calls `getResult` again and passes the error to the screen's error boundary.
      }
      listener();
      if (!pendingLoad) return;
      const { edition, missing } = pendingLoad;
      const isLoaded = await cache.loadPieces(edition, missing);
      if (!isSubscribed) return;
      inputs = undefined;
      unreadableEdition = isLoaded ? undefined : edition;
      if (isLoaded) updateResult();
      else listener();
    };
    const unsubscribers = [cache.subscribe(updateResult), ticker.subscribe(updateResult)];
    updateResult();
    return () => {
      isSubscribed = false;
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  };

  return { getResult, subscribe };
};
