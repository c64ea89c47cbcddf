import { SECOND } from '@firstfans/contract';
import { Linking } from 'react-native';

const SAME_TAP_WITHIN = 2 * SECOND;

/** Widget taps, and links from other apps. */
export const systemLinks = {
  initial: () => Linking.getInitialURL(),
  subscribe: (listener) => Linking.addEventListener('url', ({ url }) => listener(url)),
};

/**
 * Joins sources of links, each `{ initial, subscribe }`. They are listened to for as long as the
 * process lives, because a tap can come while it is running in the background with no screen.
 */
export const createIncomingLinks = (sources) => {
  const listeners = new Set();
  let unheard;
  let last;

  const isNewTap = (url) => {
    if (url === last?.url && Math.abs(Date.now() - last.at) < SAME_TAP_WITHIN) return false;
    last = { url, at: Date.now() };
    return true;
  };

  const receive = (url) => {
    unheard = listeners.size === 0 ? url : undefined;
    if (!unheard && isNewTap(url)) listeners.forEach((listener) => listener(url));
  };
  sources.forEach((source) => source.subscribe(receive));

  return {
    initial: async () => {
      const answers = await Promise.allSettled(sources.map((source) => source.initial()));
      const url = answers.find(({ value }) => value)?.value;
      return url && isNewTap(url) ? url : undefined;
    },
    subscribe: (listener) => {
      listeners.add(listener);
      if (unheard) receive(unheard);
      return () => void listeners.delete(listener);
    },
  };
};
