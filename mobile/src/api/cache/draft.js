import { KINDS } from '@firstfans/contract';
import { chunk, indexById } from '../../utils/lists';

const PIECES_PER_WRITE = 40;

const edited = (piece = {}, edits) => {
  const result = {};
  for (const kind of KINDS) {
    const entries = indexById(piece[kind] ?? []);
    edits[kind]?.forEach((entry, id) => (entry ? entries.set(id, entry) : entries.delete(id)));
    if (entries.size > 0) result[kind] = [...entries.values()];
  }
  return result;
};

/** The next edition of the cache in the making. Only pieces that are edited get rewritten. */
export const createDraft = (pieceStorage, baseTable) => {
  const table = new Map(baseTable);
  const unsaved = new Map();

  const editsTo = (name, kind) => {
    if (!unsaved.has(name)) unsaved.set(name, {});
    return (unsaved.get(name)[kind] ??= new Map());
  };

  // Each wait for storage also lets taps through while a large catalog is being filed.
  const save = async (names) => {
    const touched = names.filter((name) => unsaved.has(name));
    for (const batch of chunk(touched, PIECES_PER_WRITE)) {
      const stored = await pieceStorage.read(table, batch);
      const pieces = batch
        .map((name) => [name, edited(stored.get(name), unsaved.get(name))])
        .filter(([, piece]) => Object.keys(piece).length > 0);
      for (const name of batch) {
        unsaved.delete(name);
        table.delete(name);
      }
      (await pieceStorage.write(pieces)).forEach((at, name) => table.set(name, at));
    }
  };

  return {
    readBase: (names) => pieceStorage.read(baseTable, names),
    put: (name, kind, entry) => editsTo(name, kind).set(entry.id, entry),
    // A put wins in either order: a record that changes teams leaves one and joins the other.
    drop: (name, kind, id) => {
      const edits = editsTo(name, kind);
      if (!edits.has(id)) edits.set(id, undefined);
    },
    save,
    finish: async () => {
      await save([...unsaved.keys()]);
      return table;
    },
  };
};
