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

/** A running server must answer in time. An upgrade or a restore takes as long as it takes. */
export type Patience = 'limited' | 'unlimited';

export const sqliteFileIn = (dataDir: string) => join(dataDir, 'boiler-monitoring.sqlite');

/** Connects without migrating. Only the driver in use is loaded. */
export async function openDatabase(
  { dataDir, databaseUrl }: DatabaseLocation,
  patience: Patience = 'limited',
): Promise<Database> {
  const dialect = databaseUrl
    ? (await import('./postgres.ts')).postgresDialect(databaseUrl, patience)
    : (await import('./sqlite.ts')).sqliteDialect(sqliteFileIn(dataDir));
  return { db: new Kysely<Tables>({ dialect }), engine: databaseUrl ? 'postgres' : 'sqlite' };
}

/** For one task of an administrator's, which no time limit cuts short. */
export async function withDatabase<Result>(
  location: DatabaseLocation,
  task: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await openDatabase(location, 'unlimited');
  return task(database).finally(() => database.db.destroy());
}
