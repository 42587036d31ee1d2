import { DAY_MS, HOUR_MS, MINUTE_MS } from '@boiler/shared/clock';
import { describe, expect, it } from 'vitest';
import { addGuest } from '../sharing/testing/guests.ts';
import { failDatabaseAfter } from '../testing/failingDatabase.ts';
import type { TestClient } from '../testing/testClient.ts';
import { reportedAlarm } from '../testing/testController.ts';
import { startHousehold, TestServer } from '../testing/testServer.ts';
import { startReachableHousehold } from './testing/household.ts';

const kindsFor = async (client: TestClient) =>
  (await client.read('/notifications')).map(({ kind }: { kind: string }) => kind);

describe('an alarm', () => {
  it('reaches each person by socket, list, push and e-mail', async () => {
    const { server, controller, device, mailbox, ...household } = await startReachableHousehold();
    const socket = await household.guest.watch();
    await controller.report({}, { alarms: [reportedAlarm({ advice: 'Clean the grate.' })] });
    await server.context.jobs.settled();

    const shown = await socket.next('notification:added');
    expect(shown).toMatchObject({
      kind: 'alarm',
      deviceId: device.id,
      title: 'Home: Ignition failed',
      body: 'Alarm 8. Clean the grate.',
    });
    expect(await household.guest.read('/notifications')).toEqual([shown]);
    const url = `boilermonitoring://boiler/${device.id}/status`;
    expect(household.guestPhone.accepted).toEqual([{ ...shown, url }]);
    expect(household.ownerPhone.accepted).toMatchObject([{ title: shown.title }]);
    expect(mailbox.mails.flatMap(({ to }) => to).sort()).toEqual([
      'guest@example.com',
      'owner@example.com',
    ]);
    expect(mailbox.mails[0]).toMatchObject({
      headers: expect.stringContaining('Subject: Home: Ignition failed'),
      text: expect.stringContaining(`${server.url}/boiler/${device.id}/status`),
    });
  });

  it('is told once for each occurrence, and never from the boiler’s old log', async () => {
    const { owner, controller, clock } = await startHousehold();
    const cleared = { clearedAt: clock.now() };
    const first = await controller.report({}, { alarms: [reportedAlarm()] });
    await controller.send(first);
    await controller.report({}, { alarms: [reportedAlarm()] });
    await controller.report({}, { alarms: [reportedAlarm(cleared)] });
    await controller.report(
      {},
      { alarms: [reportedAlarm({ id: 'old', imported: true, ...cleared })] },
    );
    await controller.report({}, { alarms: [reportedAlarm({ id: 'brief', ...cleared })] });

    expect(await owner.read('/notifications')).toMatchObject([
      { body: 'Alarm 8. It has cleared since.' },
      { body: 'Alarm 8.' },
    ]);
  });

  it('spares whoever switched notifications off, who can still send a test', async () => {
    const { server, owner, guest, controller, mailbox, guestPhone } =
      await startReachableHousehold();
    await guest.patch('/me', { notifyAlarms: false });
    await controller.report({}, { alarms: [reportedAlarm()] });
    await server.context.jobs.settled();
    expect(mailbox.mails).toMatchObject([{ to: ['owner@example.com'] }]);

    await guest.post('/notifications/test');
    await server.context.jobs.settled();
    expect([await kindsFor(owner), await kindsFor(guest)]).toEqual([['alarm'], ['test']]);
    expect(guestPhone.accepted).toMatchObject([{ kind: 'test', deviceId: null }]);
  });

  it('leaves the list after a month', async () => {
    const { server, owner, controller, clock } = await startHousehold();
    await controller.report({}, { alarms: [reportedAlarm()] });
    clock.jump(30 * DAY_MS);
    await server.advance(HOUR_MS);
    expect(await kindsFor(owner)).not.toContain('alarm');
  });
});

describe('a hint', () => {
  it('is told when it begins, in each reader’s unit', async () => {
    const household = await startHousehold();
    const guest = await addGuest(household);
    await guest.patch('/me', { tempUnit: 'F' });
    for (const outdoorTempC of [-1, 1, -2]) {
      await household.controller.report({ boilerOn: false, boilerTempC: 10, outdoorTempC });
    }

    const frost = (water: string) => [{ kind: 'hint', body: expect.stringContaining(water) }];
    expect(await household.owner.read('/notifications')).toMatchObject(frost('10.0 °C'));
    expect(await guest.read('/notifications')).toMatchObject(frost('50.0 °F'));
  });

  it('says once that a boiler is on but cold', async () => {
    const { owner, controller, clock } = await startHousehold();
    for (let minute = 0; minute <= 80; minute += 5) {
      await controller.report({ boilerTempC: 20 });
      clock.jump(5 * MINUTE_MS);
    }
    expect(await owner.read('/notifications')).toMatchObject([
      { body: 'The water is at 20.0 °C. The target is 70 °C. Check the pellets and the burner.' },
    ]);
  });
});

describe('a silent boiler', () => {
  it('is announced once after ten minutes with its target, and then its return', async () => {
    const { server, owner, controller } = await startHousehold();
    await controller.disconnect();
    await server.advance(9.5 * MINUTE_MS);
    expect(await kindsFor(owner)).toEqual([]);

    await server.advance(MINUTE_MS);
    await server.restart();
    await server.advance(20 * MINUTE_MS);
    const [{ body }] = await owner.read('/notifications');
    expect(body).toContain('last read at 13:00. It was left with a target of 70 °C.');

    await controller.connect();
    await controller.report({}, { backlog: true, at: server.clock.now() - 20 * MINUTE_MS });
    expect(await kindsFor(owner)).toEqual(['noContact']);
    await controller.report();
    await controller.report();
    expect(await kindsFor(owner)).toEqual(['backOnline', 'noContact']);
  });

  it('is announced once by two servers, and its return by either', async () => {
    const { server, owner, controller } = await startHousehold();
    const other = server.options.databaseUrl ? await TestServer.start(server.options) : server;
    await controller.disconnect();
    await server.advance(11 * MINUTE_MS);
    await other.context.jobs.settled();

    await controller.connect();
    await controller.report();
    expect(await kindsFor(owner)).toEqual(['backOnline', 'noContact']);
  });

  it('is not announced for the time that the server was down', async () => {
    const { server, owner, controller, clock } = await startHousehold();
    await server.restart(() => clock.advance(HOUR_MS));
    await server.advance(5 * MINUTE_MS);
    await controller.connect();
    await controller.report();
    await controller.disconnect();
    await server.advance(9 * MINUTE_MS);
    expect(await kindsFor(owner)).toEqual([]);
  });

  it('is not announced for the time that the database was down', async () => {
    const { server, owner, controller } = await startHousehold({ logLevel: 'silent' });
    await controller.disconnect();
    const outage = failDatabaseAfter(0);
    await server.advance(19 * MINUTE_MS);
    outage.end();
    await server.advance(9 * MINUTE_MS);
    expect(await kindsFor(owner)).toEqual([]);
  });

  it('is not announced while its cloud link is off, nor right after it is back on', async () => {
    const { server, owner, controller, path } = await startHousehold();
    await owner.patch(path, { cloudEnabled: false });
    await controller.answerNext();
    await controller.disconnect();
    await server.advance(20 * MINUTE_MS);
    await controller.connect();
    await owner.patch(path, { cloudEnabled: true });
    await controller.answerNext();
    await controller.disconnect();
    await server.advance(MINUTE_MS / 2);
    expect(await kindsFor(owner)).toEqual([]);

    await server.advance(MINUTE_MS);
    expect(await kindsFor(owner)).toEqual(['noContact']);
  });
});
