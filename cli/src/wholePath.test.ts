import { randomUUID } from 'node:crypto';
import { eventually } from '@boiler/controller/testing/fakeCloud';
import { Rig } from '@boiler/controller/testing/rig';
import { TestServer } from '@boiler/server/testing/testServer';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, toInstant } from '@boiler/shared/clock';
import type { HistoryPoint } from '@boiler/shared/contract/history';
import { everyDay, weekWith } from '@boiler/shared/schedule/testing/weeks';
import { ManualClock } from '@boiler/shared/testing/manualClock';
import { describe, expect, test } from 'vitest';
import { Wire } from './testing/wire.ts';

const MONDAY = Date.parse('2027-01-11T00:00:00+01:00');

/** The real server and the real controller on one clock, paired, with a wire between them. */
async function setUp() {
  const clock = new ManualClock(MONDAY);
  const server = await TestServer.start({ clock });
  const wire = await Wire.to(server);
  const owner = await server.signIn();
  const rig = new Rig(clock, wire.url);
  await rig.start();

  const pair = async (client = owner) => {
    const { serial, windows } = rig.controller;
    const request = { serial, code: windows.current?.code, timeZone: 'Europe/Warsaw' };
    const path = `/devices/${(await client.post('/devices/pair', request)).body.id}`;
    await eventually(async () => expect((await client.get(`${path}/status`)).status).toBe(200));
    return path;
  };
  const path = await pair();

  const reaches = (id: string, state: string) =>
    eventually(async () => expect((await owner.read(`${path}/commands/${id}`)).state).toBe(state));
  async function send(type: string, payload: object) {
    const id = randomUUID();
    expect((await owner.post(`${path}/commands`, { id, type, payload })).status).toBeLessThan(300);
    return id;
  }
  function relink() {
    rig.goOffline();
    return rig.goOnline();
  }
  return { clock, server, wire, owner, rig, boiler: rig.boiler, path, pair, send, reaches, relink };
}

describe('a command', () => {
  test('is accepted once the status shows its effect', async () => {
    const { owner, path, send, reaches } = await setUp();
    await reaches(await send('boilerSet', { setC: 70 }), 'accepted');
    expect(await owner.read(`${path}/status`)).toMatchObject({ boilerSetC: 70, activeSetC: 70 });
  });

  test('held up for less than its 30 s runs once', async () => {
    const { server, wire, boiler, send, reaches } = await setUp();
    wire.stall('toController');
    const id = await send('boilerSet', { setC: 70 });
    await reaches(id, 'sent');
    await server.advance(15 * SECOND_MS);
    wire.release();

    await reaches(id, 'accepted');
    expect(boiler.written()).toEqual([70]);
  });

  test('held up for longer times out, and never runs', async () => {
    const { server, wire, boiler, send, reaches, relink } = await setUp();
    wire.stall('toController', 'toServer');
    const id = await send('power', { on: false });
    await reaches(id, 'sent');
    await server.advance(35 * SECOND_MS);
    await reaches(id, 'timeout');
    wire.release();
    await relink();

    await reaches(await send('boilerSet', { setC: 70 }), 'accepted');
    expect(boiler.writes).toEqual([{ type: 'setpoint', circuit: 'ch', setC: 70 }]);
  });

  test('lost with a server that restarts is delivered again', async () => {
    const { server, wire, boiler, send, reaches, relink } = await setUp();
    wire.stall('toController');
    const id = await send('boilerSet', { setC: 70 });
    await reaches(id, 'sent');
    wire.cut();
    await server.restart();
    await relink();

    await reaches(id, 'accepted');
    expect(boiler.written()).toEqual([70]);
  });

  test('times out on a server that was down past its deadline', async () => {
    const { clock, server, wire, rig, boiler, send, reaches } = await setUp();
    wire.stall('toController');
    const id = await send('boilerSet', { setC: 70 });
    rig.goOffline();
    wire.cut();
    await server.restart(() => clock.advance(MINUTE_MS));
    await rig.goOnline();
    await server.advance(5 * SECOND_MS);

    await reaches(id, 'timeout');
    expect(boiler.writes).toEqual([]);
  });

  test('whose answer was lost is not run again, though both ends restart', async () => {
    const { server, wire, rig, boiler, send, reaches } = await setUp();
    wire.stall('toServer');
    const id = await send('boilerSet', { setC: 70 });
    await eventually(() => expect(boiler.settingsC.ch).toBe(70));
    boiler.turnDial(60);
    wire.cut();
    await rig.crash();
    await server.restart();
    await rig.start();

    await reaches(id, 'accepted');
    expect(boiler.written()).toEqual([70]);
  });

  test('answered too late stays timed out, and the schedule it saved is not lost', async () => {
    const { server, wire, owner, rig, boiler, path, reaches, send } = await setUp();
    await reaches(await send('controlMode', { mode: 'auto' }), 'accepted');
    const save = { id: randomUUID(), days: weekWith({ 0: '00:00-08:00@75' }), revision: 0 };
    wire.stall('toServer');
    await owner.put(`${path}/schedules/ch`, save);
    await eventually(() => expect(boiler.settingsC.ch).toBe(75));
    rig.goOffline();
    wire.cut();
    await server.advance(35 * SECOND_MS);
    await rig.goOnline();

    await reaches(save.id, 'timeout');
    expect(await owner.read(`${path}/schedules/ch`)).toMatchObject({
      days: save.days,
      revision: 1,
    });
  });
});

test('a saved week plays out across a crash, a restart and a cloud outage', async () => {
  const { clock, server, owner, rig, boiler, path, send, reaches } = await setUp();
  const days = weekWith({
    0: '06:00-10:00@75',
    2: '16:00-24:00@70',
    3: '00:00-04:00@70',
    6: '08:00-20:00@5',
  });
  const save = { id: randomUUID(), days, revision: 0 };
  await owner.put(`${path}/schedules/ch`, save);
  await reaches(save.id, 'accepted');
  const hotWater = { id: randomUUID(), days: everyDay('18:00-20:00@50'), revision: 0 };
  await owner.put(`${path}/schedules/dhw`, hotWater);
  await reaches(hotWater.id, 'accepted');
  await reaches(await send('settings', { reportIntervalS: 60 }), 'accepted');
  await reaches(await send('controlMode', { mode: 'auto' }), 'accepted');

  rig.goOffline();
  await server.restart(async () => {
    await clock.advance(8 * HOUR_MS);
    await rig.crash();
    await rig.start();
    await clock.advance(4 * DAY_MS);
    await rig.stop();
    await rig.start();
    await clock.advance(MONDAY + 7 * DAY_MS - clock.now());
  });
  await rig.goOnline();
  expect(boiler.written()).toEqual([55, 75, 55, 70, 55, 65, 55, 35, 55]);
  expect(boiler.written('dhw').filter((setC) => setC === 50)).toHaveLength(7);

  async function historyAt(day: number, hour: number): Promise<HistoryPoint> {
    const from = MONDAY + day * DAY_MS + hour * HOUR_MS;
    const range = `from=${toInstant(from)}&to=${toInstant(from + HOUR_MS)}`;
    return (await owner.read(`${path}/history?${range}`)).points[0];
  }
  for (const [day, hour, targetC] of [
    [0, 9, 75],
    [1, 9, 55],
    [3, 2, 70],
    [6, 16, 35],
  ] as const) {
    const { activeSetC, boilerTempC } = await historyAt(day, hour);
    expect(activeSetC).toBe(targetC);
    // The tank, at 45 °C in its gaps, keeps the water from cooling all the way to 35 °C.
    if (targetC > 45) expect(Math.abs(boilerTempC! - targetC)).toBeLessThan(4);
  }
  expect(await owner.read(`${path}/status`)).toMatchObject({
    at: toInstant(clock.now()),
    boilerSetC: 65,
  });
});

test('removing the device gives the boiler its setpoint back', async () => {
  const { owner, boiler, path, send, reaches } = await setUp();
  await reaches(await send('controlMode', { mode: 'auto' }), 'accepted');
  await owner.delete(path);
  await eventually(() => expect(boiler.written()).toEqual([55, 65]));
});

test('a reset passes the boiler to a new owner, and none of its history', async () => {
  const { server, owner, rig, path, pair, send, reaches } = await setUp();
  await reaches(await send('boilerSet', { setC: 70 }), 'accepted');
  await rig.stop();
  await rig.start({ reset: true });
  expect((await owner.get(path)).status).toBe(404);

  const buyer = await server.signIn('buyer@example.com');
  expect(await buyer.read(`${await pair(buyer)}/events?kind=command`)).toEqual([]);
});
