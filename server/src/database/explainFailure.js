const EXPLANATIONS = [
  {
    code: /^ERR_INVALID_URL$/,
    message: /^URI malformed$/,
    line: 'DATABASE_URL is not a valid address. Write it as postgres://USER:PASSWORD@HOST:PORT/DATABASE, with any symbols in the password percent-encoded.',
  },
  {
    code: /^28/,
    message: /^SASL: /,
    line: 'PostgreSQL refused the login. Check the user and password in DATABASE_URL.',
  },
  {
    code: /^3D000$/,
    line: 'The database named in DATABASE_URL does not exist. Create it, then run "npm run catalog -- init".',
  },
  {
    code: /^(42P01|42703)$/,
    line: 'The database is not initialised for this release. Run "npm run catalog -- init".',
  },
  {
    code: /^(42501|25006)$/,
    // node-pg-migrate passes on PostgreSQL's words without their code.
    message: /^Unable to ensure migrations table: .*(permission denied|read-only|must be owner)/,
    line: "The role in DATABASE_URL is read-only or lacks permission. Publish as the database's owner, and grant a server's role SELECT on every table.",
  },
  {
    code: /^53300$/,
    line: 'PostgreSQL has no connection to spare. Close some, or raise its max_connections.',
  },
  {
    code: /CERT|^UNABLE_TO_VERIFY/,
    message: /^The server does not support SSL/,
    line: 'Cannot make a secure connection to PostgreSQL. Check sslmode and sslrootcert in DATABASE_URL.',
  },
  {
    code: /^(ECONNREFUSED|ECONNRESET|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|08...|57P0.)$/,
    message:
      /^(connect E|getaddrinfo |Connection terminated|Query read timeout|timeout exceeded when|Client has encountered a connection error)/,
    line: 'Cannot reach PostgreSQL. Start it, or correct the host and port in DATABASE_URL.',
  },
];

/** One line saying what to do about a database error, or undefined for any other error. */
export const explainDatabaseFailure = (error) =>
  EXPLANATIONS.find(({ code, message }) => code.test(error.code) || message?.test(error.message))
    ?.line;
