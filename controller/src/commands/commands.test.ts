import { MINUTE_MS, SECOND_MS } from '@boiler/shared/clock';
import type { CommandAction } from '@boiler/shared/contract/command';
import { everyDay } from '@boiler/shared/schedule/testing/weeks';
import { expect, test } from 'vitest';
import { eventually, setUpPaired } from '../testing/fakeCloud.ts';
import { noAnswer } from '../testing/testBoiler.ts';

const setTo = (setC: number): CommandAction => ({ type: 'boilerSet', payload: { setC } });

test('the answer follows the report that shows the effect', async () => {
  const { cloud } = await setUpPaired();
  expect(await cloud.run(setTo(70))).toBeNull();

  const answered = cloud.frames.findIndex(({ type }) => type === 'command:answered');
  expect(cloud.frames[answered - 1]).toMatchObject({ payload: { state: { boilerSetC: 70 } } });
});

test('a command that arrives twice runs once, also across a crash', async () => {
  const { rig, cloud, boiler } = await setUpPaired();
  const command = cloud.commandFor(setTo(70));
  await cloud.deliver(command);
  boiler.turnDial(60);

  expect(await cloud.deliver(command)).toBeNull();
  await rig.crash();
  await rig.start();
  expect(await cloud.deliver(command)).toBeNull();
  expect(boiler.written()).toEqual([70]);
});

test('On is written to a boiler that is burning out, and not to one that is burning', async () => {
  const { cloud, boiler } = await setUpPaired();
  const switchOn = () => cloud.run({ type: 'power', payload: { on: true } });
  expect([await switchOn(), boiler.writes]).toEqual([null, []]);

  boiler.disguise = (state) => ({ ...state, reading: { ...state.reading, mode: 'extinguishing' } });
  expect([await switchOn(), boiler.writes]).toEqual([null, [{ type: 'power', on: true }]]);
});

test('a command past its deadline is refused, whatever the wall clock says', async () => {
  const { rig, clock, cloud, boiler, passOffline } = await setUpPaired();
  const late = cloud.commandFor(setTo(70));
  await passOffline(30 * SECOND_MS);
  clock.jump(-60 * MINUTE_MS);
  expect(await cloud.deliver(late)).toBe('expired');

  const forTheLastBoot = cloud.commandFor(setTo(70));
  await rig.crash();
  await rig.start();
  expect(await cloud.deliver(forTheLastBoot)).toBe('expired');
  expect(boiler.writes).toEqual([]);
});

test('commands that wait behind a slow write do not run late', async () => {
  const { rig, clock, cloud, boiler } = await setUpPaired();
  let release = () => {};
  boiler.meddleWithNextWrite((write) => new Promise<void>((go) => (release = go)).then(write));
  const answers = [cloud.run(setTo(70)), cloud.run({ type: 'power', payload: { on: false } })];
  await eventually(() => expect(boiler.writes).toHaveLength(1));

  rig.goOffline();
  await clock.advance(31 * SECOND_MS);
  release();
  await rig.goOnline();
  expect(await Promise.all(answers)).toEqual(['expired', 'expired']);
  expect(boiler.simulator.plant).toMatchObject({ on: true, settingsC: { ch: 65 } });
});

test('a crash in mid-write is owned up to, and the command is not run again', async () => {
  const { rig, cloud, boiler } = await setUpPaired();
  boiler.meddleWithNextWrite(() => new Promise(() => {}));
  const answer = cloud.run(setTo(70));
  await eventually(() => expect(boiler.writes).toHaveLength(1));
  await rig.crash();
  await rig.start();

  expect(await answer).toBe('interrupted');
  expect(boiler.writes).toHaveLength(1);
});

test('an answer is repeated on each link until it is noted', async () => {
  const { rig, cloud, passOffline } = await setUpPaired();
  cloud.notes = false;
  await cloud.run(setTo(70));
  cloud.notes = true;
  await passOffline(0);
  await eventually(() => expect(cloud.all('command:answered')).toHaveLength(2));

  await rig.controller.flush();
  await passOffline(0);
  await rig.controller.flush();
  expect(cloud.all('command:answered')).toHaveLength(2);
});

test('a failed write is not tried again', async () => {
  const { cloud, boiler, passOffline } = await setUpPaired();
  boiler.meddleWithNextWrite(noAnswer);
  expect(await cloud.run(setTo(70))).toBe('boilerUnreachable');
  await passOffline(10 * MINUTE_MS);
  expect(boiler.written()).toEqual([70]);
});

test('another boiler at the same address is neither written to nor reported', async () => {
  const { rig, cloud, boiler } = await setUpPaired();
  boiler.disguise = (state) => ({ ...state, fingerprint: 'another' });
  const reported = cloud.reports.length;
  await rig.controller.flush();

  expect(await cloud.run(setTo(70))).toBe('wrongBoiler');
  expect(boiler.writes).toEqual([]);
  expect(cloud.reports).toHaveLength(reported);
});

test('a schedule counts its revisions, and a stale or faulty one is refused', async () => {
  const { cloud, passOffline } = await setUpPaired();
  const save = (day: string, revision: number) =>
    cloud.run({ type: 'schedule', payload: { circuit: 'ch', days: everyDay(day), revision } });

  expect(await save('06:00-08:00', 0)).toBeNull();
  expect(await save('07:00-09:00', 0)).toBe('staleRevision');
  expect(await save('06:00-08:00 07:30-09:00', 1)).toBe('refused');
  await passOffline(0);
  expect(cloud.hello.held?.schedules.ch).toEqual({ days: everyDay('06:00-08:00'), revision: 1 });
});

test('with the cloud link off, nothing is reported and only settings are taken', async () => {
  const { cloud, boiler, passOffline } = await setUpPaired();
  await cloud.run({ type: 'settings', payload: { cloudEnabled: false } });
  const reported = cloud.reports.length;
  await passOffline(5 * MINUTE_MS);
  expect(await cloud.run(setTo(70))).toBe('refused');
  expect(cloud.reports).toHaveLength(reported);
  expect(boiler.writes).toEqual([]);

  await cloud.run({ type: 'settings', payload: { cloudEnabled: true } });
  await eventually(() => expect(cloud.reports[reported]).toMatchObject({ alarms: [] }));
});
