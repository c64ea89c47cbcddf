import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '../Refusal.js';
import { titleKey } from './identities.js';

const agree = (a, b) =>
  typeof a === 'string' && typeof b === 'string'
    ? titleKey(a) === titleKey(b)
    : isDeepStrictEqual(a, b);

/**
 * Rows about one record may repeat or complete each other, but not disagree: the result would hang
 * on their order. The function made here returns all that has been said about `key` so far.
 */
export const createRepeatMerger = () => {
  const earlier = new Map();
  return (key, origin, values) => {
    if (!earlier.has(key)) {
      earlier.set(key, { origin, values });
      return values;
    }
    const first = earlier.get(key);
    const merged = { ...first.values };
    for (const [field, value] of Object.entries(values)) {
      if (merged[field] === undefined) merged[field] = value;
      else if (value !== undefined && !agree(merged[field], value)) {
        const { file, place } = first.origin;
        const where = file === origin.file ? place : `${file}, ${place}`;
        throw new Refusal(
          `is the same record as ${where}, but its ${field} differs. Keep one, or give each its own id.`,
          `repeat with another ${field}`,
        );
      }
    }
    first.values = merged;
    return merged;
  };
};
