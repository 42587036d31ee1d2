import { existsSync, statSync } from 'node:fs';
import { chmod, mkdir, rename } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { DEFAULT_MIGRATION_TABLE } from 'kysely';
import { sqliteFileIn } from '../db/database.ts';
import { SERVER_RUNNING, type BackupEngine, type RestorePlan } from './backup.types.ts';
import { writeWhole } from './wholeFile.ts';

const DAMAGE = /^SQLITE_(CORRUPT|NOTADB)/;

function using<Result>(database: Sqlite.Database, task: (database: Sqlite.Database) => Result) {
  try {
    return task(database);
  } finally {
    database.close();
  }
}

const reading = (file: string) => new Sqlite(file, { readonly: true });

/** One read transaction. SQLite's backup API would start over at each write of a busy server. */
function copy(from: string, to: string): Promise<void> {
  using(reading(from), (database) => database.prepare('vacuum into ?').run(to));
  return Promise.resolve();
}

/** Null for a sound database. */
export function damageIn(file: string): string | null {
  try {
    const verdict = using(reading(file), (database) =>
      // SQLite reads the missing end of a last page as zeros, which can pass for data.
      statSync(file).size % Number(database.pragma('page_size', { simple: true })) > 0
        ? 'its end is missing'
        : String(database.pragma('integrity_check(1)', { simple: true })),
    );
    return verdict === 'ok' ? null : verdict.replaceAll('\n', ' ');
  } catch (error) {
    if (error instanceof Sqlite.SqliteError && DAMAGE.test(error.code)) return error.message;
    throw error;
  }
}

/** A server holds a shared lock for as long as it runs, so an exclusive one is to be had only without it. */
function refuseIfInUse(file: string): void {
  try {
    using(new Sqlite(file, { timeout: 0 }), (database) =>
      database.exec('pragma locking_mode = exclusive; begin exclusive; commit'),
    );
  } catch (cause) {
    if (!(cause instanceof Sqlite.SqliteError)) throw cause;
    if (cause.code.startsWith('SQLITE_BUSY')) throw new Error(SERVER_RUNNING, { cause });
    // A damaged database is the usual reason to restore.
    if (!DAMAGE.test(cause.code)) throw cause;
  }
}

function prepare(database: Sqlite.Database, { checkMigrations, tablesToEmpty }: RestorePlan) {
  const hasMigrations = database
    .prepare('select 1 from sqlite_schema where name = ?')
    .get(DEFAULT_MIGRATION_TABLE);
  const names = `select name from ${DEFAULT_MIGRATION_TABLE}`;
  checkMigrations(hasMigrations ? database.prepare(names).pluck().all().map(String) : []);
  for (const table of tablesToEmpty) database.exec(`delete from "${table}"`);
}

export const sqliteBackup: BackupEngine = {
  name: 'SQLite',
  extension: 'sqlite',
  signature: 'SQLite format 3',

  async dump({ dataDir }, file) {
    await copy(sqliteFileIn(dataDir), file);
  },

  async restore({ dataDir }, plan) {
    const damage = damageIn(plan.backup);
    if (damage) throw new Error(`The backup is damaged (${damage}). Try an older one.`);
    const staged = join(plan.scratch, 'restored.sqlite');
    await writeWhole(staged, (partial) => copy(plan.backup, partial));
    using(new Sqlite(staged), (database) => prepare(database, plan));

    const live = sqliteFileIn(dataDir);
    const kept = existsSync(live);
    if (kept) refuseIfInUse(live);
    await mkdir(dirname(plan.keepAs), { recursive: true, mode: 0o700 });
    // A log left beside the restored file would be played into it.
    for (const suffix of ['', '-wal', '-shm']) {
      if (!existsSync(live + suffix)) continue;
      await chmod(live + suffix, 0o600);
      await rename(live + suffix, plan.keepAs + suffix);
    }
    await rename(staged, live);
    return { kept };
  },
};
