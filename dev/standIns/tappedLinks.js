/** Incoming links. A `tap` while the app is not running is the link that launches it. */
export const createTappedLinks = () => {
  let listener;
  let launchLink;
  return {
    initial: async () => launchLink,
    subscribe: (onLink) => {
      listener = onLink;
      return () => {
        listener = undefined;
      };
    },
    tap: (url) => {
      if (listener) listener(url);
      else launchLink = url;
    },
  };
};
