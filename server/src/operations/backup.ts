import { existsSync, statSync } from 'node:fs';
import { mkdir, mkdtemp, open, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { toInstant } from '@boiler/shared/clock';
import type { DatabaseLocation } from '../db/database.ts';
import { MIGRATIONS } from '../db/migrations.ts';
import type { Tables } from '../db/tables.ts';
import type { BackupEngine } from './backup.types.ts';
import { requireData } from './existingData.ts';
import { writeWhole } from './wholeFile.ts';

/** A backup may hold tokens that were revoked since, so none of them comes back. */
const SIGN_IN_TABLES: (keyof Tables)[] = [
  'oauthAccessToken',
  'oauthRefreshToken',
  'session',
  'verification',
  'pushSubscriptions',
];

export const backupFolderIn = (dataDir: string) => join(dataDir, 'backups');

const engineFor = async ({ databaseUrl }: DatabaseLocation): Promise<BackupEngine> =>
  databaseUrl
    ? (await import('./postgresBackup.ts')).postgresBackup
    : (await import('./sqliteBackup.ts')).sqliteBackup;

/** Names sort by time, and have no colon, which some file systems refuse. */
const fileName = (label: string, now: number, { extension }: BackupEngine) =>
  `${label}-${toInstant(now).replaceAll(':', '-')}.${extension}`;

const isFolder = (path: string) =>
  /[\\/]$/.test(path) || statSync(path, { throwIfNoEntry: false })?.isDirectory();

/** Safe while servers run. `to` is a new file or a folder. Gives the path of the backup. */
export async function backUp(
  location: DatabaseLocation,
  now: number,
  { to = `${backupFolderIn(location.dataDir)}/`, label = 'backup' } = {},
): Promise<string> {
  await requireData(location);
  const engine = await engineFor(location);
  const file = isFolder(to) ? join(to, fileName(label, now, engine)) : to;
  if (existsSync(file)) throw new Error(`${file} exists already. Choose another name.`);
  await writeWhole(file, (partial) => engine.dump(location, partial));
  return file;
}

async function checkKind(backup: string, { name, signature }: BackupEngine): Promise<void> {
  if (isFolder(backup)) throw new Error(`${backup} is a folder. Name one of the backups in it.`);
  if (!statSync(backup, { throwIfNoEntry: false })?.isFile()) {
    throw new Error(`There is no file ${backup}.`);
  }
  const handle = await open(backup);
  const { buffer } = await handle
    .read(Buffer.alloc(signature.length))
    .finally(() => handle.close());
  if (buffer.toString() === signature) return;
  throw new Error(
    `${backup} is not a ${name} backup. Unpack it if it is compressed. A backup goes back into ` +
      'the kind of database that it came from: PostgreSQL with DATABASE_URL, and SQLite without.',
  );
}

function checkMigrations(applied: string[]): void {
  const unknown = applied.filter((name) => !(name in MIGRATIONS));
  if (unknown.length === applied.length) {
    throw new Error('That is not a backup of Boiler Monitoring.');
  }
  if (unknown.length > 0) {
    throw new Error('That backup is from a newer version. Restore it with that version.');
  }
}

/** Replaces all data and ends all sign-ins. Gives the path at which the replaced data is kept, if any. */
export async function restore(
  location: DatabaseLocation,
  backup: string,
  now: number,
): Promise<string | null> {
  const engine = await engineFor(location);
  await checkKind(backup, engine);

  await mkdir(location.dataDir, { recursive: true, mode: 0o700 });
  const scratch = await mkdtemp(join(location.dataDir, 'restoring-'));
  const keepAs = join(backupFolderIn(location.dataDir), fileName('replaced', now, engine));
  try {
    const plan = { backup, keepAs, scratch, tablesToEmpty: SIGN_IN_TABLES, checkMigrations };
    return (await engine.restore(location, plan)).kept ? keepAs : null;
  } finally {
    await rm(scratch, { recursive: true });
  }
}
