import { PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';

/** How `restore` knows that a server is connected. */
export const APPLICATION_NAME = 'boiler-monitor';

/** Shorter than the 15 s that the app waits for an answer. */
const CONNECT_TIMEOUT_MS = 10_000;
/** Frees the devices that a frozen or cut-off server had locked. */
const IDLE_TRANSACTION_TIMEOUT_MS = 20_000;

// Times and counts are `bigint` columns, which `pg` would hand over as text.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export const connectionSettings = (connectionString: string): pg.ClientConfig => ({
  connectionString,
  application_name: APPLICATION_NAME,
  connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  keepAlive: true,
});

export function postgresDialect(databaseUrl: string): Dialect {
  const pool = new pg.Pool(connectionSettings(databaseUrl));
  // A lost connection fails the query that uses it, and the pool replaces it. `pg` also emits the
  // error as an event, which would end the process if nobody listened.
  const alreadyHandled = () => undefined;
  pool.on('error', alreadyHandled).on('connect', (client) => client.on('error', alreadyHandled));
  return new PostgresDialect({ pool });
}
