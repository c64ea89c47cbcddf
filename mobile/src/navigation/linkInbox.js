import { createSignal } from '../utils/createSignal';

/** Holds the latest link from the moment the app mounts until the navigator can take it. */
export const createLinkInbox = (incomingLinks) => {
  const arrivals = createSignal();
  let waiting;
  let hasReceived = false;

  const receive = (url) => {
    hasReceived = true;
    waiting = url;
    arrivals.emit();
  };

  return {
    listen: () => {
      incomingLinks.initial().then((url) => url && !hasReceived && receive(url));
      return incomingLinks.subscribe(receive);
    },
    subscribe: arrivals.subscribe,
    hasLink: () => waiting !== undefined,
    take: () => {
      const url = waiting;
      waiting = undefined;
      return url;
    },
  };
};
