import { DAY_MS, HOUR_MS, MINUTE_MS } from '@boiler/shared/clock';
import { reportSchema } from '@boiler/shared/contract/link';
import { ManualClock } from '@boiler/shared/testing/manualClock';
import { describe, expect, test } from 'vitest';
import { pastWeek } from './pastWeek.ts';
import { SimulatorDriver } from './simulator.driver.ts';
import { IGNITION_FAILURE } from './simulator.types.ts';

const ANY_TIME = { isInTime: () => true, fingerprint: null };

function setUp(scripted = false) {
  const clock = new ManualClock();
  const simulator = new SimulatorDriver({ clock, scripted });
  const reading = async () => (await simulator.read()).reading;

  async function modesOver(durationMs: number) {
    const modes = [(await reading()).mode];
    for (let ms = 0; ms < durationMs; ms += MINUTE_MS) {
      await clock.advance(MINUTE_MS);
      modes.push((await reading()).mode);
    }
    return modes.filter((mode, index) => mode !== modes[index - 1]);
  }
  return { simulator, reading, modesOver };
}

test('it starts burning, with every sensor, and stays at work for hours', async () => {
  const { reading, modesOver } = setUp();
  const first = await reading();
  expect(first).toMatchObject({ boilerOn: true, sensors: { return: expect.any(Number) } });
  expect([first.dhwTempC, first.flueTempC, first.outdoorTempC, first.roomTempC]).not.toContain(
    null,
  );
  expect(await modesOver(2 * HOUR_MS)).toEqual(['work']);
});

test.each([45, 65, 80])('its water follows a setting of %i', async (setC) => {
  const { simulator, reading, modesOver } = setUp();
  await simulator.write({ type: 'setpoint', circuit: 'dhw', setC: 35 }, ANY_TIME);
  await simulator.write({ type: 'setpoint', circuit: 'ch', setC }, ANY_TIME);
  await modesOver(4 * HOUR_MS);
  expect(Math.abs((await reading()).boilerTempC! - setC)).toBeLessThan(4);
});

test('switched off it burns out and cools, and switched on it lights', async () => {
  const { simulator, modesOver } = setUp();
  await simulator.write({ type: 'power', on: false }, ANY_TIME);
  expect(await modesOver(HOUR_MS)).toEqual(['extinguishing', 'off']);
  await simulator.write({ type: 'power', on: true }, ANY_TIME);
  expect(await modesOver(10 * MINUTE_MS)).toEqual(['ignition', 'work']);
});

test('an alarm stops it until it is cleared', async () => {
  const { simulator, reading, modesOver } = setUp();
  simulator.raiseAlarm(IGNITION_FAILURE);
  expect(await modesOver(HOUR_MS)).toEqual(['alarm']);
  expect(await reading()).toMatchObject({ powerPct: 0, outputs: { feeder: false } });

  await simulator.write({ type: 'clearAlarm', key: simulator.plant.alarms[0]!.key }, ANY_TIME);
  expect(await modesOver(10 * MINUTE_MS)).toEqual(['ignition', 'work']);
});

test('scripted, it has no level sensor and burns pellets only when told', async () => {
  const { simulator, reading, modesOver } = setUp(true);
  simulator.alter({ feederSeconds: 3000 });
  await modesOver(DAY_MS);
  expect(await reading()).toMatchObject({ feederSecondsToday: 3000, pelletLevelPct: null });
});

describe('the past week', () => {
  const now = Date.parse('2027-01-11T16:48:00+01:00');
  const { reports } = pastWeek(now, 'Europe/Warsaw');
  const states = reports.map(({ state }) => state);

  test('is seven days of valid backlog, in every mode of a working boiler', () => {
    expect(reports.every((report) => reportSchema.parse(report).backlog)).toBe(true);
    expect(now - reports[0]!.at).toBe(7 * DAY_MS);
    expect([...new Set(states.map(({ mode }) => mode))]).toEqual(
      expect.arrayContaining(['ignition', 'work', 'supervision', 'cleaning', 'extinguishing']),
    );
  });

  test('burns 20 to 35 kg a day, keeps the house warm, and never runs low', () => {
    const counts = states.map((state) => state.feederSecondsToday!);
    const seconds = counts.reduce(
      (sum, count, i) => sum + Math.max(0, count - (counts[i - 1] ?? 0)),
    );
    const kgADay = (seconds * 10) / 1000 / 7;
    expect(kgADay).toBeGreaterThan(20);
    expect(kgADay).toBeLessThan(35);
    expect(states.every(({ roomTempC }) => roomTempC! > 18 && roomTempC! < 24)).toBe(true);
    expect(Math.min(...states.map((state) => state.pelletLevelPct!))).toBeGreaterThan(20);
  });
});
