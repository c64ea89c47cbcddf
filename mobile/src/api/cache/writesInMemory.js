/** Reads through to `storage`, but keeps what is written in memory. */
export const withWritesInMemory = (storage) => {
  const held = new Map();
  return {
    getMany: async (keys) => {
      const others = keys.filter((key) => !held.has(key));
      const stored = others.length > 0 ? await storage.getMany(others) : {};
      return Object.fromEntries(keys.map((key) => [key, held.get(key) ?? stored[key]]));
    },
    setMany: async (entries) => Object.entries(entries).forEach((entry) => held.set(...entry)),
  };
};
