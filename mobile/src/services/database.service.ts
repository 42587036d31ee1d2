import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

/** Null where another page of the app holds the database, which only a browser can do. */
export const openDatabase = (name: string): Promise<SQLiteDatabase | null> =>
  openDatabaseAsync(name);
