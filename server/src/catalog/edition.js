import { buildSearch } from '../search/buildSearch.js';
import { deltaStarts } from './deltaStarts.js';
import { toJsonBytes, toSendable } from './encodeReply.js';
import { deltaReply, fullReply } from './replies.js';
import { venueCalendar } from './venueCalendar.js';

const once = (build) => {
  let built;
  return () => (built ??= build());
};

/**
 * Everything that is served for one snapshot until the date changes at some venue. Each part is
 * built at most once, when it is first wanted.
 */
export const createEdition = (snapshot, instant) => {
  const calendar = venueCalendar(snapshot.records, instant);
  const fullJson = once(() => fullReply(snapshot, calendar).then(toJsonBytes));
  const full = once(() => fullJson().then(toSendable));
  const searcher = once(() => buildSearch(snapshot.records, instant));
  const deltas = deltaStarts(snapshot).map((start) => ({
    start,
    reply: once(() => deltaReply(snapshot, calendar, start).then(toJsonBytes).then(toSendable)),
  }));

  return {
    snapshot,
    holdsAt: calendar.holdsAt,
    // The JSON comes first, so that another thread compresses it while this one indexes.
    prepare: () => fullJson().then(() => Promise.all([full(), searcher()])),
    replySince: (since) =>
      since === undefined || since > snapshot.asOf
        ? full()
        : deltas.find(({ start }) => start <= since).reply(),
    search: async (query) => (await searcher())(query),
  };
};
