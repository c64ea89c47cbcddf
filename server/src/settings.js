import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { number, object, string, ValidationError } from 'yup';

const NEEDS_DATABASE =
  'Set DATABASE_URL to the catalog database, as postgres://USER:PASSWORD@HOST:PORT/DATABASE.';

const wholeNumber = (min, max, message) =>
  number().typeError(message).integer(message).min(min, message).max(max, message);

const environmentSchema = object({
  DATABASE_URL: string()
    .required(NEEDS_DATABASE)
    .matches(/^postgres(ql)?:\/\//, NEEDS_DATABASE),
  HOST: string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65535, 'Set PORT to a whole number from 0 to 65535.').default(4000),
  RATE_LIMIT: wholeNumber(
    1,
    Number.MAX_SAFE_INTEGER,
    'Set RATE_LIMIT to a whole number of requests a minute, 1 or more.',
  ),
  TLS_CERT: string(),
  TLS_KEY: string(),
}).test(
  'tls-pair',
  'Set both TLS_CERT and TLS_KEY, or neither when a proxy ends TLS.',
  ({ TLS_CERT, TLS_KEY }) => Boolean(TLS_CERT) === Boolean(TLS_KEY),
);

// The cause is left out because it quotes the setting, which may be a pasted private key.
const orRefuse = (attempt, message) => {
  try {
    return attempt();
  } catch {
    throw new ValidationError(message);
  }
};

const readTls = (values) => {
  const [cert, key] = ['TLS_CERT', 'TLS_KEY'].map((name) =>
    orRefuse(() => readFileSync(values[name]), `Set ${name} to the path of a readable PEM file.`),
  );
  orRefuse(
    () => createSecureContext({ cert, key }),
    'Set TLS_CERT and TLS_KEY to a PEM certificate and its own unencrypted private key.',
  );
  return { cert, key };
};

/** Throws a ValidationError whose message says what to set. An empty variable counts as unset. */
export const readSettings = (environment) => {
  const given = Object.keys(environmentSchema.fields).map((name) => [
    name,
    environment[name]?.trim() || undefined,
  ]);
  const values = environmentSchema.validateSync(Object.fromEntries(given));
  return {
    databaseUrl: values.DATABASE_URL,
    host: values.HOST,
    port: values.PORT,
    rateLimit: values.RATE_LIMIT,
    https: values.TLS_CERT && readTls(values),
  };
};
