import { KINDS } from '@firstfans/contract';
import { batchesOf } from '../batchesOf.js';
import { readStoredWith } from './storedCatalog.js';
import { KINDS_WITH_IDENTITIES } from './tables.js';
import { inTransaction } from './transaction.js';
import { removeRecords, upsertRecords } from './writeRecords.js';

// The stamp is chosen under the lock and always exceeds the last one, so a reader that has seen a
// stamp has seen every earlier one, whatever the publishers' clocks say.
const lockAndStamp = async (client, now) => {
  // A publisher that vanishes from the network must not hold the lock for good.
  await client.query("SET LOCAL idle_in_transaction_session_timeout = '5min'");
  const { rows } = await client.query('SELECT as_of FROM catalog FOR UPDATE');
  return Math.max(Math.floor(now()), Number(rows[0].as_of) + 1);
};

// Records are added after those they refer to, and removed before them.
const writesFor = (client, { upserts, removals, identities }, stored, stamp) => {
  const extraColumnsFor = (kind) => (id) =>
    KINDS_WITH_IDENTITIES.includes(kind)
      ? { stamp, identities: identities?.[kind]?.get(id) ?? stored.identities[kind].get(id) ?? [] }
      : { stamp };
  return [
    ...KINDS.flatMap((kind) =>
      batchesOf(upserts?.[kind]).map((records) => ({
        count: records.length,
        run: () => upsertRecords(client, kind, records, extraColumnsFor(kind)),
      })),
    ),
    ...KINDS.toReversed().flatMap((kind) =>
      batchesOf(removals?.[kind]?.filter((id) => stored[kind].has(id))).map((ids) => ({
        count: ids.length,
        run: () => removeRecords(client, kind, ids, stamp),
      })),
    ),
  ];
};

/**
 * Writes the `{ upserts, removals, identities }` that `plan(stored, stamp)` returns, all or
 * nothing and one publisher at a time, and resolves to what `plan` returned. Running servers
 * notice the new stamp by themselves.
 */
export const publish = (pool, plan, { now = Date.now, dryRun, onProgress } = {}) =>
  inTransaction(pool, async (client) => {
    const stamp = await lockAndStamp(client, now);
    const stored = await readStoredWith(client);
    const planned = await plan(stored, stamp);
    const writes = dryRun ? [] : writesFor(client, planned, stored, stamp);
    const total = writes.reduce((sum, { count }) => sum + count, 0);
    let written = 0;
    for (const { count, run } of writes) {
      await run();
      written += count;
      await onProgress?.(written, total);
    }
    if (total > 0) await client.query('UPDATE catalog SET as_of = $1', [stamp]);
    return planned;
  });
