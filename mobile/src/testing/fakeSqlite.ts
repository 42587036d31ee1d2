import Database from 'better-sqlite3';

/** Real SQL, in memory. Tests may look inside. */
export const database = new Database(':memory:');

export const openDatabaseAsync = async () => ({
  execAsync: async (sql: string) => void database.exec(sql),
  runAsync: async (sql: string, ...values: unknown[]) => database.prepare(sql).run(...values),
  getFirstAsync: async (sql: string, ...values: unknown[]) =>
    database.prepare(sql).get(...values) ?? null,
});

export const cachedKeys = () => database.prepare('SELECT key FROM entries').pluck().all();
