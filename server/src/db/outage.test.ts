import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect, it, vi } from 'vitest';
import { SOCKET_CLOSE } from '../http/sockets.ts';
import { backUp } from '../operations/backup.ts';
import { administer, TEST_DATABASE_URL } from '../testing/testDatabase.ts';
import { startHousehold, TestServer } from '../testing/testServer.ts';
import { withDatabase } from './database.ts';
import { GroupCommit } from './groupCommit.ts';
import { Unreachable } from './outage.ts';

async function household() {
  const home = await startHousehold({ logLevel: 'silent' });
  const refill = () => home.owner.post(`${home.path}/refills`, { id: randomUUID(), kg: 15 });
  const run = (statement: string) => sql.raw(statement).execute(home.server.context.db);
  return { ...home, refill, run };
}

const unavailable = (cause: string) => ({
  status: 503,
  body: { error: { code: 'unavailable', message: expect.stringContaining(cause) } },
});

it('a batch that meets an outage fails whole, and is not tried again in halves', async () => {
  const commit = vi.fn(() => Promise.reject(new Unreachable(new Error('Down'))));
  const group = new GroupCommit(10, commit);
  const outcomes = await Promise.allSettled(
    [1, 2, 3].map((item) => new Promise((resolve, reject) => group.add(item, { resolve, reject }))),
  );
  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'rejected', 'rejected']);
  expect(commit).toHaveBeenCalledOnce();
});

it.runIf(!TEST_DATABASE_URL)(
  'a full SQLite refuses writes, saying why, until it has room',
  async () => {
    const { owner, path, refill, run } = await household();
    await run('pragma max_page_count = 1');
    let stored = 0;
    let answer = await refill();
    for (; answer.status === 201; stored++) answer = await refill();
    expect(answer).toMatchObject(unavailable('disk is full'));

    await run('pragma max_page_count = 1000000');
    expect((await refill()).status).toBe(201);
    expect(await owner.read(`${path}/refills`)).toHaveLength(stored + 1);
  },
);

describe.runIf(TEST_DATABASE_URL)('PostgreSQL', () => {
  it('while read-only is read and acknowledges nothing, and is then written without a restart', async () => {
    const { server, owner, controller, path, refill } = await household();
    const name = new URL(server.options.databaseUrl!).pathname.slice(1);
    const setReadOnly = (value: boolean) =>
      administer(`alter database ${name} set default_transaction_read_only = ${value}`);

    await setReadOnly(true);
    await administer(
      `select pg_terminate_backend(pid, 30000) from pg_stat_activity where datname = '${name}'`,
    );
    await vi.waitFor(async () => expect((await owner.get(`${path}/status`)).status).toBe(200));
    expect(await refill()).toMatchObject(unavailable('read-only'));
    await expect(controller.report({ boilerTempC: 61 })).rejects.toThrow();
    expect(await controller.link.closed).toBe(SOCKET_CLOSE.internalError);

    await setReadOnly(false);
    await expect.poll(async () => (await refill()).status, { timeout: 30_000 }).toBe(201);
    await controller.connect();
    await controller.report({ boilerTempC: 62 });
    expect((await owner.read(`${path}/status`)).boilerTempC).toBe(62);
    expect(await owner.read(`${path}/refills`)).toHaveLength(1);
  });

  it('ends a request that waits too long for a lock, and lets a start and a backup wait on', async () => {
    const { server, refill } = await household();
    const { options } = server;

    const patient = await withDatabase(options, ({ db }) =>
      db.transaction().execute(async (tx) => {
        await sql`lock table refills, kysely_migration`.execute(tx);
        const waiting = Promise.all([TestServer.start(options), backUp(options, 0)]);
        const blocked = sql`select 1 from pg_locks
          where not granted and relation = 'kysely_migration'::regclass`;
        await expect
          .poll(async () => (await blocked.execute(tx)).rows, { timeout: 30_000 })
          .toHaveLength(2);
        expect(await refill()).toMatchObject(unavailable('does not answer'));
        return { waiting };
      }),
    );
    const [other, file] = await patient.waiting;
    expect((await other.anonymous.get('/health')).status).toBe(200);
    expect(file).toMatch(/\.pgdump$/);
    expect((await refill()).status).toBe(201);
  });
});
