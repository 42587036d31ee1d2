import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { eventually } from '@boiler/controller/testing/fakeCloud';
import { temporaryFolder } from '@boiler/controller/testing/rig';
import { TestClient } from '@boiler/server/testing/testClient';
import { TEST_CODE, TestController } from '@boiler/server/testing/testController';
import { DAY_MS, SECOND_MS, toInstant } from '@boiler/shared/clock';
import { ManualClock } from '@boiler/shared/testing/manualClock';
import { describe, expect, onTestFinished, test } from 'vitest';
import { STAND_IN, STAND_IN_PATHS, type Script } from './script.types.ts';
import { startStandIn } from './standIn.ts';

async function setUp({ scripted = true, dataDir = temporaryFolder() } = {}) {
  const clock = new ManualClock();
  const standIn = await startStandIn({ port: 0, dataDir, scripted, clock, logLevel: 'error' });
  let closing: Promise<void> | undefined;
  const close = () => (closing ??= standIn.close());
  onTestFinished(close);

  const anyone = new TestClient(standIn);
  const tokens = await anyone.post(STAND_IN_PATHS.tokens, { email: 'owner@example.com' });
  const owner = new TestClient(standIn, tokens.body.accessToken);
  const play = (script: Script | object) => anyone.post(STAND_IN_PATHS.controller, script);
  return { url: standIn.url, clock, dataDir, close, anyone, owner, play };
}

async function setUpPaired(options?: Parameters<typeof setUp>[0]) {
  const parts = await setUp(options);
  const { owner } = parts;
  const { body: device } = await owner.post('/devices/pair', STAND_IN);

  const path = `/devices/${device.id}`;
  async function outcomeOf(type: string, payload: object) {
    const { id } = (await owner.command(device.id, type, payload)).body;
    return eventually(async () => {
      const { state } = await owner.read(`${path}/commands/${id}`);
      expect(['pending', 'sent']).not.toContain(state);
      return state;
    });
  }
  return { ...parts, device, path, outcomeOf, status: () => owner.read(`${path}/status`) };
}

test('is online, and takes a command, as soon as pairing is answered', async () => {
  const { device, outcomeOf } = await setUpPaired();
  expect(device.online).toBe(true);
  expect(await outcomeOf('boilerSet', { setC: 70 })).toBe('accepted');
});

test('answers pairing without a reading when its boiler is silent', async () => {
  const { owner, play } = await setUp();
  await play({ boilerAnswers: false });
  expect((await owner.post('/devices/pair', STAND_IN)).body).toMatchObject({ online: false });
});

test('waits for no reading from a gateway that pairs with its server', async () => {
  const { url, clock, owner } = await setUp();
  const gateway = new TestController({ url, clock });
  await gateway.connect();
  const { body } = await owner.post('/devices/pair', { serial: gateway.serial, code: TEST_CODE });
  expect(body).toMatchObject({ online: false });
});

describe('a script', () => {
  test('is stored by the time that it is answered', async () => {
    const { owner, path, play, status } = await setUpPaired();
    expect(await status()).toMatchObject({ mode: 'work', boilerSetC: 65, pelletLevelPct: null });

    await play({ snapshot: { boilerTempC: 71.5 } });
    await play({ feederSecondsToday: 3000, snapshot: { roomTempC: null } });
    expect(await status()).toMatchObject({
      boilerTempC: 71.5,
      roomTempC: null,
      feederSecondsToday: 3000,
    });
    await play({ snapshot: null, raiseAlarm: { code: 8, text: 'Ignition failed' } });
    expect(await status()).toMatchObject({ mode: 'alarm', boilerTempC: 61.8 });
    expect(await owner.read(`${path}/alarms`)).toMatchObject([{ code: 8, resettable: true }]);
  });

  test('has raised its pellet warning by the time that it is answered', async () => {
    const { owner, path, play } = await setUpPaired();
    const warningsAt = async (feederSecondsToday: number) => {
      await play({ feederSecondsToday });
      return (await owner.read('/notifications')).length;
    };
    await owner.post(`${path}/refills`, { id: randomUUID(), kg: 42 });

    expect([await warningsAt(200), await warningsAt(400), await warningsAt(900)]).toEqual([
      0, 1, 1,
    ]);
  });

  test('chooses how commands end, and reports go on without answers', async () => {
    const { clock, owner, device, path, play, outcomeOf, status } = await setUpPaired();
    await play({ acknowledge: 'reject' });
    expect(await outcomeOf('power', { on: false })).toBe('rejected');

    await play({ acknowledge: 'never' });
    const { id } = (await owner.command(device.id, 'power', { on: false })).body;
    for (let step = 0; step < 7; step++) {
      await clock.advance(5 * SECOND_MS);
      await play({});
    }
    await eventually(async () =>
      expect((await owner.read(`${path}/commands/${id}`)).state).toBe('timeout'),
    );
    expect(await status()).toMatchObject({ boilerOn: true, at: toInstant(clock.now()) });
  });

  test('can cut the link, and what happened meanwhile arrives afterwards', async () => {
    const { clock, owner, path, play } = await setUpPaired();
    await play({ online: false, raiseAlarm: { code: 8, text: 'Ignition failed' } });
    await clock.advance(100 * SECOND_MS);
    await play({ clearAlarms: true });
    expect(await owner.read(path)).toMatchObject({ online: false });

    await play({ online: true });
    expect(await owner.read(path)).toMatchObject({ online: true });
    expect(await owner.read(`${path}/events?kind=alarm`)).not.toEqual([]);
  });

  test('can silence the boiler', async () => {
    const { owner, path, play } = await setUpPaired();
    await play({ boilerAnswers: false });
    await eventually(async () => expect((await owner.read(path)).boilerUnreachable).toBe(true));
  });

  test('with a misspelt field is refused', async () => {
    const { play } = await setUp();
    expect((await play({ onlien: false })).body.error.message).toContain('onlien');
    expect((await play({ snapshot: { mode: 'Work' } })).body.error.message).toContain('mode');
  });
});

test('without Wi-Fi, a claim waits until the set-up API has joined a network', async () => {
  const { anyone, owner, play } = await setUp();
  await play({ wifi: { joined: false, password: 'right password' } });
  expect((await owner.post('/devices/pair', STAND_IN)).status).toBe(202);

  const join = (password: string) =>
    anyone.post('/setup/join', { code: STAND_IN.code, ssid: 'Home', password });
  expect((await join('wrong password')).body.error.code).toBe('wrongPassword');
  expect((await join('right password')).status).toBe(204);
  await eventually(async () =>
    expect(await owner.read('/devices')).toMatchObject([{ online: true }]),
  );
});

test('its code works again after wrong tries, and after a removal', async () => {
  const { owner, path, play } = await setUpPaired();
  await owner.delete(path);
  const again = await owner.post('/devices/pair', STAND_IN);
  expect(again.status).toBe(201);

  await owner.delete(`/devices/${again.body.id}`);
  for (let tries = 0; tries < 5; tries++) {
    await owner.post('/devices/pair', { ...STAND_IN, code: `00000${tries}` });
  }
  await play({});
  expect((await owner.post('/devices/pair', STAND_IN)).status).toBe(201);
});

test('a restart keeps the pairing, the settings and the alarms, and one folder takes one demo', async () => {
  const first = await setUpPaired();
  const { dataDir, path } = first;
  await first.outcomeOf('boilerSet', { setC: 70 });
  await first.play({ raiseAlarm: { code: 8, text: 'Ignition failed' } });
  const alarms = await first.owner.read(`${path}/alarms`);
  await expect(setUp({ dataDir })).rejects.toThrow('Another boiler-monitor is using');
  await first.close();

  const { owner, play } = await setUp({ dataDir });
  await play({});
  expect(await owner.read(`${path}/status`)).toMatchObject({ boilerSetC: 70, mode: 'alarm' });
  expect(await owner.read(`${path}/alarms`)).toEqual(alarms);
});

test('unscripted, it brings a week of history and pellet use, and notifies nobody', async () => {
  const { clock, owner, path, play, status } = await setUpPaired({ scripted: false });
  await play({});
  const history = await owner.read(`${path}/history?from=${toInstant(clock.now() - 7 * DAY_MS)}`);
  expect(history.points.length).toBeGreaterThan(100);
  expect(history.alarms).toMatchObject([{ text: 'Ignition failed' }]);
  expect(await status()).toMatchObject({ controlMode: 'manual', at: toInstant(clock.now()) });

  const { daysLeft, consumedTodayKg } = await owner.read(`${path}/pellets`);
  expect([4, 5]).toContain(daysLeft);
  expect(Math.abs(consumedTodayKg - 12)).toBeLessThan(4);
  expect(await owner.read('/notifications')).toEqual([]);
});

test.each([
  [{}, 200],
  [{ origin: 'https://example.com' }, 403],
  [{ 'sec-fetch-site': 'cross-site' }, 403],
  [{ host: 'example.com' }, 403],
  [{ 'x-forwarded-for': '192.0.2.1' }, 403],
])('a request with the headers %j is answered %i', async (headers, status) => {
  const { url } = await setUp();
  const statusOf = (path: string, body: object) =>
    new Promise((resolve) => {
      const options = {
        method: 'POST',
        headers: { 'content-type': 'application/json', ...headers },
      };
      request(url + path, options, (answer) => resolve(answer.resume().statusCode)).end(
        JSON.stringify(body),
      );
    });

  expect(await statusOf(STAND_IN_PATHS.tokens, { email: 'owner@example.com' })).toBe(status);
  expect(await statusOf(STAND_IN_PATHS.controller, {})).toBe(status);
  expect(await statusOf('/setup/scan', { code: STAND_IN.code })).toBe(status);
});
