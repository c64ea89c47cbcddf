/** Appends to one list in a Map of lists. */
export const addTo = (lists, key, item) => {
  if (!lists.has(key)) lists.set(key, []);
  lists.get(key).push(item);
};
