import { readdirSync, readFileSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { SECOND_MS } from '@boiler/shared/clock';
import { sql } from 'kysely';
import { describe, expect, it, vi } from 'vitest';
import { sqliteFileIn } from '../db/database.ts';
import { freshLocation, TEST_DATABASE_URL } from '../testing/testDatabase.ts';
import { startHousehold, TestServer } from '../testing/testServer.ts';
import { backUp, backupFolderIn, restore } from './backup.ts';

const backUpNow = ({ options, clock }: TestServer, to?: string) =>
  backUp(options, clock.now(), { to });

/** PostgreSQL takes a moment to notice that a stopped server's connections are gone. */
const restoreInto = ({ options, clock }: TestServer, file: string) =>
  vi.waitFor(() => restore(options, file, clock.now()), { timeout: 30_000 });

describe('a backup', () => {
  it('is private, goes into a folder that is named, and overwrites nothing', async () => {
    const server = await TestServer.start();
    const file = await backUpNow(server, server.options.dataDir);
    expect(file).toContain(join(server.options.dataDir, 'backup-2027-01-11T12-00-00'));
    expect(statSync(file).mode & 0o777).toBe(0o600);
    await expect(backUpNow(server, file)).rejects.toThrow('exists already');
  });

  it.runIf(TEST_DATABASE_URL)(
    'takes an address with words that only the server knows',
    async () => {
      const { options } = await TestServer.start();
      const databaseUrl = `${options.databaseUrl}?uselibpqcompat=true&sslmode=disable`;
      expect(statSync(await backUp({ ...options, databaseUrl }, 0)).size).toBeGreaterThan(0);
    },
  );

  it('is refused where there is no data', async () => {
    const location = await freshLocation();
    await expect(backUp(location, 0)).rejects.toThrow(/is no database|holds no data/);
    expect(readdirSync(location.dataDir)).toEqual([]);
  });
});

describe('a restore', () => {
  it('ends all sign-ins, and keeps what it replaces', async () => {
    const { server, owner, path } = await startHousehold();
    const nameNow = async () => (await (await server.signIn()).read(path)).name;
    await owner.patch(path, { name: 'Before' });
    const file = await backUpNow(server);
    await owner.patch(path, { name: 'After' });

    let kept = '';
    await server.restart(async () => (kept = (await restoreInto(server, file))!));
    expect((await owner.get(path)).status).toBe(401);
    expect(await nameNow()).toBe('Before');
    expect(statSync(kept).mode & 0o777).toBe(0o600);

    server.clock.jump(SECOND_MS);
    await server.restart(() => restoreInto(server, kept));
    expect(await nameNow()).toBe('After');
  });

  it('is refused while a server runs', async () => {
    const { server, owner, path } = await startHousehold();
    const file = await backUpNow(server);
    await expect(restore(server.options, file, 0)).rejects.toThrow('A server is using this data');
    expect((await owner.get(path)).status).toBe(200);
  });

  it('changes nothing for a file that is missing, foreign, cut short or too new', async () => {
    const { server, owner, path } = await startHousehold();
    const { db } = server.context;
    const fileNamed = (name: string) => join(server.options.dataDir, name);
    writeFileSync(fileNamed('foreign'), 'A shopping list');
    const short = await backUpNow(server, fileNamed('short'));
    truncateSync(short, statSync(short).size - 5000);
    const clipped = await backUpNow(server, fileNamed('clipped'));
    truncateSync(clipped, statSync(clipped).size - 100);
    await sql`insert into kysely_migration values ('999-later', '2099')`.execute(db);
    await backUpNow(server, fileNamed('newer'));
    await sql`delete from kysely_migration where name = '999-later'`.execute(db);

    await server.restart(async () => {
      for (const [name, cause] of Object.entries({
        missing: /no file/,
        foreign: /not a (SQLite|PostgreSQL) backup/,
        short: /damaged|pg_restore failed/,
        clipped: /damaged|pg_restore failed/,
        '.': /is a folder/,
        newer: /newer version/,
      })) {
        await expect(restore(server.options, fileNamed(name), 0)).rejects.toThrow(cause);
      }
    });
    expect((await owner.get(path)).status).toBe(200);
  });

  it('replaces a database that can no longer be used', async () => {
    const { server, path } = await startHousehold();
    const { dataDir } = server.options;
    const file = await backUpNow(server);
    await sql`create table later ("deviceId" text references devices)`.execute(server.context.db);
    await sql`insert into kysely_migration values ('999-later', '2099')`.execute(server.context.db);

    await server.restart(async () => {
      if (!TEST_DATABASE_URL) writeFileSync(sqliteFileIn(dataDir), 'What a worn card left');
      const kept = await restoreInto(server, file);
      expect(kept).toContain(backupFolderIn(dataDir));
      expect(readFileSync(kept!).length).toBeGreaterThan(0);
    });
    expect((await (await server.signIn()).get(path)).status).toBe(200);
  });
});
