import { join } from 'node:path';
import Database from 'better-sqlite3';

/**
 * Keeps a second process out of a folder, and returns the way to let go. SQLite's lock is borrowed
 * because the system frees it when its holder dies, so a power cut leaves nothing stale behind.
 */
export function lockFolder(folder: string): () => void {
  const lock = new Database(join(folder, 'lock'), { timeout: 0 });
  try {
    lock.exec('BEGIN EXCLUSIVE');
  } catch (cause) {
    lock.close();
    if (!(cause instanceof Database.SqliteError) || cause.code !== 'SQLITE_BUSY') throw cause;
    throw new Error(`Another boiler-monitor is using ${folder}. Stop it first.`, { cause });
  }
  return () => void lock.close();
}
