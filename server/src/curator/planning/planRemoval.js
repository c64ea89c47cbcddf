import { KINDS } from '@firstfans/contract';
import { Refusal } from '../Refusal.js';
import { describeRecord } from '../reporting/describeRecord.js';
import { abridge, countOf, NOUNS, quote } from '../reporting/wording.js';
import { GUIDE_TOPICS } from '../sheets/sheetKinds.js';
import { VENUE_LISTS, withChecked } from './directory/venueDetails.js';
import { fixtureIdOf, groupFixtures } from './games/fixtures.js';
import { REFERENCES } from './references.js';

/** A game goes with both its sides, whether named by its own id or by either side's. */
const recordsNamed = (kind, id, stored) => {
  const record = stored[kind].get(id);
  if (kind !== 'games') return record ? [record] : [];
  return groupFixtures(stored.games.values()).get(record ? fixtureIdOf(record) : id) ?? [];
};

const describeDependants = (kind, ids, stored) =>
  KINDS.flatMap((other) => {
    const field = Object.keys(REFERENCES[other]).find((name) => REFERENCES[other][name] === kind);
    const users = [...stored[other].values()].filter((record) => ids.includes(record[field]));
    if (users.length === 0) return [];
    return `${countOf(users.length, NOUNS[other])} (${abridge(users, 3, ({ id }) => id).join(', ')})`;
  });

const planRecordRemoval = (kind, id, stored) => {
  const records = recordsNamed(kind, id, stored);
  if (records.length === 0) {
    throw new Refusal(
      `No ${NOUNS[kind]} has the id ${quote(id)}. "export --csv ${kind}" lists ids.`,
    );
  }
  const ids = records.map((record) => record.id);
  const removed = describeRecord(kind, records[0], stored);
  const dependants = describeDependants(kind, ids, stored);
  if (dependants.length > 0) {
    throw new Refusal(
      `Cannot remove ${removed}: it is used by ${dependants.join(' and ')}. Remove or move those first.`,
    );
  }
  return { removals: { [kind]: ids }, removed };
};

/** The venue without one guide block, lot or stand, or undefined when it has no such part. */
const without = (kind, partId, venue) => {
  if (kind === 'guides') {
    const { [partId]: block, ...rest } = venue;
    return block && GUIDE_TOPICS.includes(partId) ? withChecked(rest) : undefined;
  }
  const { field } = VENUE_LISTS[kind];
  const kept = venue[field].filter(({ id }) => id !== partId);
  return kept.length < venue[field].length ? { ...venue, [field]: kept } : undefined;
};

const planPartRemoval = (kind, path, stored) => {
  const venue = [...stored.venues.values()]
    .filter(({ id }) => path.startsWith(`${id}/`))
    .map((owner) => without(kind, path.slice(owner.id.length + 1), owner))
    .find(Boolean);
  if (venue) return { upserts: { venues: [venue] }, removed: `${path} from ${venue.name}` };
  const form = kind === 'guides' ? `VENUE-ID/TOPIC (${GUIDE_TOPICS.join(', ')})` : 'VENUE-ID/ID';
  throw new Refusal(`${quote(path)} is not among the ${kind}. Name one as ${form}.`);
};

export const planRemoval = (kind, id, stored) =>
  KINDS.includes(kind) ? planRecordRemoval(kind, id, stored) : planPartRemoval(kind, id, stored);
