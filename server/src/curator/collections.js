/** A Map from each key to its items. `keysOf` gives one key or several. */
export const groupBy = (items, keysOf) => {
  const groups = new Map();
  for (const item of items) {
    const keys = keysOf(item);
    for (const key of Array.isArray(keys) ? new Set(keys) : [keys]) {
      if (groups.has(key)) groups.get(key).push(item);
      else groups.set(key, [item]);
    }
  }
  return groups;
};

export const memoize = (compute) => {
  const results = new Map();
  return (key) => {
    if (!results.has(key)) results.set(key, compute(key));
    return results.get(key);
  };
};

/** A copy with the changes made: undefined keeps a field, and null clears it. */
export const patch = (record, changes) => {
  const patched = { ...record };
  for (const field in changes) {
    if (changes[field] === null) delete patched[field];
    else if (changes[field] !== undefined) patched[field] = changes[field];
  }
  return patched;
};
