import { CIRCUITS } from '@boiler/shared/contract/common';
import { ManualClock } from '@boiler/shared/testing/manualClock';
import { describe, expect, it } from 'vitest';
import type { BoilerChange, BoilerState, Driver } from './driver.types.ts';
import type { RealDriverName } from './realDrivers.ts';
import { SimulatorDriver } from './simulator/simulator.driver.ts';
import { expectWithinContract } from './testing/contract.ts';
import { ANY_TIME, econetRig, oekofenRig } from './testing/rigs.ts';

interface Subject {
  driver: Driver;
  setHotWaterAtPanel(setC: number): void;
  /** Each call is another occurrence of one fault. */
  raiseAlarm(hour: number): Promise<void> | void;
  unplug(): Promise<void> | void;
}

const SUBJECTS: Record<RealDriverName | 'simulator', () => Promise<Subject>> = {
  async simulator() {
    const driver = new SimulatorDriver({ clock: new ManualClock() });
    return {
      driver,
      setHotWaterAtPanel: (dhw) => driver.alter({ settingsC: { ...driver.plant.settingsC, dhw } }),
      raiseAlarm: () => driver.raiseAlarm({ code: 7, text: 'No', advice: null, resettable: true }),
      unplug: () => void (driver.answering = false),
    };
  },
  async econet300() {
    const { driver, boiler, clock } = await econetRig();
    return {
      driver,
      setHotWaterAtPanel: (setC) => boiler.set(1281, setC),
      raiseAlarm(hour) {
        boiler.raiseAlarm(7, `2027-01-11 ${hour}:00:00`);
        return clock.advance(30_000);
      },
      unplug: () => boiler.stop(),
    };
  },
  async oekofen() {
    const { driver, boiler } = await oekofenRig();
    return {
      driver,
      setHotWaterAtPanel: (setC) => void (boiler.sections.ww1!.temp_max_set = setC * 10),
      raiseAlarm: (hour) => boiler.raiseAlarm(`11-01-2027 ${hour}:00:00|Fault[7]`),
      unplug: () => boiler.stop(),
    };
  },
};

const hotWater = (setC: number): BoilerChange => ({ type: 'setpoint', circuit: 'dhw', setC });
const activeKeys = ({ alarms }: BoilerState) => alarms!.filter((a) => a.active).map((a) => a.key);
const settingsOf = ({ circuits, summer, reading }: BoilerState) => ({
  ch: circuits.ch.settingC,
  dhw: circuits.dhw.settingC,
  summer,
  on: reading.boilerOn,
});

describe.each(Object.entries(SUBJECTS))('the %s driver', (_, start) => {
  it('reads a state that the server takes, and changes nothing by reading', async () => {
    const { driver } = await start();
    const first = await driver.read();
    const second = await driver.read();

    expectWithinContract(first);
    expect(first.reading.boilerTempC).not.toBeNull();
    expect(settingsOf(second)).toEqual(settingsOf(first));
    expect(second.fingerprint).toBe(first.fingerprint);
  });

  it('declares a range for just the circuits that it can set', async () => {
    const { driver } = await start();
    const { ranges, unsupported } = (await driver.read()).description.capabilities;

    expect(ranges.ch === null).toBe('boilerSet' in unsupported);
    expect(ranges.dhw === null).toBe('dhwSet' in unsupported);
    for (const circuit of CIRCUITS) {
      expect(ranges[circuit] === null).toBe(`${circuit}Schedule` in unsupported);
    }
  });

  it.each([
    ['power', { type: 'power', on: false }, { on: false }],
    ['summer', { type: 'summer', on: true }, { summer: true }],
    ['boilerSet', { type: 'setpoint', circuit: 'ch', setC: 61 }, { ch: 61 }],
    ['dhwSet', hotWater(47), { dhw: 47 }],
  ] as const)(
    'changes %s and nothing else, or has said that it cannot',
    async (feature, change, effect) => {
      const { driver } = await start();
      const before = await driver.read();
      const writing = driver.write(change, { ...ANY_TIME, fingerprint: before.fingerprint });

      if (before.description.capabilities.unsupported[feature]) {
        await expect(writing).rejects.toMatchObject({ fault: 'unsupported' });
        expect(settingsOf(await driver.read())).toEqual(settingsOf(before));
      } else {
        expect(settingsOf(await writing)).toEqual({ ...settingsOf(before), ...effect });
        expect(settingsOf(await driver.read())).toEqual({ ...settingsOf(before), ...effect });
      }
    },
  );

  it('holds both ends of its range, and refuses what lies beyond', async () => {
    const { driver } = await start();
    const { min, max } = (await driver.read()).description.capabilities.ranges.dhw!;

    for (const setC of [min, max]) {
      expect((await driver.write(hotWater(setC), ANY_TIME)).circuits.dhw.settingC).toBe(setC);
    }
    for (const setC of [min - 1, max + 1, NaN]) {
      await expect(driver.write(hotWater(setC), ANY_TIME)).rejects.toMatchObject({
        fault: 'outOfRange',
      });
    }
    expect((await driver.read()).circuits.dhw.settingC).toBe(max);
  });

  it.each([
    ['expired', { isInTime: () => false }],
    ['wrongBoiler', { fingerprint: 'another boiler' }],
  ])('writes nothing when the change is %s', async (fault, conditions) => {
    const { driver } = await start();
    const before = await driver.read();

    await expect(driver.write(hotWater(47), { ...ANY_TIME, ...conditions })).rejects.toMatchObject({
      fault,
    });
    expect(settingsOf(await driver.read())).toEqual(settingsOf(before));
  });

  it('shows a change at the panel in its next read', async () => {
    const subject = await start();
    await subject.driver.read();
    subject.setHotWaterAtPanel(59);

    expect((await subject.driver.read()).circuits.dhw.settingC).toBe(59);
  });

  it('keeps one key for an alarm, and gives its next occurrence another', async () => {
    const subject = await start();
    expect(activeKeys(await subject.driver.read())).toEqual([]);

    await subject.raiseAlarm(10);
    const first = activeKeys(await subject.driver.read());
    await subject.raiseAlarm(11);
    const both = await subject.driver.read();

    expect(first).toHaveLength(1);
    expect(activeKeys(both)).toHaveLength(2);
    expect(activeKeys(both)).toContain(first[0]);
    expectWithinContract(both);
  });

  it('clears an alarm only if it calls it resettable', async () => {
    const subject = await start();
    await subject.raiseAlarm(10);
    const { key, resettable } = (await subject.driver.read()).alarms!.find((a) => a.active)!;

    const [outcome] = await Promise.allSettled([
      subject.driver.write({ type: 'clearAlarm', key }, ANY_TIME),
    ]);

    expect(outcome.status).toBe(resettable ? 'fulfilled' : 'rejected');
    expect(activeKeys(await subject.driver.read())).toEqual(resettable ? [] : [key]);
  });

  it('fails when the boiler is gone, and does not repeat its last reading', async () => {
    const subject = await start();
    await subject.driver.read();
    await subject.unplug();

    await expect(subject.driver.read()).rejects.toMatchObject({ name: 'BoilerError' });
    await expect(subject.driver.write(hotWater(47), ANY_TIME)).rejects.toMatchObject({
      name: 'BoilerError',
    });
  });
});
