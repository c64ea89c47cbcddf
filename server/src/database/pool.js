import { SECOND } from '@firstfans/contract';
import pg from 'pg';

// A lost connection also fails the query that was using it, which is where it is handled. Left
// without a listener, the event would end the process.
const ignore = () => {};

export const openPool = (databaseUrl, options) =>
  new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5 * SECOND,
    fallback_application_name: 'firstfans',
    keepAlive: true,
    ...options,
  })
    .on('error', ignore)
    .on('connect', (client) => client.on('error', ignore));
