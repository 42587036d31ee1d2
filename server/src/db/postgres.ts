import { Socket } from 'node:net';
import { SECOND_MS } from '@boiler/shared/clock';
import { PostgresDialect, type Dialect, type PostgresPool, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Patience } from './database.ts';
import { Unreachable } from './outage.ts';

/** How `restore` knows that a server is connected. */
export const APPLICATION_NAME = 'boiler-monitor';

/** A live PostgreSQL ends a statement itself, so that none piles up behind a lock. */
const STATEMENT_TIMEOUT_MS = 8 * SECOND_MS;
/** A frozen one cannot. This is longer than anything that leaves a sound connection quiet. */
export const SILENCE_MS = 10 * SECOND_MS;
const UNUSED_CONNECTION_MS = 8 * SECOND_MS;
/** Shorter than the 15 s that the app waits for an answer. */
const CONNECT_TIMEOUT_MS = 12 * SECOND_MS;
/** Frees the devices that a frozen or cut-off server had locked. */
const IDLE_TRANSACTION_TIMEOUT_MS = 20 * SECOND_MS;

const READ_ONLY_TRANSACTION = '25006';

// Times and counts are `bigint` columns, which `pg` would hand over as text.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const SILENCE = new Error(`it was silent for ${SILENCE_MS / SECOND_MS} s`);

/** Bounds connecting and closing too. `pg`'s own `query_timeout` would keep the stuck connection. */
export function impatientSocket(): Socket {
  const socket = new Socket();
  return socket.setTimeout(SILENCE_MS, () => socket.destroy(SILENCE));
}

export const connectionSettings = (connectionString: string): pg.ClientConfig => ({
  connectionString,
  application_name: APPLICATION_NAME,
  connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  keepAlive: true,
});

/** By statements, because PgBouncer refuses these as parameters of a connection. */
const sessionSettings = (patience: Patience) => `
  set statement_timeout = ${patience === 'limited' ? STATEMENT_TIMEOUT_MS : 0};
  set idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_TIMEOUT_MS}`;

/** A connection as Kysely gets it, whose failures tell a lost database from a refused statement. */
function lend(client: pg.PoolClient): PostgresPoolClient {
  // A session stays read-only when the database is writable again, or its address has moved on.
  let isReadOnly = false;
  const query = (text: string, values: unknown[]) =>
    client.query(text, values).catch((error: unknown) => {
      if (!(error instanceof pg.DatabaseError)) throw new Unreachable(error);
      isReadOnly ||= error.code === READ_ONLY_TRANSACTION;
      throw error;
    });
  return {
    query: query as unknown as PostgresPoolClient['query'],
    release: (discard) => client.release(discard || isReadOnly),
  };
}

/** Once PostgreSQL is silent, all fails at once until it answers. Queued work would each wait anew. */
class Connections implements PostgresPool {
  private readonly pool: pg.Pool;
  private isSilent = false;

  constructor(databaseUrl: string, patience: Patience) {
    this.pool = new pg.Pool({
      ...connectionSettings(databaseUrl),
      idleTimeoutMillis: UNUSED_CONNECTION_MS,
      // eslint-disable-next-line @typescript-eslint/no-misused-promises -- the pool awaits it, which its types omit
      onConnect: (client) => client.query(sessionSettings(patience)),
      ...(patience === 'limited' && {
        stream: () => impatientSocket().once('timeout', () => void this.awaitAnswer()),
      }),
    });
    // A lost connection fails the query that uses it, and the pool replaces it. `pg` also emits the
    // error as an event, which would end the process if nobody listened.
    const alreadyHandled = () => undefined;
    this.pool
      .on('error', alreadyHandled)
      .on('connect', (client) => client.on('error', alreadyHandled));
  }

  async connect(): Promise<PostgresPoolClient> {
    if (this.isSilent) throw new Unreachable(SILENCE);
    try {
      return lend(await this.pool.connect());
    } catch (error) {
      throw new Unreachable(error);
    }
  }

  end(): Promise<void> {
    return this.pool.end();
  }

  private async awaitAnswer(): Promise<void> {
    if (this.isSilent) return;
    this.isSilent = true;
    while (this.isSilent) {
      this.isSilent =
        (await this.pool.query('select 1').catch((error: unknown) => error)) === SILENCE;
    }
  }
}

export const postgresDialect = (databaseUrl: string, patience: Patience): Dialect =>
  new PostgresDialect({ pool: new Connections(databaseUrl, patience) });
