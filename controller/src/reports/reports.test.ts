import { DAY_MS, HOUR_MS, MINUTE_MS } from '@boiler/shared/clock';
import type { Report } from '@boiler/shared/contract/link';
import { expect, test } from 'vitest';
import { IGNITION_FAILURE } from '../drivers/simulator/simulator.types.ts';
import { eventually, setUp, setUpPaired } from '../testing/fakeCloud.ts';
import { MAX_IN_FLIGHT } from './outbox.ts';

const secondsAfter = (start: number, reports: Report[]) =>
  reports.map(({ at }) => (at - start) / 1000);

test.each([
  [10, [10, 20, 30, 40, 50, 60]],
  [30, [30, 60]],
  [60, [60]],
] as const)('a report is made every %i s', async (reportIntervalS, seconds) => {
  const { rig, clock, cloud, passOffline } = await setUpPaired();
  await cloud.run({ type: 'settings', payload: { reportIntervalS } });
  await rig.controller.flush();
  const start = clock.now();
  await passOffline(MINUTE_MS);

  const waited = cloud.reports.filter(({ backlog }) => backlog);
  expect(secondsAfter(start, waited)).toEqual(seconds);
});

test('a change is reported without waiting for the beat', async () => {
  const { cloud, boiler } = await setUpPaired();
  boiler.simulator.alter({ on: false });
  await eventually(() => expect(cloud.state.mode).toBe('extinguishing'));
});

test('an unpaired controller reports nothing', async () => {
  const { rig, cloud, passOffline } = await setUp();
  cloud.pairing = null;
  await rig.start();
  await passOffline(MINUTE_MS);
  expect(cloud.reports).toEqual([]);
});

test('an outage’s reports outlast a crash, and follow the present state a few at a time', async () => {
  const { rig, clock, cloud } = await setUpPaired();
  const start = clock.now();
  rig.goOffline();
  await clock.advance(HOUR_MS);
  await rig.crash();
  await rig.start();

  cloud.frames.length = 0;
  cloud.acknowledges = false;
  rig.radio.alter({ online: true });
  await eventually(() => expect(cloud.reports.length).toBeGreaterThanOrEqual(MAX_IN_FLIGHT));
  await cloud.run({ type: 'settings', payload: {} });
  expect(cloud.reports[0]).toMatchObject({ backlog: false, at: clock.now(), alarms: [] });
  expect(cloud.reports.filter(({ backlog }) => backlog).length).toBeLessThan(MAX_IN_FLIGHT);

  cloud.acknowledges = true;
  rig.goOffline();
  await rig.goOnline();
  const beats = Array.from({ length: 120 }, (_, beat) => 30 * (beat + 1));
  expect(secondsAfter(start, cloud.reports)).toEqual(expect.arrayContaining(beats));
});

test('reports made on an unconfirmed clock are dated by their age', async () => {
  const { rig, clock, cloud } = await setUpPaired();
  await rig.crash();
  rig.goOffline();
  clock.jump(-400 * DAY_MS);
  cloud.aheadMs = 400 * DAY_MS;
  const start = clock.now() + cloud.aheadMs;
  await rig.start({ isSystemClockSet: false });
  await clock.advance(MINUTE_MS);
  rig.boiler.simulator.raiseAlarm(IGNITION_FAILURE);
  await rig.controller.flush();
  await clock.advance(MINUTE_MS);

  cloud.frames.length = 0;
  await rig.goOnline();
  expect(cloud.reports[0]).toMatchObject({ backlog: false, at: start + 2 * MINUTE_MS });
  expect(new Set(secondsAfter(start, cloud.reports))).toEqual(new Set([0, 30, 60, 90, 120]));
  expect(cloud.alarms).toMatchObject([{ raisedAt: start + MINUTE_MS }]);
});

test('polling goes on after a poll throws, and the server hears of the silence', async () => {
  const { rig, clock, cloud, boiler } = await setUpPaired();
  const isUnreachable = () => cloud.all('link:heartbeat').at(-1)?.boilerUnreachable;
  boiler.disguise = () => {
    throw new TypeError('A fault in the driver');
  };
  await rig.controller.flush();
  await eventually(() => expect(isUnreachable()).toBe(true));

  const start = clock.now();
  rig.goOffline();
  await clock.advance(MINUTE_MS);
  boiler.disguise = (state) => state;
  await clock.advance(MINUTE_MS);
  await rig.goOnline();
  const waited = cloud.reports.filter(({ backlog }) => backlog);
  expect(secondsAfter(start, waited)).toEqual([90, 120]);
  expect(cloud.hello.boilerUnreachable).toBe(false);
});

test('1.7 kg/h for a day, with a restart, adds up to 40.8 kg less the gap', async () => {
  const { rig, clock, cloud, boiler } = await setUp();
  boiler.disguise = (state) => ({ ...state, burnRateKgH: 1.7 });
  await rig.start();
  rig.goOffline();
  await clock.advance(8 * HOUR_MS);
  await rig.crash();
  await clock.advance(HOUR_MS);
  await rig.start();
  await clock.advance(15 * HOUR_MS);
  await rig.goOnline();

  const counts = cloud.reports.sort((a, b) => a.at - b.at).map(({ state }) => state.burntKgToday!);
  const added = counts.map((kg, index) =>
    kg >= counts[index - 1]! ? kg - counts[index - 1]! : kg,
  );
  expect(added.reduce((sum, kg) => sum + kg)).toBeCloseTo(40.8 - 1.7, 2);
});
