import { DAY, KINDS, oldestKeptDay } from '@firstfans/contract';
import { createSignal } from '../utils/createSignal';
import { oneAtATime } from '../utils/oneAtATime';
import { createDraft } from './cache/draft';
import { openEdition } from './cache/edition';
import { fileReply } from './cache/fileReply';
import { createPieceStorage, UnreadablePiece } from './cache/pieceStorage';

export const CACHE_SHOWN_FOR = 7 * DAY;
const FULL_FETCH_EVERY = 7 * DAY;
// Its day ends last, so pruning by it never drops what a venue elsewhere still keeps.
const LAST_ZONE = 'Pacific/Pago_Pago';

const hasNews = (reply) =>
  reply.full || KINDS.some((kind) => reply[kind].length + reply.removed[kind].length > 0);

/** The catalog on the device: opens what is stored, answers rules from it, and refreshes it. */
export const createCatalogCache = ({ catalogClient, cacheStorage, clock }) => {
  const pieceStorage = createPieceStorage(cacheStorage);
  const changes = createSignal();
  let state = { isOpen: false, isDamaged: false, index: undefined, edition: undefined };

  const update = (fields) => {
    state = { ...state, ...fields };
    changes.emit();
  };

  const openStored = async () => {
    try {
      const stored = await pieceStorage.open();
      const edition = stored && (await openEdition(pieceStorage, stored.table));
      return { index: stored?.index, edition, isOpen: true };
    } catch {
      // A cache that cannot be read is the same as none: the refresh fetches everything.
      return { isOpen: true };
    }
  };
  const opened = openStored().then(update);

  const fetchReply = async () => {
    const { index, isDamaged } = state;
    const sinceFull = clock.now() - index?.fullAt;
    if (!isDamaged && sinceFull >= 0 && sinceFull < FULL_FETCH_EVERY) {
      const reply = await catalogClient.fetchCatalog(index.asOf);
      if (reply.full || reply.catalogId === index.catalogId) return reply;
    }
    const reply = await catalogClient.fetchCatalog();
    if (!reply.full) throw new Error('The server sent only part of the catalog.');
    return reply;
  };

  const writeTable = async (reply) => {
    const draft = createDraft(pieceStorage, reply.full ? new Map() : state.edition.table);
    // Either clock may be ahead, so only what is past by both is pruned.
    const pruneBy = Math.min(Date.parse(reply.asOf), clock.now());
    await fileReply(draft, reply, oldestKeptDay(pruneBy, LAST_ZONE));
    return draft.finish();
  };

  const store = async (reply) => {
    const { catalogId, asOf, full } = reply;
    const fetchedAt = clock.now();
    const fullAt = full ? fetchedAt : state.index.fullAt;
    const table = hasNews(reply) ? await writeTable(reply) : undefined;
    const edition = table ? await openEdition(pieceStorage, table, state.edition) : state.edition;
    const fields = { ...state.index, catalogId, asOf, fetchedAt, fullAt };
    const index = await pieceStorage.commit(fields, table);
    update({ index, edition, isDamaged: state.isDamaged && !full });
  };

  // Going by the index on disk, not the one in memory, spares a cache that only failed to open.
  const tidy = () =>
    pieceStorage
      .open()
      .then(pieceStorage.sweep)
      .catch(() => {});

  const refresh = oneAtATime(async () => {
    await opened;
    if (!state.edition) update(await openStored());
    const reply = await fetchReply();
    try {
      await store(reply);
    } catch (error) {
      if (error instanceof UnreadablePiece) update({ isDamaged: true });
      throw error;
    } finally {
      if (hasNews(reply)) await tidy();
    }
    return state.index.asOf;
  });

  /** The edition to show now, if there is one and it is recent enough. */
  const shownEdition = () =>
    clock.now() - state.index?.fetchedAt <= CACHE_SHOWN_FOR ? state.edition : undefined;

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
    fetchedAt: () => state.index?.fetchedAt,
    shownEdition,
    loadPieces,
    read,
    refresh,
  };
};
