// A snapshot is the catalog at one publish, and never changes: `records[kind]` maps ids to records,
// and `changes[kind]` lists the latest change to each id, removals included, oldest first.
import { byKind, KINDS } from '@firstfans/contract';
import { forEachInSlices } from '../inSlices.js';

const EMPTY = { changes: byKind(() => []), records: byKind(() => new Map()) };

const withChanges = async (snapshot, { catalogId, asOf, changes: news }) => {
  const changes = { ...snapshot.changes };
  const records = { ...snapshot.records };
  for (const kind of KINDS) {
    if (news[kind].length === 0) continue;
    const changedIds = new Set(news[kind].map(({ id }) => id));
    changes[kind] = changes[kind]
      .filter(({ id }) => !changedIds.has(id))
      .concat(news[kind].toSorted((a, b) => a.stamp - b.stamp));
    records[kind] = new Map();
    await forEachInSlices(changes[kind], ({ id, record }) => {
      if (record) records[kind].set(id, record);
    });
  }
  return { catalogId, asOf, changes, records };
};

export const loadSnapshot = async (store) => withChanges(EMPTY, await store.read());

/** Reads only what changed. Resolves to the same snapshot when nothing did. */
export const refreshSnapshot = async (store, snapshot) => {
  const news = await store.read(snapshot.asOf);
  const wasReplaced = news.catalogId !== snapshot.catalogId || news.asOf < snapshot.asOf;
  if (wasReplaced) return loadSnapshot(store);
  return news.asOf === snapshot.asOf ? snapshot : withChanges(snapshot, news);
};
