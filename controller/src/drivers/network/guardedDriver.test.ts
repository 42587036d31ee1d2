import { COMMAND_DEADLINE_MS } from '@boiler/shared/contract/limits';
import { describe, expect, it } from 'vitest';
import type { BoilerChange } from '../driver.types.ts';
import { ANY_TIME, econetRig, oekofenRig } from '../testing/rigs.ts';
import { MAX_REPLY_BYTES } from './httpLine.ts';

const hotWater = (setC: number): BoilerChange => ({ type: 'setpoint', circuit: 'dhw', setC });
const isWrite = (path: string) => path.includes('=');

describe.each([
  ['ecoNET300', econetRig],
  ['ÖkoFEN', oekofenRig],
])('talking to an %s', (_, rig) => {
  it('sends one request at a time, however many are asked for', async () => {
    const { driver, boiler } = await rig();

    await Promise.all([driver.read(), driver.write(hotWater(47), ANY_TIME), driver.read()]);

    expect(boiler.mostAtOnce).toBe(1);
  });

  it('does not accept or repeat a write that the boiler calls OK and ignores', async () => {
    const { driver, boiler, clock } = await rig();
    boiler.ignoresWrites = true;

    await expect(driver.write(hotWater(47), ANY_TIME)).rejects.toMatchObject({
      fault: 'notConfirmed',
    });
    expect(boiler.writes).toHaveLength(1);
    expect(clock.monotonic()).toBeLessThan(COMMAND_DEADLINE_MS);
  });

  it.each(['hang', 'hangUp', 'cutShort', { status: 404, body: '' }] as const)(
    'reads back, and does not write again, when the answer to a write is lost or odd (%j)',
    async (mishap) => {
      const { driver, boiler } = await rig();
      boiler.mishap = (path) => (isWrite(path) ? mishap : undefined);

      expect((await driver.write(hotWater(47), ANY_TIME)).circuits.dhw.settingC).toBe(47);
      expect(boiler.writes).toHaveLength(1);
    },
  );

  it('gives up within 30 s on a boiler that hangs after a write, and reads on when it is back', async () => {
    const { driver, boiler, clock } = await rig();
    boiler.mishap = () => (boiler.writes.length > 0 ? 'hang' : undefined);

    await expect(driver.write(hotWater(47), ANY_TIME)).rejects.toMatchObject({
      fault: 'unreachable',
    });
    expect(clock.monotonic()).toBeLessThan(COMMAND_DEADLINE_MS);

    boiler.mishap = () => undefined;
    expect((await driver.read()).circuits.dhw.settingC).toBe(47);
    expect(boiler.writes).toHaveLength(1);
  });

  it('asks whether a change is in time after all else, with no wait left', async () => {
    const { driver, boiler, clock } = await rig();
    const asked = { at: NaN, afterRequests: NaN };
    let sentAt = NaN;
    boiler.mishap = (path) => void (isWrite(path) && (sentAt = clock.monotonic()));
    function isInTime() {
      Object.assign(asked, { at: clock.monotonic(), afterRequests: boiler.requests.length });
      return true;
    }

    await Promise.all([driver.read(), driver.write(hotWater(47), { ...ANY_TIME, isInTime })]);

    expect(asked).toEqual({ at: sentAt, afterRequests: boiler.requests.findIndex(isWrite) });
  });

  it('sends no fraction of a degree', async () => {
    const { driver, boiler } = await rig();

    await expect(driver.write(hotWater(47.5), ANY_TIME)).rejects.toMatchObject({
      fault: 'outOfRange',
    });
    expect(boiler.writes).toEqual([]);
  });

  it('takes no oversized reply', async () => {
    const { driver, boiler } = await rig();
    boiler.mishap = () => ({ body: `{"a":"${'x'.repeat(MAX_REPLY_BYTES)}"}` });

    await expect(driver.read()).rejects.toThrow('too large');
  });

  it('abandons what is in flight or waiting when it is closed', async () => {
    const { driver, boiler } = await rig();
    boiler.mishap = () => 'hang';
    boiler.onHang = () => driver.close();

    const outcomes = await Promise.allSettled([
      driver.read(),
      driver.write(hotWater(47), ANY_TIME),
    ]);

    expect(outcomes).toMatchObject(Array(2).fill({ reason: { fault: 'unreachable' } }));
    expect(boiler.requests).toHaveLength(1);
  });

  it('stops reading a write back when it is closed', async () => {
    const { driver, boiler } = await rig();
    boiler.mishap = (path) => (isWrite(path) ? 'hang' : undefined);
    boiler.onHang = () => driver.close();

    await expect(driver.write(hotWater(47), ANY_TIME)).rejects.toThrow('closed');
  });
});
