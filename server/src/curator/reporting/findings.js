import { Refusal } from '../Refusal.js';
import { abridge, formatCount } from './wording.js';

const PLACES_SHOWN = 3;

const describe = ({ file, message, places: [first, ...others] }) => {
  const line = `${[file, first].filter(Boolean).join(', ')}: ${message}`;
  if (others.length === 0) return line;
  const also = abridge(others, PLACES_SHOWN).join(', ');
  return `${line} (${formatCount(others.length + 1)} times: also ${also})`;
};

const createTally = () => {
  const entries = new Map();
  return {
    add: ({ file, place }, message, group = message) => {
      const key = `${file}\n${group}`;
      if (!entries.has(key)) entries.set(key, { file, message, places: [] });
      entries.get(key).places.push(place);
    },
    lines: () => [...entries.values()].map(describe),
  };
};

/**
 * What an import has to tell the curator. `problems` stop it and `notices` do not. Each is added
 * with its origin, `{ file, place }`.
 */
export const createFindings = () => {
  const problems = createTally();
  const record = (origin, error) => {
    if (!(error instanceof Refusal)) throw error;
    problems.add(origin, error.message, error.group);
  };
  return {
    problems,
    notices: createTally(),
    record,
    /** Maps things that have an `origin`, leaving out those that are refused or give nothing. */
    tryEach: (items, step) =>
      items.flatMap((item) => {
        try {
          return step(item) ?? [];
        } catch (error) {
          record(item.origin, error);
          return [];
        }
      }),
  };
};
