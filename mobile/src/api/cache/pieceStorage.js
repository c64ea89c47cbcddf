// Pieces on disk. A piece is never overwritten: each write is a new edition under new keys, and
// only the index, written last, makes an edition current. A stop at any point leaves a whole catalog.
import { nanoid } from '@reduxjs/toolkit';
import { chunk } from '../../utils/lists';
import { asciiJson, partCount, partsOf } from '../storedParts';

const FORMAT_VERSION = 1;
const INDEX_KEY = 'index';
const TABLE_PIECE = 'table';
// SQLite on older Android takes at most 999 values in a statement.
const KEYS_PER_CALL = 500;

const partKeys = (name, [edition, length]) =>
  Array.from({ length: partCount(length) }, (_, part) => `${name}@${edition}.${part}`);

export class UnreadablePiece extends Error {}

/** A "table" here is a Map from a piece's name to its `[edition, length]`. */
export const createPieceStorage = (storage) => {
  const readAndDecode = async (table, names) => {
    const listed = [...new Set(names)].filter((name) => table.has(name));
    const keysOf = (name) => partKeys(name, table.get(name));
    const parts = {};
    for (const keys of chunk(listed.flatMap(keysOf), KEYS_PER_CALL)) {
      Object.assign(parts, await storage.getMany(keys));
    }
    const decode = (name) => {
      const text = keysOf(name).reduce((joined, key) => joined + (parts[key] ?? ''), '');
      if (text.length !== table.get(name)[1]) throw new Error(`Cache piece ${name} is damaged.`);
      return JSON.parse(text);
    };
    return new Map(listed.map((name) => [name, decode(name)]));
  };

  /** A Map of the named pieces that the table lists. Rejects if one is lost or damaged. */
  const read = (table, names) =>
    readAndDecode(table, names).catch((error) => {
      throw new UnreadablePiece(error.message);
    });

  /** Stores `[name, value]` pairs and resolves to their table. */
  const write = async (pieces) => {
    const edition = nanoid(6);
    const table = new Map();
    const parts = {};
    for (const [name, value] of pieces) {
      const text = asciiJson(JSON.stringify(value));
      table.set(name, [edition, text.length]);
      const keys = partKeys(name, table.get(name));
      partsOf(text).forEach((part, at) => (parts[keys[at]] = part));
    }
    if (table.size > 0) await storage.setMany(parts);
    return table;
  };

  /** The current `{ index, table }`, or undefined when there is none in this format. */
  const open = async () => {
    const index = JSON.parse(await storage.getItem(INDEX_KEY));
    if (index?.version !== FORMAT_VERSION) return undefined;
    const found = await read(new Map([[TABLE_PIECE, index.tableAt]]), [TABLE_PIECE]);
    return { index, table: new Map(found.get(TABLE_PIECE)) };
  };

  /** Makes `table` current in place of the `previous` `{ index, table }`, and resolves to the new. */
  const commit = async (fields, table, previous) => {
    const tableAt =
      table === previous?.table
        ? previous.index.tableAt
        : (await write([[TABLE_PIECE, [...table]]])).get(TABLE_PIECE);
    const index = { ...fields, version: FORMAT_VERSION, tableAt };
    await storage.setItem(INDEX_KEY, JSON.stringify(index));
    return { index, table };
  };

  /** Frees everything outside the given `{ index, table }`: old editions and unfinished writes. */
  const sweep = async (kept) => {
    const pieces = kept ? [...kept.table, [TABLE_PIECE, kept.index.tableAt]] : [];
    const inUse = new Set([INDEX_KEY, ...pieces.flatMap(([name, at]) => partKeys(name, at))]);
    const unused = (await storage.getAllKeys()).filter((key) => !inUse.has(key));
    for (const keys of chunk(unused, KEYS_PER_CALL)) await storage.removeMany(keys);
  };

  return { open, read, write, commit, sweep };
};
