import { describe, expect, it } from 'vitest';
import { econetRig } from '../testing/rigs.ts';
import { timer } from './testing/fakeEconet.ts';

async function stateWith(curr: object) {
  const { driver, boiler } = await econetRig();
  Object.assign(boiler.curr, curr);
  return driver.read();
}
const readingWith = async (curr: object) => (await stateWith(curr)).reading;

describe('an ecoNET300 reading', () => {
  it('shows a burning boiler to one decimal, and leaves out what is not fitted', async () => {
    const { reading, circuits, summer, burnRateKgH, description } = await stateWith({});

    expect(reading).toEqual({
      boilerTempC: 64.4,
      dhwTempC: 49,
      flueTempC: 131.5,
      outdoorTempC: -4.2,
      roomTempC: null,
      sensors: {},
      powerPct: 57,
      mode: 'work',
      modeText: null,
      boilerOn: true,
      outputs: { feeder: false, fan: true, igniter: false, chPump: true, dhwPump: false },
      ownTimers: [],
      feederSecondsToday: null,
      burntKgToday: null,
      pelletLevelPct: 74,
    });
    expect(circuits.ch).toEqual({ settingC: 68, targetC: 68 });
    expect([summer, burnRateKgH, description.model]).toEqual([false, 1.7, 'ecoMAX860P2-N']);
  });

  it('maps every mode, and keeps the number of one that it does not know', async () => {
    const { driver, boiler } = await econetRig();
    const codes: Record<string, number[]> = {};
    for (let mode = 0; mode <= 27; mode++) {
      boiler.curr.mode = mode;
      const { reading } = await driver.read();
      (codes[reading.mode] ??= []).push(mode);
      expect(reading.boilerOn).toBe(mode !== 0);
    }

    expect(codes).toEqual({
      off: [0],
      standby: [1, 5],
      ignition: [2, 12, 23],
      work: [3, 17],
      supervision: [4, 18],
      cleaning: [6],
      extinguishing: [7],
      alarm: [8],
      other: [9, 10, 11, 13, 14, 15, 16, 19, 20, 21, 22, 24, 25, 26, 27],
    });
    expect((await driver.read()).reading.modeText).toBe('Mode 27');
  });

  it('words another mode as the panel does, where the module says', async () => {
    const { driver, boiler } = await econetRig();
    boiler.curr.mode = 22;
    expect((await driver.read()).reading.modeText).toBe('Chimney sweep');

    boiler.values[1792] = 2;
    expect((await driver.read()).reading.modeText).toBe('KOMINIARZ');
  });

  it('loses only the values that cannot be true', async () => {
    const reading = await readingWith({ tempCWU: 999, tempBack: -246.9, boilerPower: 255 });

    expect(reading).toMatchObject({ boilerTempC: 64.4, dhwTempC: null, powerPct: null });
    expect(reading.sensors).toEqual({});
  });

  it('does not call an output off because its key is missing', async () => {
    const { outputs } = await readingWith({ fanWorks: undefined, feederWorks: null, fan: false });

    expect(outputs).toEqual({ igniter: false, chPump: true, dhwPump: false });
  });

  it('counts only the mixers and room panels that exist', async () => {
    const reading = await readingWith({
      mixerTemp1: null,
      mixerPumpWorks1: true,
      mixerTemp2: 33.33,
      mixerPumpWorks2: false,
      tempUpperBuffer: 70,
      ecoSterMode1: 255,
      ecoSterTemp1: 0,
      ecoSterMode2: 2,
      ecoSterTemp2: 21.46,
    });

    expect(reading.sensors).toEqual({ mixer2: 33.3, bufferTop: 70 });
    expect([reading.outputs.mixer, reading.roomTempC]).toEqual([false, 21.5]);
  });

  it.each([
    [100, 100],
    [118, 17],
    [188, 87],
    [201, 100],
    [202, null],
    [255, null],
    [null, null],
    [0, null],
  ])('takes fuel level %s as %s', async (fuelLevel, percent) => {
    expect((await readingWith({ fuelLevel })).pelletLevelPct).toBe(percent);
  });

  it('believes an empty hopper once it has seen fuel in it', async () => {
    const { driver, boiler } = await econetRig();
    await driver.read();
    boiler.curr.fuelLevel = 0;

    expect((await driver.read()).reading.pelletLevelPct).toBe(0);
  });

  it('names the circuits whose own timer is on, and tells its target from the setting', async () => {
    const { driver, boiler } = await econetRig();
    boiler.system.schedules = {
      ecomaxSchedules: { boilerTZ: timer(1), cwuTZ: timer(0), thermostat1TZ: timer(-1) },
    };
    boiler.curr.tempCOSet = 58;
    const { reading, circuits } = await driver.read();

    expect(reading.ownTimers).toEqual(['ch']);
    expect(circuits.ch).toEqual({ settingC: 68, targetC: 58 });
  });
});

describe('the ecoNET300 alarm log', () => {
  it('has open and closed entries, with codes of either type and the boiler’s own words', async () => {
    const { driver, boiler } = await econetRig();
    boiler.alarms.unshift({ code: '7', fromDate: '2132-07-20 08:59:41', toDate: null });
    boiler.alarmNames[7] = 'Alarm 5\\nNieudana próba';

    expect((await driver.read()).alarms).toMatchObject([
      {
        code: 7,
        text: 'Nieudana próba (panel no. 5)',
        advice: expect.stringContaining('pellets'),
        active: true,
        resettable: false,
        raisedLocal: '2132-07-20T08:59:41',
        clearedLocal: null,
      },
      { code: 0, text: 'Mains power was lost', active: false, clearedLocal: '2026-11-02T03:12:30' },
    ]);
  });

  it.each([
    ['ecoMAX860P3-O', 'No fuel'],
    ['ecoMAX810P-L', 'Alarm 54'],
  ])('explains a high code only for the models that it is known on: %s', async (model, text) => {
    const { driver, boiler } = await econetRig();
    boiler.system.controllerID = model;
    boiler.raiseAlarm(54, '2027-01-11 12:00:00');

    expect((await driver.read()).alarms![0]!.text).toBe(text);
  });

  it('is read at once when the mode changes, and otherwise every half minute', async () => {
    const { driver, boiler, clock } = await econetRig();
    await driver.read();
    boiler.raiseAlarm(2, '2027-01-11 12:00:00');
    expect((await driver.read()).alarms![0]!.active).toBe(true);

    boiler.alarms[0]!.toDate = '2027-01-11 12:00:10';
    expect((await driver.read()).alarms![0]!.active).toBe(true);
    await clock.advance(30_000);
    expect((await driver.read()).alarms![0]!.active).toBe(false);
  });

  it('is "not read", and not empty, when its reply breaks off', async () => {
    const { driver, boiler, clock } = await econetRig();
    await driver.read();
    boiler.mishap = (path) => (path.endsWith('sysParams') ? 'cutShort' : undefined);
    await clock.advance(30_000);

    expect(await driver.read()).toMatchObject({ alarms: null, reading: { boilerTempC: 64.4 } });
  });
});
