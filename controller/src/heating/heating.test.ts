import { HOUR_MS, MINUTE_MS, toInstant } from '@boiler/shared/clock';
import type { CommandAction } from '@boiler/shared/contract/command';
import { everyDay } from '@boiler/shared/schedule/testing/weeks';
import { describe, expect, test } from 'vitest';
import { BoilerError } from '../drivers/boilerError.ts';
import { eventually, setUp, setUpPaired } from '../testing/fakeCloud.ts';
import { noAnswer } from '../testing/testBoiler.ts';
import { CLOCK_GRACE_MS } from './heating.service.ts';

const mode = (mode: 'auto' | 'manual' | 'summer'): CommandAction => ({
  type: 'controlMode',
  payload: { mode },
});
const week = (circuit: 'ch' | 'dhw', day: string, revision = 0): CommandAction => ({
  type: 'schedule',
  payload: { circuit, days: everyDay(day), revision },
});
const keepsOldValue = () => Promise.reject(new BoilerError('notConfirmed', 'It kept its value.'));

/** At 13:00 in a gap (55, from a base of 65), with 75 from 14:00 to 15:00. */
async function inAuto(...options: Parameters<typeof setUpPaired>) {
  const parts = await setUpPaired(...options);
  expect(await parts.cloud.run(week('ch', '14:00-15:00@75'))).toBeNull();
  expect(await parts.cloud.run(week('dhw', '00:00-24:00@55'))).toBeNull();
  expect(await parts.cloud.run(mode('auto'))).toBeNull();
  return parts;
}

describe('Manual', () => {
  test('is where pairing begins, with the boiler’s own values and no write', async () => {
    const { rig, cloud, boiler, passOffline } = await setUp();
    boiler.turnDial(42);
    await rig.start();
    await passOffline(HOUR_MS);

    expect(cloud.state).toMatchObject({
      controlMode: 'manual',
      boilerSetC: 42,
      activeSetC: 42,
      activeSource: 'manual',
    });
    expect(boiler.writes).toEqual([]);
  });

  test('takes a change at the panel as the setpoint, and ignores the schedule', async () => {
    const { cloud, boiler, passOffline } = await setUpPaired();
    await cloud.run(week('ch', '13:00-15:00@75'));
    boiler.turnDial(58);
    await passOffline(HOUR_MS);

    expect(cloud.state.boilerSetC).toBe(58);
    expect(boiler.writes).toEqual([]);
  });

  test('after a restart mid-burn shows the boiler as on, and sends it nothing', async () => {
    const { rig, cloud, boiler } = await setUpPaired();
    await rig.crash();
    await rig.start();

    expect(cloud.state).toMatchObject({ boilerOn: true, mode: 'work' });
    expect(boiler.writes).toEqual([]);
  });
});

describe('Auto', () => {
  test('writes at each boundary and no more often', async () => {
    const { cloud, boiler, passOffline } = await inAuto();
    expect(cloud.state).toMatchObject({
      boilerSetC: 65,
      activeSetC: 55,
      activeSource: 'gap',
      activeUntil: '2027-01-11T13:00:00.000Z',
    });

    await passOffline(3 * HOUR_MS);
    expect(boiler.written()).toEqual([55, 75, 55]);
    expect(boiler.written('dhw')).toEqual([]);
  });

  test('lets a change at the panel stand until the next boundary, across a crash too', async () => {
    const { rig, cloud, boiler, passOffline } = await inAuto();
    boiler.turnDial(61);
    await rig.crash();
    await rig.start();
    await passOffline(59 * MINUTE_MS);
    expect(cloud.state).toMatchObject({ boilerSetC: 65, activeSetC: 61, activeSource: 'boiler' });

    await passOffline(MINUTE_MS);
    expect(boiler.written()).toEqual([55, 75]);
  });

  test('moves a gap with the setpoint, and leaves an interval alone', async () => {
    const { cloud, boiler, passOffline } = await inAuto();
    await cloud.run({ type: 'boilerSet', payload: { setC: 70 } });
    await passOffline(HOUR_MS);
    await cloud.run({ type: 'boilerSet', payload: { setC: 50 } });
    expect(cloud.state).toMatchObject({ boilerSetC: 50, activeSetC: 75 });

    await cloud.run(mode('manual'));
    expect(boiler.written()).toEqual([55, 60, 75, 50]);
  });

  test('does not start on a circuit that the boiler cannot schedule', async () => {
    const { rig, cloud, boiler } = await setUp();
    boiler.disguise = (state) => {
      const capabilities = {
        ranges: { ...state.description.capabilities.ranges, ch: null },
        unsupported: { boilerSet: 'notOffered', chSchedule: 'notOffered' } as const,
      };
      const circuits = { ...state.circuits, ch: { settingC: null, targetC: 72 } };
      return { ...state, circuits, description: { ...state.description, capabilities } };
    };
    await rig.start();

    expect(await cloud.run(week('ch', '14:00-15:00@75'))).toBe('unsupported');
    expect(await cloud.run(mode('auto'))).toBeNull();
    expect(boiler.writes).toEqual([{ type: 'setpoint', circuit: 'dhw', setC: 45 }]);
    expect(cloud.state).toMatchObject({ activeSetC: 72, activeSource: 'boiler' });
  });
});

describe('the base setpoint', () => {
  test('comes back on leaving Auto, after which the panel sets it again', async () => {
    const { cloud, boiler } = await inAuto();
    await cloud.run(mode('manual'));
    expect(boiler.settingsC.ch).toBe(65);

    boiler.turnDial(68);
    await eventually(() => expect(cloud.state.boilerSetC).toBe(68));
    expect(boiler.written()).toEqual([55, 65]);
  });

  test('comes back when the device is removed', async () => {
    const { cloud, boiler } = await inAuto();
    cloud.send({ type: 'pairing:ended', payload: {} });
    await eventually(() => expect(boiler.written()).toEqual([55, 65]));
  });

  test('comes back on a clean stop, and the next start resumes the schedule', async () => {
    const { rig, cloud, boiler } = await inAuto();
    await rig.stop();
    expect(boiler.settingsC.ch).toBe(65);
    await eventually(() => expect(cloud.state.activeSetC).toBe(65));

    await rig.start();
    expect(cloud.state).toMatchObject({ controlMode: 'auto', boilerSetC: 65, activeSetC: 55 });
  });

  test('does not ratchet down over crashes that each come right after a write', async () => {
    const { rig, cloud, boiler } = await inAuto();
    for (let crash = 1; crash <= 3; crash++) {
      await rig.stop();
      rig.goOffline();
      boiler.meddleWithNextWrite(async (write) => (await write(), new Promise(() => {})));
      const starting = rig.start();
      await eventually(() => expect(boiler.settingsC.ch).toBe(55));
      await rig.crash();
      await starting;

      await rig.start();
      await rig.goOnline();
      expect(cloud.state).toMatchObject({ boilerSetC: 65, activeSetC: 55 });
    }
  });

  test('is not replaced by a write of ours that lands after its command was refused', async () => {
    const { cloud, boiler, passOffline } = await setUpPaired();
    boiler.meddleWithNextWrite(noAnswer);
    expect(await cloud.run(mode('auto'))).toBe('boilerUnreachable');
    await passOffline(MINUTE_MS);
    boiler.turnDial(55);
    await passOffline(5 * MINUTE_MS);

    expect(cloud.state).toMatchObject({ controlMode: 'manual', boilerSetC: 65, activeSetC: 65 });
  });

  test('that could not be put back is written when the owner sets it again', async () => {
    const { clock, cloud, boiler, passOffline } = await setUpPaired();
    const until = toInstant(clock.now() + MINUTE_MS);
    await cloud.run({ type: 'override', payload: { circuit: 'ch', setC: 80, until } });
    boiler.meddleWithNextWrite(keepsOldValue);
    await passOffline(10 * MINUTE_MS);
    expect(cloud.state).toMatchObject({ boilerSetC: 65, activeSetC: 80, activeSource: 'boiler' });

    expect(await cloud.run({ type: 'boilerSet', payload: { setC: 65 } })).toBeNull();
    expect(boiler.settingsC.ch).toBe(65);
  });

  test('is held while the clock is unconfirmed, once a start’s grace has passed', async () => {
    const { rig, clock, boiler } = await inAuto();
    await rig.crash();
    rig.goOffline();
    await rig.start({ isSystemClockSet: false });
    await clock.advance(CLOCK_GRACE_MS - 1);
    expect(boiler.written()).toEqual([55]);

    await clock.advance(90 * MINUTE_MS);
    expect(boiler.written()).toEqual([55, 65]);
    await rig.goOnline();
    expect(boiler.written()).toEqual([55, 65, 75]);
  });
});

describe('a write that fails', () => {
  test('at a boundary is not repeated if the boiler turned it down', async () => {
    const { rig, cloud, boiler, passOffline } = await inAuto();
    boiler.meddleWithNextWrite(keepsOldValue);
    await passOffline(110 * MINUTE_MS);

    expect(boiler.written()).toEqual([55, 75]);
    expect(cloud.state).toMatchObject({ activeSetC: 55, activeSource: 'boiler' });
    expect(rig.troubles).toEqual(['Could not set heating to 75 °C. It kept its value.']);
  });

  test('is not repeated if only its answer was lost', async () => {
    const { boiler, passOffline } = await inAuto();
    boiler.meddleWithNextWrite((write) => write().then(noAnswer));
    await passOffline(110 * MINUTE_MS);
    expect(boiler.written()).toEqual([55, 75]);
  });

  test('is tried twice more where reads show that it never arrived', async () => {
    const { boiler, passOffline } = await inAuto();
    boiler.meddleWithNextWrite(noAnswer, noAnswer, noAnswer, noAnswer);
    await passOffline(61 * MINUTE_MS);
    expect(boiler.written()).toEqual([55, 75]);

    await passOffline(50 * MINUTE_MS);
    expect(boiler.written()).toEqual([55, 75, 75, 75]);
  });

  test('rejects its command, whose other writes are undone', async () => {
    const { cloud, boiler, passOffline } = await setUpPaired();
    boiler.meddleWithNextWrite((write) => write(), keepsOldValue);
    expect(await cloud.run(mode('auto'))).toBe('notConfirmed');

    await passOffline(MINUTE_MS);
    expect(cloud.state.controlMode).toBe('manual');
    expect(boiler.settingsC).toEqual({ ch: 65, dhw: 55 });
    expect(await cloud.run(mode('auto'))).toBeNull();
    expect(boiler.settingsC).toEqual({ ch: 55, dhw: 45 });
  });
});

describe('the daily limit', () => {
  test('outlasts a restart, never keeps the base from coming back, and ends at midnight', async () => {
    const { rig, cloud, boiler, passOffline } = await inAuto({ dailyWriteLimit: 1 });
    await rig.crash();
    await rig.start();
    expect(await cloud.run({ type: 'boilerSet', payload: { setC: 70 } })).toBe('dailyLimit');
    expect(await cloud.run(mode('manual'))).toBeNull();
    expect(boiler.written()).toEqual([55, 65]);

    await passOffline(11 * HOUR_MS);
    expect(await cloud.run({ type: 'boilerSet', payload: { setC: 70 } })).toBeNull();
  });
});

describe('Summer', () => {
  test('turns heating off at its base, and runs the hot water schedule', async () => {
    const { cloud, boiler } = await inAuto();
    await cloud.run(week('dhw', '12:00-18:00@62', 1));
    expect(await cloud.run(mode('summer'))).toBeNull();

    expect(boiler.simulator.plant).toMatchObject({ summer: true, settingsC: { ch: 65, dhw: 62 } });
    expect(cloud.state).toMatchObject({ activeSetC: null, activeDhwSource: 'schedule' });
  });

  test('found at pairing is shown, and runs nothing until a hot water week is saved', async () => {
    const { rig, cloud, boiler } = await setUp();
    boiler.simulator.alter({ summer: true });
    await rig.start();
    expect(cloud.state.controlMode).toBe('summer');
    expect(boiler.writes).toEqual([]);

    await cloud.run(week('dhw', '12:00-18:00@62'));
    expect(boiler.written('dhw')).toEqual([62]);
  });

  test('ended at the panel becomes Manual', async () => {
    const { cloud, boiler } = await setUpPaired();
    await cloud.run(mode('summer'));
    boiler.simulator.alter({ summer: false });
    await eventually(() => expect(cloud.state.controlMode).toBe('manual'));
    expect(boiler.written('dhw')).toEqual([45, 55]);
  });
});

describe('an override', () => {
  const boost = (until: number): CommandAction => ({
    type: 'override',
    payload: { circuit: 'ch', setC: 80, until: toInstant(until), kind: 'boost' },
  });

  test('holds in Manual through a crash, and ends by itself', async () => {
    const { rig, clock, cloud, boiler, passOffline } = await setUpPaired();
    await cloud.run(boost(clock.now() + HOUR_MS));
    await rig.crash();
    await rig.start();
    expect(cloud.state).toMatchObject({
      activeSource: 'override',
      overrides: { ch: { setC: 80 } },
    });

    await passOffline(HOUR_MS);
    expect(boiler.written()).toEqual([80, 65]);
    expect(cloud.state.overrides.ch).toBeNull();
  });

  test('can be cancelled, and cannot end in the past', async () => {
    const { clock, cloud, boiler } = await inAuto();
    expect(await cloud.run(boost(clock.now() - 1))).toBe('expired');
    await cloud.run(boost(clock.now() + HOUR_MS));
    await cloud.run({ type: 'override', payload: { circuit: 'ch', cancel: true } });
    expect(boiler.written()).toEqual([55, 80, 55]);
  });

  test('does not switch on a boiler that is off', async () => {
    const { clock, cloud } = await setUpPaired();
    await cloud.run({ type: 'power', payload: { on: false } });
    await cloud.run(boost(clock.now() + HOUR_MS));
    expect(cloud.state).toMatchObject({ boilerOn: false, activeSetC: null });
  });
});
