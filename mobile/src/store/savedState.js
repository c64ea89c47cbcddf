// Left to itself, redux-persist answers a slow or failed read by saving defaults over the fan's
// data. So the state is read here first, and no store exists until that has worked.
import { isPlainObject } from '@reduxjs/toolkit';
import { createMigrate, getStoredState } from 'redux-persist';

export const SAVED_STATE = { key: 'fan', keyPrefix: '', version: 1 };

/** Keyed by the version that each one leads to. */
const MIGRATIONS = {};

const kindOf = (value) => Object.prototype.toString.call(value);

const fitsDefaults = (slice, defaults) =>
  isPlainObject(slice) &&
  Object.entries(defaults).every(
    ([field, value]) =>
      value === null || !(field in slice) || kindOf(slice[field]) === kindOf(value),
  );

const decode = async (text, defaults) => {
  const stored = await getStoredState({ ...SAVED_STATE, storage: { getItem: async () => text } });
  if (!(stored._persist.version <= SAVED_STATE.version)) throw new Error('Unknown version.');
  const state = await createMigrate(MIGRATIONS)(stored, SAVED_STATE.version);
  const misfit = Object.keys(defaults).find(
    (name) => name in state && !fitsDefaults(state[name], defaults[name]),
  );
  if (misfit) throw new Error(`The saved ${misfit} have the wrong shape.`);
  return state;
};

/**
 * Resolves to `{ text, state }`, both absent on a fresh install. Text that makes no sense is first
 * copied aside, giving `{ wasSetAside }`. Rejects, having changed nothing, when storage fails.
 */
export const readSavedState = async ({ fanStorage, clock }, defaults) => {
  const text = await fanStorage.getItem(SAVED_STATE.key);
  if (text === null) return {};
  try {
    return { text, state: await decode(text, defaults) };
  } catch {
    await fanStorage.setItem(`${SAVED_STATE.key}.unreadable.${clock.now()}`, text);
    return { wasSetAside: true };
  }
};
