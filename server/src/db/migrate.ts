import { DEFAULT_MIGRATION_TABLE, Migrator, sql, type Kysely } from 'kysely';
import type { Database } from './database.ts';
import { MIGRATIONS } from './migrations.ts';

interface SchemaState {
  applied: string[];
  pending: string[];
  /** Made by a newer version of the program. */
  unknown: string[];
}

/** Only reads. */
export async function schemaStateOf(
  { db }: Database,
  migrations = MIGRATIONS,
): Promise<SchemaState> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  const { rows } = tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)
    ? await sql<{ name: string }>`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}`.execute(
        db,
      )
    : { rows: [] };
  const applied = rows.map(({ name }) => name).sort();
  return {
    applied,
    pending: Object.keys(migrations).filter((name) => !applied.includes(name)),
    unknown: applied.filter((name) => !(name in migrations)),
  };
}

/** Brings the schema up to date in one transaction. `backUp` runs first if there is data to lose. */
export async function migrate(
  database: Database,
  backUp: () => Promise<unknown>,
  migrations = MIGRATIONS,
): Promise<void> {
  const { applied, pending, unknown } = await schemaStateOf(database, migrations);
  if (unknown.length > 0) {
    throw new Error(
      `The database belongs to a newer version of Boiler Monitoring (it has ${unknown.join(', ')}). ` +
        'It was left as it is. Run that version, or restore a backup from before the upgrade.',
    );
  }
  if (pending.length === 0) return;
  if (applied.length > 0) await backUp();

  const steps = Object.entries(migrations).map(
    ([name, change]) =>
      [name, { up: (db: Kysely<unknown>) => change(db, database.engine) }] as const,
  );
  const provider = { getMigrations: () => Promise.resolve(Object.fromEntries(steps)) };
  const { error } = await new Migrator({ db: database.db, provider }).migrateToLatest();
  if (error) {
    const message = `The database could not be upgraded, and is unchanged: ${(error as Error).message}`;
    throw new Error(message, { cause: error });
  }
}
