import { readFile } from 'node:fs/promises';
import { publish } from '../../database/publish.js';
import { readChanges } from '../../database/readChanges.js';
import { inSnapshot } from '../../database/transaction.js';
import { createDraft } from '../planning/draft.js';
import { countOf } from '../reporting/wording.js';

const DIRECTORY = new URL('../../../data/directory.json', import.meta.url);

/** Adds the teams and venues that the catalog has never held, so that no edit or removal is undone. */
export const loadDirectory = async (pool) => {
  const directory = JSON.parse(await readFile(DIRECTORY, 'utf8'));
  const history = await inSnapshot(pool, (client) => readChanges(client, 0));

  const { upserts } = await publish(pool, (stored) => {
    const neverHeld = (kind) => {
      const held = new Set([...stored[kind].keys(), ...history[kind].map(({ id }) => id)]);
      return directory[kind].filter(({ id }) => !held.has(id));
    };
    const teams = neverHeld('teams');
    const isNeeded = ({ id }) =>
      !stored.venues.has(id) && teams.some((team) => team.venueId === id);
    const draft = createDraft(stored);
    for (const venue of [...neverHeld('venues'), ...directory.venues.filter(isNeeded)]) {
      draft.put('venues', venue);
    }
    for (const team of teams) draft.put('teams', team);
    return draft.toWrite();
  });
  return `Added ${countOf(upserts.teams.length, 'team')} and ${countOf(upserts.venues.length, 'venue')} from the directory.`;
};
