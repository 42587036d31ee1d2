import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { unescape } from 'node:querystring';
import { promisify } from 'node:util';
import { DEFAULT_MIGRATION_TABLE, sql } from 'kysely';
import { withDatabase, type Database, type DatabaseLocation } from '../db/database.ts';
import { APPLICATION_NAME } from '../db/postgres.ts';
import { SERVER_RUNNING, type BackupEngine } from './backup.types.ts';
import { writeWhole } from './wholeFile.ts';

const WITHOUT_ROLES = ['--no-owner', '--no-privileges'];

/** Runs one of PostgreSQL's own programs, and gives its output. */
export async function runTool(tool: string, args: string[], env = {}): Promise<string> {
  try {
    return (await promisify(execFile)(tool, args, { env: { ...process.env, ...env } })).stdout;
  } catch (cause) {
    const { code, stderr } = cause as { code?: string; stderr?: string };
    const message =
      code === 'ENOENT'
        ? `${tool} was not found. Install PostgreSQL’s client programs (postgresql-client).`
        : `${tool} failed: ${stderr?.trim()}`;
    throw new Error(message, { cause });
  }
}

/** Every user of a computer can list its command lines, so the password goes in the environment. */
function runOn({ databaseUrl = '' }: DatabaseLocation, tool: string, args: string[]) {
  const url = new URL(databaseUrl);
  const password = url.searchParams.get('password') ?? unescape(url.password);
  url.password = '';
  for (const name of ['password', 'uselibpqcompat']) {
    if (url.searchParams.has(name)) url.searchParams.delete(name);
  }
  // Like `uselibpqcompat`, this is a word that `pg` knows and these programs refuse.
  url.search = url.search.replace('sslmode=no-verify', 'sslmode=require');
  const connection = ['--no-password', `--dbname=${url.href}`];
  return runTool(tool, [...connection, ...args], password ? { PGPASSWORD: password } : {});
}

async function dump(location: DatabaseLocation, file: string): Promise<void> {
  await runOn(location, 'pg_dump', ['--format=custom', `--file=${file}`, ...WITHOUT_ROLES]);
}

async function migrationsIn(backup: string): Promise<string[]> {
  const args = ['--data-only', `--table=${DEFAULT_MIGRATION_TABLE}`, '--file=-', backup];
  // The rows are the only lines of that script with a tab in them.
  return (await runTool('pg_restore', args)).match(/^[^\t\n]+(?=\t)/gm) ?? [];
}

async function tablesToReplace({ db }: Database): Promise<string[]> {
  const servers = await sql`
      select 1 from pg_stat_activity
      where datname = current_database() and application_name = ${APPLICATION_NAME}
        and pid <> pg_backend_pid()`.execute(db);
  if (servers.rows.length > 0) throw new Error(SERVER_RUNNING);

  const { rows } = await sql<{ name: string }>`
      select quote_ident(tablename) as name from pg_tables
      where schemaname = current_schema()`.execute(db);
  const tables = rows.map(({ name }) => name);
  if (tables.length > 0 && !tables.includes(DEFAULT_MIGRATION_TABLE)) {
    throw new Error('That database holds another program’s tables. Restore into an empty one.');
  }
  return tables;
}

export const postgresBackup: BackupEngine = {
  name: 'PostgreSQL',
  extension: 'pgdump',
  signature: 'PGDMP',
  dump,

  async restore(location, { backup, keepAs, scratch, tablesToEmpty, checkMigrations }) {
    const script = join(scratch, 'restore.sql');
    await runTool('pg_restore', [`--file=${script}`, ...WITHOUT_ROLES, backup]);
    checkMigrations(await migrationsIn(backup));

    const tables = await withDatabase(location, tablesToReplace);
    const kept = tables.length > 0;
    if (kept) await writeWhole(keepAs, (partial) => dump(location, partial));

    // `pg_restore --clean` drops only what the backup has, and fails on the tables of a later version.
    await runOn(location, 'psql', [
      ...['--no-psqlrc', '--quiet', '--single-transaction', '--set=ON_ERROR_STOP=1'],
      ...(kept ? [`--command=drop table ${tables.join()} cascade`] : []),
      `--file=${script}`,
      '--command=reset search_path',
      ...tablesToEmpty.map((table) => `--command=delete from "${table}"`),
    ]);
    return { kept };
  },
};
