import { randomUUID } from 'node:crypto';
import { byKind, KINDS } from '@firstfans/contract';

/** A catalog store for the real server that needs no database. */
export const createMemoryStore = (now) => {
  const catalogId = randomUUID();
  const changes = byKind(() => new Map());
  let asOf = now() - 1;

  return {
    read: async (since = -Infinity) => ({
      catalogId,
      asOf,
      changes: byKind((kind) => [...changes[kind].values()].filter(({ stamp }) => stamp > since)),
    }),
    // Whoever publishes here also holds the server, and has it reload.
    watch: () => () => {},
    close: async () => {},

    find: (kind, id) => changes[kind].get(id)?.record,
    publish: (records, removed = {}) => {
      const stamp = Math.max(now(), asOf + 1);
      for (const kind of KINDS) {
        records[kind]?.forEach((record) =>
          changes[kind].set(record.id, { id: record.id, stamp, record }),
        );
        removed[kind]?.forEach((id) => changes[kind].set(id, { id, stamp }));
      }
      asOf = stamp;
    },
  };
};
