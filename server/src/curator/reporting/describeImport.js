import { isDeepStrictEqual } from 'node:util';
import { KINDS } from '@firstfans/contract';
import { groupFixtures } from '../planning/games/fixtures.js';
import { zoneOf } from '../planning/references.js';
import { clockOf } from '../planning/when.js';
import { describeRecord } from './describeRecord.js';
import { abridge, formatCount, NOUNS, quote } from './wording.js';

const LINES_SHOWN = 20;

const TIME_LABELS = { startUtc: 'time', gatesOpenUtc: 'gates' };

const show = (field, record, records) => {
  const value = record[field];
  if (value === undefined) return 'none';
  if (TIME_LABELS[field]) return clockOf(value, zoneOf(record, records));
  return typeof value === 'string' ? quote(value) : String(value);
};

const describeDifferences = (before, after, draft) =>
  Object.keys({ ...before, ...after })
    .filter((field) => field !== 'updatedAt' && !isDeepStrictEqual(before[field], after[field]))
    .filter(
      (field) =>
        !TIME_LABELS[field] || show(field, before, draft.stored) !== show(field, after, draft),
    )
    .map((field) =>
      typeof (before[field] ?? after[field]) === 'object'
        ? field
        : `${TIME_LABELS[field] ?? field} ${show(field, before, draft.stored)} → ${show(field, after, draft)}`,
    )
    .join(', ');

const describeDetails = ({ title, category, item, eligibility, ticketPackage, highlighted }) =>
  [
    category,
    item !== title && `item ${quote(item)}`,
    eligibility && `for ${quote(eligibility)}`,
    ticketPackage && 'ticket package',
    highlighted && 'highlighted',
  ]
    .filter(Boolean)
    .join(', ');

const oncePerGame = (kind, records) =>
  kind === 'games' ? [...groupFixtures(records).values()].map(([side]) => side) : records;

const describeKind = (kind, { upserts, draft }, limit) => {
  const total = draft.touched[kind].size;
  if (total === 0) return [];
  const before = ({ id }) => draft.stored[kind].get(id);
  const added = upserts[kind].filter((record) => !before(record));
  const updated = upserts[kind].filter(
    (record) => before(record) && !isDeepStrictEqual(record, before(record)),
  );
  const describe = (record) => {
    const name = describeRecord(kind, record, draft);
    if (before(record)) return `~ ${name}: ${describeDifferences(before(record), record, draft)}`;
    return kind === 'promotions' ? `+ ${name}: ${describeDetails(record)}` : `+ ${name}`;
  };
  const counts = [
    `${formatCount(added.length)} added`,
    `${formatCount(updated.length)} updated`,
    `${formatCount(total - added.length - updated.length)} unchanged`,
  ];
  // A sample of a long list of additions tells nothing that its count does not.
  const listed = oncePerGame(kind, added.length > limit ? updated : [...updated, ...added]);
  return [
    `${NOUNS[kind]}s: ${counts.join(', ')}`,
    ...abridge(listed, limit, describe).map((line) => `  ${line}`),
  ];
};

const describeLeftOut = ({ leftOut, draft }, limit) =>
  Object.entries(leftOut)
    .filter(([, records]) => records.length > 0)
    .flatMap(([kind, records]) => [
      `Upcoming ${kind} that the files left out, possibly moved or dropped (kept as they are):`,
      ...abridge(records, limit, (record) => describeRecord(kind, record, draft)).map(
        (line) => `  ${line}`,
      ),
    ]);

/** The report on a planned import. A dry run lists everything; a real one keeps its lists short. */
export const describeImport = (planned, { dryRun }) => {
  const limit = dryRun ? Infinity : LINES_SHOWN;
  const hasChanges = KINDS.some((kind) => planned.upserts[kind].length > 0);
  const outcome = hasChanges ? 'Published.' : 'Nothing changed.';
  return [
    ...KINDS.flatMap((kind) => describeKind(kind, planned, limit)),
    ...abridge(planned.notices, limit),
    ...describeLeftOut(planned, limit),
    dryRun ? 'Dry run: nothing was published.' : outcome,
  ].join('\n');
};
