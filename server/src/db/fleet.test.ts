import { randomUUID } from 'node:crypto';
import { COMMAND_DEADLINE_MS } from '@boiler/shared/contract/limits';
import { LINK_CLOSE } from '@boiler/shared/contract/link';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { registerAppClient } from '../accounts/appClient.ts';
import { SOCKET_CLOSE } from '../http/sockets.ts';
import { reportedAlarm, TEST_CODE, TestController } from '../testing/testController.ts';
import { freshLocation, TEST_DATABASE_URL } from '../testing/testDatabase.ts';
import { TestServer } from '../testing/testServer.ts';

/** The controller is on `near`, and its owner's phone on `far`. */
async function fleet() {
  const near = await TestServer.start({ logLevel: 'silent' });
  const far = await TestServer.start(near.options);
  const owner = await far.signIn();
  const live = await owner.watch();
  return { near, far, owner, live, ...(await near.pair(owner)) };
}

// Only PostgreSQL can be shared.
describe.runIf(TEST_DATABASE_URL)('two servers on one database', () => {
  it('start together on an empty one, and pair a controller whose code waited on the other', async () => {
    const location = await freshLocation();
    const [near, far] = await Promise.all([TestServer.start(location), TestServer.start(location)]);
    const owner = await far.signIn();
    const controller = new TestController(near);
    const request = { serial: controller.serial, code: TEST_CODE };
    expect((await owner.post('/devices/pair', request)).status).toBe(202);
    await controller.connect();
    const { body: device } = await owner.post('/devices/pair', request);
    await controller.report({ boilerTempC: 61 });
    expect((await owner.read(`/devices/${device.id}`)).online).toBe(true);
    expect((await owner.read(`/devices/${device.id}/status`)).boilerTempC).toBe(61);

    await owner.delete(`/devices/${device.id}`);
    expect(await controller.link.next('pairing:ended')).toEqual({});
  });

  it('may all be the first to register the app', async () => {
    const { context } = await TestServer.start();
    // The inserts collide only now and then.
    for (let round = 0; round < 100; round++) {
      await context.db.deleteFrom('oauthClient').execute();
      await Promise.all(Array.from({ length: 8 }, () => registerAppClient(context)));
    }
    expect(await context.db.selectFrom('oauthClient').select('id').execute()).toHaveLength(1);
  });

  it('carry readings, commands, time-outs and alarms across', async () => {
    const { far, owner, live, controller, device, path } = await fleet();
    await owner.command(device.id, 'boilerSet', { setC: 72 });
    await controller.report({ boilerSetC: 72 });
    await controller.answerNext();
    await live.next('command:changed', ({ state }) => state === 'accepted');
    expect(live.all('status:changed').at(-1)?.boilerSetC).toBe(72);

    // Far more than one notification holds.
    const alarms = Array.from({ length: 40 }, (_, n) =>
      reportedAlarm({ id: `${n}`, text: 'Żar 🔥'.repeat(40) }),
    );
    await controller.report({}, { alarms });
    expect((await live.next('alarms:changed')).active.map(({ text }) => text)).toEqual(
      alarms.map(({ text }) => text),
    );
    await owner.command(device.id, 'clearAlarm', { alarmId: '0' });
    await controller.answerNext();
    await controller.report({}, { alarms: [] });
    expect((await live.next('alarms:changed')).active).toEqual([]);
    expect(await owner.read(`${path}/alarms`)).toContainEqual(
      expect.objectContaining({ id: '0', clearedAt: expect.any(String) }),
    );

    const { body: ignored } = await owner.command(device.id, 'power', { on: false });
    await far.advance(COMMAND_DEADLINE_MS);
    expect((await owner.read(`${path}/commands/${ignored.id}`)).state).toBe('timeout');
    expect(await owner.read(`${path}/events?kind=command`)).toHaveLength(3);
  });

  it('warn of low pellets once, and again only after a refill', async () => {
    const { far, owner, live, controller, path } = await fleet();
    await owner.post(`${path}/refills`, { id: randomUUID(), kg: 42 });
    for (const feederSecondsToday of [400, 800]) {
      await controller.report({ feederSecondsToday });
      await owner.get(`${path}/pellets`);
    }
    expect((await live.next('notification:added')).kind).toBe('lowPellets');
    expect(await owner.read('/notifications')).toHaveLength(1);

    await far.advance(1000);
    await owner.post(`${path}/refills`, { id: randomUUID(), kg: 30 });
    await far.advance(1000);
    await controller.report({ feederSecondsToday: 3800 });
    expect((await owner.read(`${path}/pellets`)).levelPct).toBe(17);
    expect(await owner.read('/notifications')).toHaveLength(2);
  });

  it('let a controller move over, and count its repeated report once', async () => {
    const { far, owner, controller, path } = await fleet();
    const older = controller.link;
    const report = await controller.report({ mode: 'cleaning' });
    await controller.connect({}, far.url);
    expect(await older.closed).toBe(LINK_CLOSE.replaced);

    await controller.report({ mode: 'work' });
    await controller.send(report);
    expect(await owner.read(`${path}/events`)).toMatchObject([
      { text: 'Mode: Work' },
      { text: 'Mode: Cleaning' },
    ]);
  });

  it('lose nothing when one dies with a command under way', async () => {
    const { near, far, owner, live, controller, device, path } = await fleet();
    await controller.report({ boilerTempC: 44 });
    const { body: command } = await owner.command(device.id, 'power', { on: false });
    const run = await controller.link.next('command:run');
    // Without its database it cannot tidy up, so the tables stay as a kill would leave them.
    await near.context.db.destroy();
    await near.running.close();

    expect((await owner.read(`${path}/status`)).boilerTempC).toBe(44);
    await controller.connect({}, far.url);
    expect(await controller.link.next('command:run')).toEqual(run);
    await controller.answer(command.id);
    expect((await live.next('command:changed', ({ state }) => state === 'accepted')).id).toBe(
      command.id,
    );
  });

  it('make their sockets start afresh after losing the database', async () => {
    const { far, owner, live, controller, device } = await fleet();
    await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`.execute(far.context.db);
    await expect
      .poll(
        async () => {
          await far.clock.advance(100);
          return [live.raw, controller.link.raw].every(
            (socket) => socket.readyState === socket.CLOSED,
          );
        },
        { timeout: 30_000 },
      )
      .toBe(true);
    expect(await live.closed).toBe(SOCKET_CLOSE.tryAgain);

    await controller.connect();
    await owner.command(device.id, 'power', { on: false });
    expect((await controller.answerNext()).type).toBe('power');
  });
});
