import { TABLES, VENUE_LISTS } from './tables.js';

// A batch travels as one JSON parameter, so people's text is never part of a statement.
const insertRows = (client, { name }, rows, onConflict = '') => {
  const columns = Object.keys(rows[0]).join(', ');
  return client.query(
    `INSERT INTO ${name} (${columns})
     SELECT ${columns} FROM json_populate_recordset(NULL::${name}, $1) ${onConflict}`,
    [JSON.stringify(rows)],
  );
};

const replaceVenueLists = async (client, venues) => {
  const ids = venues.map(({ id }) => id);
  for (const { field, table } of VENUE_LISTS) {
    await client.query(`DELETE FROM ${table.name} WHERE venue_id = ANY($1)`, [ids]);
    const rows = venues.flatMap((venue) =>
      venue[field].map((item, position) => table.toRow(item, { venue_id: venue.id, position })),
    );
    if (rows.length > 0) await insertRows(client, table, rows);
  }
};

/** `extraColumnsFor(id)` gives what is stored beside a record: its stamp and any identities. */
export const upsertRecords = async (client, kind, records, extraColumnsFor) => {
  const table = TABLES[kind];
  const rows = records.map((record) => table.toRow(record, extraColumnsFor(record.id)));
  const assignments = Object.keys(rows[0])
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  await insertRows(client, table, rows, `ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`);
  if (kind === 'venues') await replaceVenueLists(client, records);
  const ids = records.map(({ id }) => id);
  await client.query('DELETE FROM removals WHERE kind = $1 AND id = ANY($2)', [kind, ids]);
};

export const removeRecords = (client, kind, ids, stamp) =>
  client.query(
    `WITH removed AS (DELETE FROM ${TABLES[kind].name} WHERE id = ANY($1) RETURNING id)
     INSERT INTO removals (kind, id, stamp) SELECT $2, id, $3 FROM removed`,
    [ids, kind, stamp],
  );
