import { keepUnchanged } from './keepUnchanged';

/**
 * Keeps a rule's result current as the catalog and the minute change, as a store that React can
 * subscribe to. `latest.current` carries the result over from the rule that this one replaces.
 */
export const watchRule = ({ cache, ticker, rule, latest }) => {
  let inputs;
  let wanted;
  let unreadableIn;

  const evaluate = (minute) => {
    wanted = undefined;
    const edition = cache.shownEdition();
    if (!cache.getState().isOpen) return { status: 'reading' };
    if (!edition) return { status: 'absent' };
    const { value, missing } = edition.attempt((catalog) => rule(catalog, minute));
    if (!missing) return { status: 'ready', value };
    wanted = { edition, missing };
    if (unreadableIn === edition) return { status: 'absent' };
    // Reading a piece takes a frame or two, which is too short for a skeleton.
    return latest.current?.status === 'ready' ? latest.current : { status: 'reading' };
  };

  const getResult = () => {
    const state = cache.getState();
    const minute = ticker.minute();
    if (inputs?.state !== state || inputs.minute !== minute) {
      latest.current = keepUnchanged(latest.current, evaluate(minute));
      inputs = { state, minute };
    }
    return latest.current;
  };

  const subscribe = (listener) => {
    let isWatching = true;
    const settle = async () => {
      try {
        getResult();
      } catch {
        // React asks again, and hands what the rule throws to the screen's error boundary.
      }
      listener();
      if (!wanted) return;
      const { edition, missing } = wanted;
      const isLoaded = await cache.loadPieces(edition, missing);
      if (!isWatching) return;
      inputs = undefined;
      unreadableIn = isLoaded ? undefined : edition;
      if (isLoaded) settle();
      else listener();
    };
    const stops = [cache.subscribe(settle), ticker.subscribe(settle)];
    settle();
    return () => {
      isWatching = false;
      stops.forEach((stop) => stop());
    };
  };

  return { getResult, subscribe };
};
