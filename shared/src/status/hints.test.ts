import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../clock.ts';
import type { OperatingState } from '../contract/status.ts';
import { sampleState } from '../testing/samples.ts';
import { NO_HINTS, stepHints } from './hints.ts';

type Changes = Partial<OperatingState>;

const hintsAfter = (readings: Changes[], everyMinutes = 1) =>
  readings.reduce(
    (memory, changes, index) =>
      stepHints(memory, sampleState(changes), index * everyMinutes * MINUTE_MS),
    NO_HINTS,
  ).hints;

const repeat = (count: number, ...readings: Changes[]) =>
  Array.from({ length: count }, () => readings).flat();

describe('frost risk', () => {
  const off = { boilerOn: false, mode: 'off' } as const;

  it.each<[Changes, boolean]>([
    [{ ...off, outdoorTempC: 0 }, true],
    [{ controlMode: 'summer', outdoorTempC: -5 }, true],
    [{ ...off, outdoorTempC: null, roomTempC: 4 }, true],
    [{ ...off, outdoorTempC: null, boilerTempC: 4 }, true],
    [{ ...off, outdoorTempC: 0.1 }, false],
    [{ ...off, outdoorTempC: null, roomTempC: null, boilerTempC: null }, false],
    [{ outdoorTempC: -25 }, false],
  ])('for %o is %s', (reading, atRisk) => {
    expect(hintsAfter([reading])).toEqual(atRisk ? ['frostRisk'] : []);
  });

  it('holds through a slight thaw and ends with a real one', () => {
    const outdoors = (...temps: number[]) => temps.map((temp) => ({ ...off, outdoorTempC: temp }));
    expect(hintsAfter(outdoors(-1, 2))).toEqual(['frostRisk']);
    expect(hintsAfter(outdoors(-1, 4, 2))).toEqual([]);
  });

  it('holds for ten minutes while the sensor gives no reading, unless the boiler heats again', () => {
    const frost = { ...off, outdoorTempC: -8 };
    const unread = { ...off, outdoorTempC: null };
    expect(hintsAfter([frost, ...repeat(10, unread)])).toEqual(['frostRisk']);
    expect(hintsAfter([frost, ...repeat(11, unread)])).toEqual([]);
    expect(hintsAfter([frost, { outdoorTempC: null }])).toEqual([]);
  });
});

describe('on but cold', () => {
  const cold = { boilerTempC: 25 };

  it('takes a whole hour', () => {
    expect(hintsAfter(repeat(60, cold))).toEqual([]);
    expect(hintsAfter(repeat(61, cold))).toEqual(['onButCold']);
  });

  it('starts the hour again after a warm reading or a long silence', () => {
    expect(hintsAfter([...repeat(61, cold), {}, cold])).toEqual([]);
    expect(hintsAfter([cold, cold], 120)).toEqual([]);
  });

  it('counts on through a sensor that drops out for up to ten minutes', () => {
    const unread = { boilerTempC: null };
    expect(hintsAfter(repeat(31, cold, unread))).toEqual(['onButCold']);
    expect(hintsAfter([...repeat(61, cold), ...repeat(11, unread)])).toEqual([]);
    expect(hintsAfter([...repeat(55, cold), ...repeat(9, unread)])).toEqual([]);
  });

  it.each<Changes>([
    { boilerOn: false, outdoorTempC: 15 },
    { activeSetC: null },
    { activeSetC: 35 },
    { boilerTempC: null },
  ])('does not apply with %o', (changes) => {
    expect(hintsAfter(repeat(90, { ...cold, ...changes }))).toEqual([]);
  });
});

describe('many ignitions', () => {
  const cycle: Changes[] = [{ mode: 'ignition' }, { mode: 'ignition' }, { mode: 'work' }];

  it('counts starts and not readings', () => {
    expect(hintsAfter(repeat(7, ...cycle), 10)).toEqual([]);
    expect(hintsAfter(repeat(8, ...cycle), 10)).toEqual(['manyIgnitions']);
  });

  it('lets a start an hour pass, and ends once the burner runs steadily', () => {
    expect(hintsAfter(repeat(24, ...cycle), 20)).toEqual([]);
    expect(hintsAfter([...repeat(8, ...cycle), ...repeat(6, {})], 10)).toEqual([]);
  });
});
