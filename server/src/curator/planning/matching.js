// Finds the published game or promotion that a row without an id is about. Rows and forms have a
// `key` (who and which day) and a `startUtc`, which counts only when several share a key.
import { compareText } from '@firstfans/contract';
import { groupBy } from '../collections.js';
import { prefer } from './names.js';

const LAST = '~';

export const byStart = (a, b) => compareText(a.startUtc ?? LAST, b.startUtc ?? LAST);

const matchStarts = (key, starts, candidates) => {
  const verdicts = new Map();
  const free = new Set(candidates);
  const unsettled = () => starts.filter((start) => !verdicts.has(start));
  const settle = (start, candidate, isOutdated) => {
    if (!candidate) return;
    verdicts.set(start, { id: candidate.id, isOutdated });
    free.delete(candidate);
  };
  const settleEach = (isOutdated, fits) => {
    for (const start of unsettled()) {
      const hasStart = (form) => start && form.key === key && form.startUtc === start;
      settle(
        start,
        [...free].find((candidate) => fits(candidate, hasStart)),
        isOutdated,
      );
    }
  };

  settleEach(false, (candidate, hasStart) => hasStart(candidate));
  if (starts.length > 1 || candidates.length > 1) {
    settleEach(true, ({ former }, hasStart) => former.some(hasStart));
  }

  const open = unsettled();
  const current = [...free].filter((candidate) => candidate.key === key).sort(byStart);
  const neverMoved = ({ former }) => former.every((form) => form.key === key);
  const likely = current.length > open.length ? prefer(current, neverMoved) : current;
  open.forEach((start, at) => {
    if (likely.length > open.length) verdicts.set(start, { isAmbiguous: true });
    else settle(start, likely[at], false);
  });

  settleEach(true, (candidate) => candidate.key !== key || !neverMoved(candidate));
  return verdicts;
};

/**
 * Gives each row a `match`: `{ id, isOutdated }`, `{ isAmbiguous }`, or `{}` for something new.
 * Rows that repeat each other share one. `candidates` are `{ id, key, startUtc, former }`.
 */
export const matchRows = (rows, candidates) => {
  const known = groupBy(candidates, ({ key, former }) => [key, ...former.map((form) => form.key)]);
  return [...groupBy(rows, ({ key }) => key)].flatMap(([key, sharing]) => {
    const repeats = groupBy(sharing.toSorted(byStart), ({ startUtc }) => startUtc);
    const ordered = (known.get(key) ?? []).sort((a, b) => compareText(a.id, b.id));
    const verdicts = matchStarts(key, [...repeats.keys()], ordered);
    return [...repeats].flatMap(([start, same]) => {
      const match = verdicts.get(start) ?? {};
      return same.map((row) => ({ ...row, match }));
    });
  });
};
