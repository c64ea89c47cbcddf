// Left to itself, redux-persist answers a slow or failed read by saving defaults over the fan's
// data. So the state is read here first, and no store exists until that has worked.
import { isPlainObject } from '@reduxjs/toolkit';
import { createMigrate, getStoredState } from 'redux-persist';
import { PART_BYTES, partsOf } from '../api/storedParts';

export const SAVED_STATE = { key: 'fan', keyPrefix: '', version: 1 };

/** Keyed by the version that each one leads to. */
const MIGRATIONS = {};

const partKey = (part) => (part === 0 ? SAVED_STATE.key : `${SAVED_STATE.key}.${part}`);

const readText = async (storage, part = 0) => {
  const text = (await storage.getItem(partKey(part))) ?? '';
  return text.length === PART_BYTES ? text + (await readText(storage, part + 1)) : text;
};

/** All parts go in one call, which storage makes one transaction. */
export const writeSavedText = (storage, text, keySuffix = '') =>
  storage.setMany(
    Object.fromEntries(partsOf(text).map((part, at) => [partKey(at) + keySuffix, part])),
  );

const kindOf = (value) => Object.prototype.toString.call(value);

const fitsDefaults = (slice, defaults) =>
  isPlainObject(slice) &&
  Object.entries(defaults).every(
    ([field, value]) =>
      value === null || !(field in slice) || kindOf(slice[field]) === kindOf(value),
  );

const decode = async (text) => {
  const stored = await getStoredState({ ...SAVED_STATE, storage: { getItem: async () => text } });
  if (!(stored._persist.version <= SAVED_STATE.version)) throw new Error('Unknown version.');
  return createMigrate(MIGRATIONS)(stored, SAVED_STATE.version);
};

/**
 * Resolves to `{ text, state }`, both absent on a fresh install. Text that does not all make sense
 * is first copied aside, giving `wasSetAside` and the slices that do. Rejects, having changed
 * nothing, when storage fails.
 */
export const readSavedState = async ({ fanStorage, clock }, defaults) => {
  const text = await readText(fanStorage);
  if (text === '') return {};
  const state = await decode(text).catch(() => undefined);
  const fits = ([name, slice]) => !(name in defaults) || fitsDefaults(slice, defaults[name]);
  const slices = Object.entries(state ?? {});
  if (state && slices.every(fits)) return { text, state };
  await writeSavedText(fanStorage, text, `.unreadable.${clock.now()}`);
  return { state: Object.fromEntries(slices.filter(fits)), wasSetAside: true };
};
