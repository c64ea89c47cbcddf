import { isInstant, KINDS, SECOND } from '@firstfans/contract';
import axios from 'axios';

const TIMEOUT = 15 * SECOND;
const SEARCH_GROUPS = ['teams', 'promotions', 'venues', 'cities'];

const hasLists = (body, keys) => keys.every((key) => Array.isArray(body?.[key]));

const isCatalogReply = (body) =>
  hasLists(body, KINDS) &&
  hasLists(body.removed, KINDS) &&
  typeof body.catalogId === 'string' &&
  typeof body.full === 'boolean' &&
  isInstant(body.asOf);

export const createCatalogClient = (baseURL) => {
  const http = axios.create({ baseURL });

  // The timeout is ours because axios's own covers different stages on different platforms.
  const get = async (path, { params, signal, isExpected }) => {
    const request = new AbortController();
    const abort = () => request.abort();
    const timer = setTimeout(abort, TIMEOUT);
    signal?.addEventListener('abort', abort);
    try {
      const { data } = await http.get(path, { params, signal: request.signal });
      // A stadium's Wi-Fi login page answers 200 as well.
      if (!isExpected(data)) throw new Error(`The reply to ${path} is not the catalog server's.`);
      return data;
    } finally {
      clearTimeout(timer);
    }
  };

  return {
    fetchCatalog: (since) => get('/catalog', { params: { since }, isExpected: isCatalogReply }),
    search: (q, signal) =>
      get('/search', {
        params: { q },
        signal,
        isExpected: (body) => hasLists(body, SEARCH_GROUPS),
      }),
  };
};
