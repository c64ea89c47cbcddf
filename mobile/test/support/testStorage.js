const ANDROID_VALUE_LIMIT = 2 * 1024 * 1024;

/**
 * AsyncStorage over the Map `disk`. As on Android, a value past the limit writes but cannot be read
 * back. Each call is one transaction, and first awaits `gate({ type, keys, bytes })`, which may
 * delay or fail it. `type` is 'read', 'write' or 'remove'.
 */
export const createTestStorage = (disk, gate) => {
  const getMany = async (keys) => {
    const values = () => keys.map((key) => disk.get(key) ?? null);
    await gate({ type: 'read', keys, bytes: values().join('').length });
    if (values().some((value) => value && Buffer.byteLength(value) > ANDROID_VALUE_LIMIT)) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return Object.fromEntries(values().map((value, at) => [keys[at], value]));
  };

  const setMany = async (entries) => {
    const keys = Object.keys(entries);
    await gate({ type: 'write', keys, bytes: Object.values(entries).join('').length });
    // Text reaches the disk as UTF-8, which has no way to write half a character.
    keys.forEach((key) => disk.set(key, Buffer.from(entries[key]).toString()));
  };

  return {
    getMany,
    setMany,
    getItem: async (key) => (await getMany([key]))[key],
    setItem: (key, value) => setMany({ [key]: value }),
    removeMany: async (keys) => {
      await gate({ type: 'remove', keys, bytes: 0 });
      keys.forEach((key) => disk.delete(key));
    },
    getAllKeys: async () => {
      await gate({ type: 'read', keys: [], bytes: 0 });
      return [...disk.keys()];
    },
  };
};

/** A gate that fails every call of one type. */
export const failing = (failedType) => (call) => {
  if (call.type === failedType) throw new Error(`Storage failed to ${failedType}.`);
};
