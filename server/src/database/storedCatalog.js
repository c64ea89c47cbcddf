import { KINDS } from '@firstfans/contract';
import { readRecords } from './readChanges.js';
import { KINDS_WITH_IDENTITIES, TABLES } from './tables.js';
import { inSnapshot } from './transaction.js';

/** As `readStoredCatalog`, inside a transaction that keeps the catalog from changing. */
export const readStoredWith = async (client) => {
  const stored = { identities: {} };
  for (const kind of KINDS) {
    const changes = await readRecords(client, kind);
    stored[kind] = new Map(changes.map(({ id, record }) => [id, record]));
  }
  for (const kind of KINDS_WITH_IDENTITIES) {
    const { rows } = await client.query({
      text: `SELECT id, to_json(identities) FROM ${TABLES[kind].name}`,
      rowMode: 'array',
    });
    stored.identities[kind] = new Map(rows);
  }
  return stored;
};

/** `stored[kind]` maps ids to records, and `stored.identities[kind]` maps ids to identities. */
export const readStoredCatalog = (pool) => inSnapshot(pool, readStoredWith);
