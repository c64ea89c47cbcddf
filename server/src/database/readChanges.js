import { KINDS } from '@firstfans/contract';
import { TABLES, VENUE_LISTS } from './tables.js';

const attachVenueLists = async (client, changes, since) => {
  const venues = new Map(changes.map(({ id, record }) => [id, record]));
  for (const { field, table } of VENUE_LISTS) {
    for (const venue of venues.values()) venue[field] = [];
    const { rows } = await client.query(
      `SELECT venue_id, ${table.selection} FROM ${table.name}
       WHERE venue_id IN (SELECT id FROM venues WHERE stamp > $1) ORDER BY position`,
      [since],
    );
    for (const row of rows) venues.get(row.venue_id)[field].push(table.toRecord(row));
  }
};

/** The records of one kind stamped after `since`, as `{ id, stamp, record }`. */
export const readRecords = async (client, kind, since = 0) => {
  const { name, selection, toRecord } = TABLES[kind];
  const { rows } = await client.query(
    `SELECT stamp::float8 AS published, ${selection} FROM ${name}
     WHERE stamp > $1 ORDER BY stamp, id`,
    [since],
  );
  const changes = rows.map((row) => ({ id: row.id, stamp: row.published, record: toRecord(row) }));
  if (kind === 'venues') await attachVenueLists(client, changes, since);
  return changes;
};

/** By kind, the records and the removals (which have no `record`) stamped after `since`. */
export const readChanges = async (client, since = 0) => {
  const changes = {};
  for (const kind of KINDS) changes[kind] = await readRecords(client, kind, since);
  const { rows } = await client.query(
    'SELECT kind, id, stamp FROM removals WHERE stamp > $1 ORDER BY stamp, id',
    [since],
  );
  for (const { kind, id, stamp } of rows) changes[kind].push({ id, stamp: Number(stamp) });
  return changes;
};
