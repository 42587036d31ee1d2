import { readdirSync } from 'node:fs';
import { DEFAULT_MIGRATION_TABLE, sql } from 'kysely';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startServer } from '../server.ts';
import { freshFolder, freshLocation } from '../testing/testDatabase.ts';
import { startHousehold } from '../testing/testServer.ts';
import type { SchemaChange } from './columns.ts';
import { openDatabase, type DatabaseLocation } from './database.ts';
import { migrate, schemaStateOf } from './migrate.ts';

async function open(location: DatabaseLocation) {
  const database = await openDatabase(location);
  onTestFinished(() => database.db.destroy());
  const tableNames = async () =>
    (await database.db.introspection.getTables()).map(({ name }) => name);
  return { ...database, tableNames };
}

const making =
  (table: string): SchemaChange =>
  ({ schema }) =>
    schema.createTable(table).addColumn('id', 'text').execute();

it('makes SQLite wait for the disk at each commit', async () => {
  const { db } = await open({ dataDir: freshFolder() });
  const { rows } =
    await sql`select * from pragma_journal_mode, pragma_synchronous, pragma_foreign_keys`.execute(
      db,
    );
  const FULL = 2;
  expect(rows).toEqual([{ journal_mode: 'wal', synchronous: FULL, foreign_keys: 1 }]);
});

describe('an upgrade', () => {
  it('is preceded by a backup, does not start without one, and leaves nothing if it fails', async () => {
    const database = await open(await freshLocation());
    const backUp = vi.fn(database.tableNames);
    const first = { 1: making('first') };
    await migrate(database, backUp, first);
    await migrate(database, backUp, first);
    expect(backUp).not.toHaveBeenCalled();

    const second = { ...first, 2: making('second') };
    await expect(
      migrate(database, () => Promise.reject(new Error('Disk full')), second),
    ).rejects.toThrow('Disk full');
    await expect(migrate(database, backUp, { ...second, 3: making('first') })).rejects.toThrow(
      'unchanged',
    );
    expect(await database.tableNames()).toEqual(['first']);

    await migrate(database, backUp, second);
    expect(backUp).toHaveLastResolvedWith(['first']);
    expect(await database.tableNames()).toEqual(['first', 'second']);
  });

  it('is refused for a database of a newer version, which stays as it is', async () => {
    const { server } = await startHousehold();
    await server.running.close();
    const database = await open(server.options);
    await sql`insert into ${sql.table(DEFAULT_MIGRATION_TABLE)} values ('999-future', '2030')`.execute(
      database.db,
    );
    const contents = async () => [
      await schemaStateOf(database),
      await database.db.selectFrom('devices').selectAll().execute(),
      readdirSync(server.options.dataDir),
    ];

    const before = await contents();
    await expect(startServer(server.options)).rejects.toThrow(/newer version.*999-future/);
    expect(await contents()).toEqual(before);
  });
});
