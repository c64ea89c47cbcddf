import assert from 'node:assert/strict';
import { byKind, KINDS } from '@firstfans/contract';

export const byId = (catalog) =>
  byKind((kind) => new Map(catalog[kind].map((record) => [record.id, record])));

/** Keeps a copy of the catalog as a phone does. `sync(get)` resolves to the reply it applied. */
export const createDeltaClient = () => {
  const client = {
    sync: async (get) => {
      const reply = await get(`/catalog?since=${client.asOf ?? ''}`);
      if (reply.full) client.records = byKind(() => new Map());
      for (const kind of KINDS) {
        for (const record of reply[kind]) client.records[kind].set(record.id, record);
        for (const id of reply.removed[kind]) client.records[kind].delete(id);
        assert.ok(
          reply[kind].every(({ id }) => client.records[kind].has(id)),
          'sent and removed',
        );
      }
      client.asOf = reply.asOf;
      return reply;
    },
  };
  return client;
};
