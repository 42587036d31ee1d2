import { constants, existsSync, statSync } from 'node:fs';
import { access, readdir, stat, statfs } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { DAY_MS, toInstant } from '@boiler/shared/clock';
import { sql } from 'kysely';
import {
  sqliteFileIn,
  withDatabase,
  type Database,
  type DatabaseLocation,
} from '../db/database.ts';
import { schemaStateOf } from '../db/migrate.ts';
import { backupFolderIn } from './backup.ts';
import { fail, fine, warn, type Check, type Finding } from './check.ts';
import { hasData } from './existingData.ts';
import { runTool } from './postgresBackup.ts';
import { damageIn } from './sqliteBackup.ts';

const MB = 1e6;
/** Years of a household's readings, with room for a backup beside them. */
const AMPLE_SPACE_MB = 500;
const LEAST_SPACE_MB = 50;
const BACKUP_EVERY_MS = 7 * DAY_MS;
const OPEN_TO_OTHERS = 0o077;

const RESTORE = 'Stop the server and run: boiler-monitor restore <backup>';

const nearestExisting = (path: string): string =>
  existsSync(path) ? path : nearestExisting(dirname(path));

async function checkFolder(dataDir: string): Promise<Finding> {
  const existing = nearestExisting(dataDir);
  const folder = await stat(existing);
  if (!folder.isDirectory()) return fail(`${existing} is a file`, 'Choose another --data-dir.');
  await access(existing, constants.W_OK);
  if (existing !== dataDir) return fine(`${dataDir} will be made at the first start`);
  return folder.mode & OPEN_TO_OTHERS && process.platform !== 'win32'
    ? warn(`other users can look into ${dataDir}`, `It holds secrets. Run: chmod 700 ${dataDir}`)
    : fine(dataDir);
}

async function checkSpace(dataDir: string): Promise<Finding> {
  const { bavail, bsize } = await statfs(nearestExisting(dataDir));
  const freeMb = Math.floor((bavail * bsize) / MB);
  const text = `${freeMb.toLocaleString('en')} MB free`;
  if (freeMb >= AMPLE_SPACE_MB) return fine(text);
  const verdict = freeMb < LEAST_SPACE_MB ? fail : warn;
  return verdict(text, 'Make room. On a full disk no reading or command can be stored.');
}

async function isReadOnly({ db }: Database): Promise<boolean> {
  const query = sql`select 1 where current_setting('transaction_read_only')::boolean`;
  return (await query.execute(db)).rows.length > 0;
}

async function checkDatabase(location: DatabaseLocation): Promise<Finding> {
  const none = warn('there is none yet', 'boiler-monitor serve makes it. A gateway needs none.');
  if (!(await hasData(location))) return none;
  if (!location.databaseUrl) {
    const damage = damageIn(sqliteFileIn(location.dataDir));
    if (damage) return fail(`damaged (${damage})`, RESTORE);
  } else if (await withDatabase(location, isReadOnly)) {
    return fail('read-only', 'Check that DATABASE_URL names the primary, and that it has room.');
  }

  const { applied, pending, unknown } = await withDatabase(location, schemaStateOf);
  if (unknown.length > 0) {
    return fail('from a newer version', 'Run that version, or restore a backup from before it.');
  }
  if (applied.length === 0) return none;
  return pending.length > 0
    ? warn('from an older version', 'The next start backs it up and then upgrades it.')
    : fine(`${location.databaseUrl ? 'PostgreSQL' : 'SQLite'}, up to date`);
}

async function checkBackups({ dataDir, databaseUrl }: DatabaseLocation, now: number) {
  if (databaseUrl) await runTool('pg_dump', ['--version']);

  const folder = backupFolderIn(dataDir);
  const names = statSync(folder, { throwIfNoEntry: false }) ? await readdir(folder) : [];
  const latest = names
    .filter((name) => name.startsWith('backup-') && !name.endsWith('.partial'))
    .sort()
    .at(-1);
  const hint = 'Unless you back up elsewhere, run boiler-monitor backup each week.';
  if (!latest) return warn(`none in ${folder}`, hint);

  const { mtimeMs } = await stat(join(folder, latest));
  const text = `the latest is from ${toInstant(mtimeMs).slice(0, 10)}`;
  return now - mtimeMs > BACKUP_EVERY_MS ? warn(text, hint) : fine(text);
}

/** None of them changes or makes anything. */
export const dataChecks = (location: DatabaseLocation, now: number): Check[] => [
  {
    name: 'Data folder',
    run: () => checkFolder(location.dataDir),
    hint: 'Run as the user who owns it, or choose another with --data-dir.',
  },
  { name: 'Disk', run: () => checkSpace(location.dataDir), hint: 'Check --data-dir.' },
  {
    name: 'Database',
    run: () => checkDatabase(location),
    hint: location.databaseUrl
      ? 'Check DATABASE_URL, and that PostgreSQL is running.'
      : 'Run as the user who owns the data folder.',
  },
  {
    name: 'Backups',
    run: () => checkBackups(location, now),
    hint: 'Until this is mended there can be no backup, and no upgrade.',
  },
];
