import { createIndexedCatalog } from './indexedCatalog';
import { DIRECTORY_PIECE } from './pieces';

const EMPTY_PIECE = {};

/**
 * One consistent state of the cache, whose pieces are read from disk as they are first needed.
 * It starts with all that the `previous` edition had in memory, so a refresh blanks no screen.
 */
export const openEdition = async (pieceStorage, table, previous) => {
  const inMemory = new Map();
  const reads = new Map();
  let missing;

  const load = async (names) => {
    const unread = names.filter((name) => !inMemory.has(name) && !reads.has(name));
    const read = pieceStorage
      .read(table, unread)
      .then((pieces) => pieces.forEach((piece, name) => inMemory.set(name, piece)))
      .finally(() => unread.forEach((name) => reads.delete(name)));
    unread.forEach((name) => reads.set(name, read));
    await Promise.all(names.map((name) => reads.get(name)));
  };

  previous?.inMemory.forEach((piece, name) => {
    if (table.get(name) === previous.table.get(name)) inMemory.set(name, piece);
  });
  await load([DIRECTORY_PIECE, ...(previous?.inMemory.keys() ?? [])]);

  const catalog = createIndexedCatalog({
    directory: inMemory.get(DIRECTORY_PIECE) ?? EMPTY_PIECE,
    pieceNames: () => [...table.keys()],
    pieceNamed: (name) => {
      if (table.has(name) && !inMemory.has(name)) missing.push(name);
      return inMemory.get(name) ?? EMPTY_PIECE;
    },
  });

  /** `{ value }` from a rule, or `{ missing }`, the pieces to load before it can give a true one. */
  const attempt = (rule) => {
    missing = [];
    try {
      const value = rule(catalog);
      if (missing.length === 0) return { value };
    } catch (error) {
      // A rule may trip over the gap that a piece still on disk leaves.
      if (missing.length === 0) throw error;
    }
    return { missing };
  };

  return { table, inMemory, load, attempt };
};
