import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS, toInstant } from '../clock.ts';
import { emptyWeek } from '../contract/schedule.ts';
import { shownSetpoint } from '../rules/units.ts';
import { nextChange, targetAt, type Plan } from './target.ts';
import { anyValidWeek, everyDay, weekWith } from './testing/weeks.ts';

const heating = (changes: Partial<Plan> = {}): Plan => ({
  circuit: 'ch',
  days: everyDay('06:00-08:00'),
  baseC: 70,
  range: { min: 35, max: 85 },
  controlMode: 'auto',
  override: null,
  timeZone: 'Europe/Warsaw',
  ...changes,
});
const hotWater = (changes: Partial<Plan> = {}) =>
  heating({ circuit: 'dhw', baseC: 55, range: { min: 20, max: 70 }, ...changes });

const NOON = '2027-01-11T12:00+01:00';
const valueAt = (plan: Plan, instant: string) => targetAt(plan, Date.parse(instant))?.setC;

function changeAfter(plan: Plan, instant: string) {
  const change = nextChange(plan, Date.parse(instant));
  return change && [toInstant(change.at), change.setC, change.source];
}

describe('the target', () => {
  test.each([
    ['05:59', 60, 'gap'],
    ['06:00', 75, 'schedule'],
    ['07:59', 75, 'schedule'],
    ['08:00', 60, 'gap'],
  ])('of 06:00–08:00 at %s is %i', (time, setC, source) => {
    expect(targetAt(heating(), Date.parse(`2027-01-11T${time}+01:00`))).toEqual({ setC, source });
  });

  test('is clamped to the range that the controller declares', () => {
    const [lowest, highest] = [everyDay('00:00-24:00@5'), everyDay('00:00-24:00@85')];
    expect(valueAt(heating({ days: lowest }), NOON)).toBe(35);
    expect(valueAt(heating({ days: highest }), NOON)).toBe(85);
    expect(valueAt(hotWater({ days: lowest }), NOON)).toBe(20);
    expect(valueAt(hotWater({ days: highest }), NOON)).toBe(70);
  });

  test('in a gap is the circuit’s own setpoint minus 10, within its range', () => {
    expect(valueAt(heating({ baseC: 80 }), NOON)).toBe(70);
    expect(valueAt(heating({ baseC: 50 }), NOON)).toBe(40);
    expect(valueAt(hotWater(), NOON)).toBe(45);
    expect(valueAt(heating({ range: { min: 65, max: 85 } }), NOON)).toBe(65);
    expect(shownSetpoint(valueAt(heating(), NOON)!, 'F')).toBe(140);
  });

  test('follows the boiler’s zone', () => {
    const days = weekWith({ 0: '06:00-08:00' });
    expect(valueAt(heating({ days }), '2027-01-11T05:30Z')).toBe(75);
    expect(valueAt(heating({ days, timeZone: 'Europe/Lisbon' }), '2027-01-11T05:30Z')).toBe(60);
  });

  test('passes from Sunday into Monday', () => {
    const plan = heating({ days: weekWith({ 6: '22:00-24:00' }) });
    expect(valueAt(plan, '2027-01-10T22:59Z')).toBe(75);
    expect(valueAt(plan, '2027-01-10T23:00Z')).toBe(60);
  });

  test('in Manual is the setpoint, and never changes', () => {
    const plan = heating({ controlMode: 'manual' });
    expect(targetAt(plan, Date.parse(NOON))).toEqual({ setC: 70, source: 'manual' });
    expect(changeAfter(plan, NOON)).toBeNull();
  });

  test('in Summer is none for heating, even with an override, and the schedule’s for hot water', () => {
    const override = { setC: 80, until: '2027-01-12T00:00:00Z' };
    expect(targetAt(heating({ controlMode: 'summer', override }), Date.parse(NOON))).toBeNull();
    expect(changeAfter(heating({ controlMode: 'summer', override }), NOON)).toBeNull();
    expect(valueAt(hotWater({ controlMode: 'summer' }), NOON)).toBe(45);
  });

  test.each([
    ['auto', 75, 'schedule'],
    ['manual', 70, 'manual'],
  ] as const)('in %s is an override’s until it ends', (controlMode, setC, source) => {
    const until = '2027-01-13T06:00:00.000Z';
    const plan = heating({ controlMode, override: { setC: 50, until } });
    expect(targetAt(plan, Date.parse(NOON))).toEqual({ setC: 50, source: 'override' });
    expect(changeAfter(plan, NOON)).toEqual([until, setC, source]);
    expect(targetAt(plan, Date.parse(until))).toEqual({ setC, source });
  });
});

describe('the next change', () => {
  test('falls on the minute', () => {
    expect(changeAfter(heating(), '2027-01-11T04:59:59.999Z')).toEqual([
      '2027-01-11T05:00:00.000Z',
      75,
      'schedule',
    ]);
  });

  test('passes over midnight and over touching intervals that hold the same value', () => {
    const days = weekWith({ 6: '20:00-22:00 22:00-24:00', 0: '00:00-06:00' });
    expect(changeAfter(heating({ days }), '2027-01-10T20:00Z')).toEqual([
      '2027-01-11T05:00:00.000Z',
      60,
      'gap',
    ]);
  });

  test('is none in a week that holds one value', () => {
    expect(changeAfter(heating({ days: emptyWeek() }), NOON)).toBeNull();
    expect(changeAfter(heating({ days: everyDay('00:00-24:00') }), NOON)).toBeNull();
  });
});

describe('when the clocks change', () => {
  test.each([
    ['2027-03-28', '02:00-03:00', 0],
    ['2027-03-28', '02:30-04:00', 60],
    ['2027-10-31', '02:00-03:00', 120],
    ['2027-10-31', '02:30-04:00', 120],
  ])('on %s, %s runs for %i minutes', (date, sunday, minutes) => {
    const plan = heating({ days: weekWith({ 6: sunday }) });
    const from = Date.parse(date) - 6 * HOUR_MS;
    const night = Array.from({ length: 720 }, (_, minute) => from + minute * MINUTE_MS);
    expect(night.filter((instant) => targetAt(plan, instant)?.setC === 75)).toHaveLength(minutes);
  });

  test('repeated minutes run twice', () => {
    const plan = heating({ days: weekWith({ 6: '02:30-04:00' }) });
    const values = ['00:45', '01:15', '01:45'].map((time) => valueAt(plan, `2027-10-31T${time}Z`));
    expect(values).toEqual([75, 60, 75]);
    expect(changeAfter(plan, '2027-10-31T00:45Z')).toEqual(['2027-10-31T01:00:00.000Z', 60, 'gap']);
  });

  test('a skipped interval next runs a week later', () => {
    const plan = heating({ days: weekWith({ 6: '02:00-03:00' }) });
    expect(changeAfter(plan, '2027-03-21T12:00Z')?.[0]).toBe('2027-04-04T00:00:00.000Z');
  });
});

describe('against a minute-by-minute table', () => {
  const TABLE_MINUTES = 48 * 60;

  /** Reads the wall clock as text, so that it shares no arithmetic with the code under test. */
  function readClocks(timeZone: string, from: string) {
    const format = new Intl.DateTimeFormat('en-GB', {
      timeZone,
      weekday: 'short',
      hour: '2-digit',
      minute: '2-digit',
    });
    const clocks = Array.from({ length: TABLE_MINUTES }, (_, minute) => {
      const instant = Date.parse(from) + minute * MINUTE_MS;
      const shown = format.format(instant);
      const day = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'].indexOf(shown.slice(0, 3));
      return { instant, day, time: shown.slice(-5) };
    });
    return { timeZone, clocks };
  }

  const stretches = [
    readClocks('Europe/Warsaw', '2027-03-27'),
    readClocks('Europe/Warsaw', '2027-10-30'),
    readClocks('America/St_Johns', '2027-03-13'),
    readClocks('America/New_York', '2027-11-06'),
    // Santiago changes its clocks at midnight, and Lord Howe Island by half an hour.
    readClocks('America/Santiago', '2027-04-03'),
    readClocks('America/Santiago', '2027-09-04'),
    readClocks('Australia/Lord_Howe', '2027-04-03'),
    readClocks('Australia/Lord_Howe', '2027-10-02'),
    readClocks('Asia/Kathmandu', '2027-01-10'),
    readClocks('Pacific/Kiritimati', '2027-12-30'),
  ];

  test('every target and every change agrees', () => {
    const anyStretch = fc.nat(stretches.length - 1);
    const property = fc.property(anyValidWeek, anyStretch, (days, stretch) => {
      const { timeZone, clocks } = stretches[stretch]!;
      const plan = heating({ days, timeZone });
      const table = clocks.map(({ day, time }) => {
        const found = days[day]!.find(({ start, end }) => start <= time && time < end);
        return found ? `schedule ${Math.max(35, found.setC)}` : 'gap 60';
      });
      const targets = clocks.map(({ instant }) => targetAt(plan, instant)!);
      expect(targets.map(({ source, setC }) => `${source} ${setC}`)).toEqual(table);

      const changes = [];
      let change = nextChange(plan, clocks[0]!.instant);
      for (; change && change.at <= clocks.at(-1)!.instant; change = nextChange(plan, change.at)) {
        changes.push([change.at, `${change.source} ${change.setC}`]);
      }
      expect(changes).toEqual(
        table.flatMap((value, minute) =>
          minute > 0 && value !== table[minute - 1] ? [[clocks[minute]!.instant, value]] : [],
        ),
      );
    });
    fc.assert(property, { numRuns: 60 });
  });
});
