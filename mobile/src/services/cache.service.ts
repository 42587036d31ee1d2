import type { SQLiteDatabase } from 'expo-sqlite';
import type { z } from 'zod';
import { readJson } from '../utils/json';
import { openDatabase } from './database.service';
import { typedCopy } from './typedCopy.service';

/** Raise it when an entry's meaning changes. A change of shape is caught when the entry is read. */
const VERSION = 1;

async function open() {
  const db = await openDatabase('cache.db');
  if (!db) return null;
  // Without it, deleted rows would stay readable in the file after a sign-out.
  await db.execAsync('PRAGMA secure_delete = ON');
  const found = await db.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  if (found?.user_version !== VERSION) {
    await db.execAsync(`
      DROP TABLE IF EXISTS entries;
      CREATE TABLE entries (key TEXT PRIMARY KEY, device_id TEXT, json TEXT NOT NULL);
      PRAGMA user_version = ${VERSION};
    `);
  }
  return db;
}

function goWithout(error: unknown) {
  console.warn('The offline cache failed. The app carries on without it.', error);
  return null;
}

let database: Promise<SQLiteDatabase | null> | undefined;
let queue: Promise<unknown> = Promise.resolve();

/** What a person typed goes first: unlike the server's data, it has no other source. */
type Lane = 'typed' | 'fetched';
const waiting: Record<Lane, (() => Promise<void>)[]> = { typed: [], fetched: [] };

/** One task at a time, so that a write begun before a wipe cannot land after it. */
function inTurn<Result>(task: (db: SQLiteDatabase) => Promise<Result>, lane: Lane = 'fetched') {
  return new Promise<Result | null>((resolve) => {
    waiting[lane].push(() =>
      (database ??= open().catch(goWithout))
        .then((db) => db && task(db))
        .catch(goWithout)
        .then(resolve),
    );
    queue = queue.then(() => (waiting.typed.shift() ?? waiting.fetched.shift())?.());
  });
}

/** What the app shows before the server answers, or when it cannot. No call here ever rejects. */
export const cache = {
  async read<Data>(key: string, schema: z.ZodType<Data>, lane?: Lane): Promise<Data | undefined> {
    const row = await inTurn(
      (db) => db.getFirstAsync<{ json: string }>('SELECT json FROM entries WHERE key = ?', key),
      lane,
    );
    return readJson(typedCopy.read(key) ?? row?.json, schema);
  },

  /** An entry written with a `deviceId` goes when that device does. */
  async write(
    key: string,
    data: unknown,
    deviceId: string | null = null,
    lane?: Lane,
  ): Promise<void> {
    const json = JSON.stringify(data);
    if (lane === 'typed') typedCopy.write(key, json, deviceId);
    await inTurn(
      (db) => db.runAsync('REPLACE INTO entries VALUES (?, ?, ?)', key, deviceId, json),
      lane,
    );
  },

  async keepOnlyDevices(deviceIds: string[]): Promise<void> {
    typedCopy.forget((deviceId) => deviceId !== null && !deviceIds.includes(deviceId));
    await inTurn((db) =>
      db.runAsync(
        `DELETE FROM entries
         WHERE device_id IS NOT NULL AND device_id NOT IN (SELECT value FROM json_each(?))`,
        JSON.stringify(deviceIds),
      ),
    );
  },

  async wipe(): Promise<void> {
    typedCopy.forget(() => true);
    await inTurn((db) => db.runAsync('DELETE FROM entries'));
  },
};
