import { DAY, KINDS, oldestKeptDay } from '@firstfans/contract';
import { createSignal } from '../utils/createSignal';
import { oneAtATime } from '../utils/oneAtATime';
import { createDraft } from './cache/draft';
import { openEdition } from './cache/edition';
import { fileReply } from './cache/fileReply';
import { createPieceStorage, UnreadablePiece } from './cache/pieceStorage';
import { withWritesInMemory } from './cache/writesInMemory';

export const CACHE_SHOWN_FOR = 7 * DAY;
const FULL_FETCH_EVERY = 7 * DAY;
// Its day ends last, so pruning by it never drops what a venue elsewhere still keeps.
const LAST_ZONE = 'Pacific/Pago_Pago';

const hasNews = (reply) =>
  reply.full || KINDS.some((kind) => reply[kind].length + reply.removed[kind].length > 0);

/** The catalog on the device: opens what is stored, answers rules from it, and refreshes it. */
export const createCatalogCache = ({ catalogClient, cacheStorage, clock }) => {
  const disk = createPieceStorage(cacheStorage);
  const changes = createSignal();
  let state = { isOpen: false, isDamaged: false, edition: undefined, fetchedAt: undefined };
  // The `{ index, table }` on disk that the next delta builds on. On a full disk, `state` is newer.
  let stored;
  // Only the next write waits for this, so a refresh is over as soon as its news shows.
  let tidied;

  const update = (fields) => {
    state = { ...state, ...fields };
    changes.emit();
  };

  const openStored = async () => {
    try {
      const found = await disk.open();
      const edition = found && (await openEdition(disk, found.table));
      stored = found;
      return { isOpen: true, edition, fetchedAt: found?.index.fetchedAt };
    } catch {
      // A cache that cannot be read is the same as none: the refresh fetches everything.
      return { isOpen: true };
    }
  };
  const opened = openStored().then(update);

  const fetchReply = async () => {
    const sinceFull = clock.now() - stored?.index.fullAt;
    if (!state.isDamaged && sinceFull >= 0 && sinceFull < FULL_FETCH_EVERY) {
      const reply = await catalogClient.fetchCatalog(stored.index.asOf);
      if (reply.full || reply.catalogId === stored.index.catalogId) return reply;
    }
    const reply = await catalogClient.fetchCatalog();
    if (!reply.full) throw new Error('The server sent only part of the catalog.');
    return reply;
  };

  const editionWith = async (reply, pieceStorage) => {
    if (!hasNews(reply) && state.edition.table === stored.table) return state.edition;
    const draft = createDraft(pieceStorage, reply.full ? new Map() : stored.table);
    // Either clock may be ahead, so only what is past by both is pruned.
    const pruneBy = Math.min(Date.parse(reply.asOf), clock.now());
    await fileReply(draft, reply, oldestKeptDay(pruneBy, LAST_ZONE));
    return openEdition(pieceStorage, await draft.finish(), state.edition);
  };

  const store = async (reply, fetchedAt) => {
    const { catalogId, asOf, full } = reply;
    try {
      const edition = await editionWith(reply, disk);
      const fullAt = full ? fetchedAt : stored.index.fullAt;
      stored = await disk.commit({ catalogId, asOf, fetchedAt, fullAt }, edition.table, stored);
      return edition;
    } catch {
      // A full disk must not keep a cancellation from the fan, so the news is held in memory.
      if (full) stored = undefined;
      return editionWith(reply, createPieceStorage(withWritesInMemory(cacheStorage)));
    }
  };

  // Going by the index on disk, not the one in memory, spares a cache that only failed to open.
  const tidy = () =>
    disk
      .open()
      .then(disk.sweep)
      .catch(() => {});

  const fetchAndStore = async () => {
    const reply = await fetchReply();
    const fetchedAt = clock.now();
    await tidied;
    try {
      const edition = await store(reply, fetchedAt);
      update({ edition, fetchedAt, isDamaged: state.isDamaged && !reply.full });
    } catch (error) {
      if (!(error instanceof UnreadablePiece)) throw error;
      update({ isDamaged: true });
    } finally {
      if (hasNews(reply)) tidied = tidy();
    }
    return state.isDamaged && !reply.full ? fetchAndStore() : reply.asOf;
  };

  const refresh = oneAtATime(async () => {
    await opened;
    if (!state.edition) update(await openStored());
    return fetchAndStore();
  });

  /**
   * The edition to show now, if there is one and it is recent enough. One that seems to come from
   * the far future was fetched under a wrong clock, and could be of any age.
   */
  const shownEdition = () =>
    Math.abs(clock.now() - state.fetchedAt) <= CACHE_SHOWN_FOR ? state.edition : undefined;

  /** Resolves to false if the pieces cannot be read. The next refresh then fetches in full. */
  const loadPieces = async (edition, names) => {
    try {
      await edition.load(names);
      return true;
    } catch {
      // A refresh may have swept this edition away; the caller then tries the new one.
      if (edition !== state.edition) return true;
      if (!state.isDamaged) update({ isDamaged: true });
      return false;
    }
  };

  /** Resolves to `rule(catalog)`, or to undefined when no catalog can be shown or read. */
  const read = async (rule) => {
    await opened;
    const edition = shownEdition();
    if (!edition) return undefined;
    const { value, missing } = edition.attempt(rule);
    if (!missing) return value;
    return (await loadPieces(edition, missing)) ? read(rule) : undefined;
  };

  return {
    getState: () => state,
    subscribe: changes.subscribe,
    fetchedAt: () => state.fetchedAt,
    shownEdition,
    loadPieces,
    read,
    refresh,
  };
};
