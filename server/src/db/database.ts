import { join } from 'node:path';
import { Kysely } from 'kysely';
import type { Tables } from './tables.ts';

export type Engine = 'sqlite' | 'postgres';

/** The database or a transaction on it. */
export type Db = Kysely<Tables>;

export interface DatabaseLocation {
  dataDir: string;
  /** A PostgreSQL address. Without one, the data is in a SQLite file in `dataDir`. */
  databaseUrl?: string;
}

export interface Database {
  db: Db;
  engine: Engine;
}

export const sqliteFileIn = (dataDir: string) => join(dataDir, 'boiler-monitoring.sqlite');

/** Connects without migrating. Only the driver in use is loaded. */
export async function openDatabase({ dataDir, databaseUrl }: DatabaseLocation): Promise<Database> {
  const dialect = databaseUrl
    ? (await import('./postgres.ts')).postgresDialect(databaseUrl)
    : (await import('./sqlite.ts')).sqliteDialect(sqliteFileIn(dataDir));
  return { db: new Kysely<Tables>({ dialect }), engine: databaseUrl ? 'postgres' : 'sqlite' };
}
