import { randomUUID } from 'node:crypto';
import { emptyWeek } from '@boiler/shared/contract/schedule';
import { describe, expect, it } from 'vitest';
import { freshWindow, reportedAlarm, TEST_CODE } from '../testing/testController.ts';
import { startHousehold } from '../testing/testServer.ts';

it('is offline once its last reading is older than three intervals, heartbeats or not', async () => {
  const { server, owner, path } = await startHousehold();
  await server.advance(90_000);
  expect(await owner.read('/devices')).toMatchObject([
    { online: true, lastSeenAt: '2027-01-11T12:00:00.000Z' },
  ]);
  await server.advance(1);
  expect((await owner.read(path)).online).toBe(false);
});

describe('changing a device', () => {
  it('stores the server’s own settings at once, and sends the controller nothing', async () => {
    const { owner, path } = await startHousehold();
    const live = await owner.watch();
    const unchanged = await owner.patch(path, { feederRateGps: 10, reportIntervalS: 30 });
    expect(unchanged.body.feederCalibrated).toBe(false);
    expect(unchanged.body).not.toHaveProperty('commandId');

    const { body } = await owner.patch(path, {
      name: ' Cellar\0 ',
      feederRateGps: 7.5,
      ignoreLevelSensor: true,
    });
    expect(body).toMatchObject({
      name: 'Cellar',
      feederRateGps: 7.5,
      feederCalibrated: true,
      ignoreLevelSensor: true,
    });
    expect(await live.next('device:changed')).toEqual(body);
    expect(await owner.read(path)).toEqual(body);
  });

  it('shows the controller’s settings only once it accepts them', async () => {
    const { owner, controller, path } = await startHousehold();
    const { body } = await owner.patch(path, { reportIntervalS: 10, timeZone: 'Europe/Warsaw' });
    expect(body.reportIntervalS).toBe(30);
    const takenBack = await owner.patch(path, { reportIntervalS: 30 });

    expect(await controller.answerNext()).toEqual({
      id: body.commandId,
      type: 'settings',
      payload: { reportIntervalS: 10 },
    });
    expect((await controller.answerNext('refused')).id).toBe(takenBack.body.commandId);
    expect((await owner.read(path)).reportIntervalS).toBe(10);
  });

  it('takes no command but settings while the cloud link is off', async () => {
    const { owner, controller, device, path } = await startHousehold();
    await owner.patch(path, { cloudEnabled: false });
    await controller.answerNext();
    expect(await owner.read(path)).toMatchObject({ cloudEnabled: false, online: false });
    expect((await owner.command(device.id, 'power', { on: true })).body.error.message).toContain(
      'cloud link is off',
    );

    await owner.patch(path, { cloudEnabled: true });
    await controller.answerNext();
    expect((await owner.read(path)).online).toBe(true);
  });

  it('changes nothing when any part is refused', async () => {
    const { server, clock, owner, path } = await startHousehold();
    await server.restart(() => clock.advance(100_000));
    const refusals = [
      [{ name: 'x'.repeat(61) }, 'name: A name can have at most 60 characters'],
      [{ name: 'New', lowPelletPct: 51 }, 'lowPelletPct: Must be from 5 to 50 %'],
      [{ name: 'New', timeZone: 'Mars/Olympus' }, 'Not a known time zone'],
      [{ name: 'New', ownerId: 'me' }, 'ownerId'],
      [{ name: 'New', reportIntervalS: 10 }, 'The controller is offline.'],
    ] as const;
    for (const [changes, words] of refusals) {
      expect((await owner.patch(path, changes)).body.error.message).toContain(words);
    }
    expect((await owner.read(path)).name).toBe('Boiler');
  });
});

it('removes a device with its data, and frees the serial', async () => {
  const { server, owner, controller, device, path } = await startHousehold();
  await controller.report({ mode: 'alarm' }, { alarms: [reportedAlarm()] });
  await owner.command(device.id, 'power', { on: false });
  const live = await owner.watch();

  expect((await owner.delete(path)).status).toBe(204);
  await controller.link.next('pairing:ended');
  await live.next('device:removed');
  await controller.report();
  for (const table of [
    'devices',
    'deviceMembers',
    'statuses',
    'commands',
    'schedules',
    'alarms',
    'events',
  ] as const) {
    expect(await server.context.db.selectFrom(table).selectAll().execute(), table).toEqual([]);
  }

  const request = { serial: controller.serial, code: TEST_CODE };
  expect((await owner.post('/devices/pair', request)).body.error.code).toBe('pairingClosed');
  controller.link.send('pairing:opened', freshWindow());
  await controller.roundTrip();
  expect((await owner.post('/devices/pair', request)).status).toBe(201);
});

it('answers a stranger as if the device did not exist, and tells their socket nothing', async () => {
  const { server, owner, controller, device, path } = await startHousehold();
  const stranger = await server.signIn('stranger@example.com');
  const own = await server.pair(stranger);
  const live = await stranger.watch();
  const { body: command } = await owner.command(device.id, 'boilerSet', { setC: 60 });
  await controller.report({ mode: 'alarm' }, { alarms: [reportedAlarm()] });
  await controller.answerNext();

  const unknown = await stranger.get(`/devices/${randomUUID()}`);
  const answers = await Promise.all([
    stranger.get(path),
    stranger.patch(path, { name: 'Mine' }),
    stranger.delete(path),
    stranger.command(device.id, 'boilerSet', { setC: 60 }, command.id),
    stranger.put(`${path}/schedules/ch`, { id: randomUUID(), days: emptyWeek(), revision: 0 }),
    stranger.get('/devices/not-an-id'),
  ]);
  for (const { status, body } of answers) expect([status, body]).toEqual([404, unknown.body]);
  expect((await stranger.get(`${own.path}/commands/${command.id}`)).status).toBe(404);
  await live.flush();
  expect(JSON.stringify(live.frames)).not.toContain(device.id);
});
