// A test login for a PostgreSQL on this computer. The server and the curator's command have no default.
const LOCAL_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/postgres';

export const databaseUrl = process.env.DATABASE_URL || LOCAL_DATABASE_URL;
