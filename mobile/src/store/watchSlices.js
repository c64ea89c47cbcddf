/** Calls back after each action that changes one of the named slices. */
export const watchSlices = (store, names, listener) => {
  let seen = store.getState();
  return store.subscribe(() => {
    const before = seen;
    seen = store.getState();
    if (names.some((name) => seen[name] !== before[name])) listener();
  });
};
