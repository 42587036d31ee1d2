import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addInterval, changedDays, copyDay, gapsOf, proposedInterval, stepped } from './edit.ts';
import { canScald, staysLukewarm } from './hotWater.ts';
import { STARTERS, starterWeek } from './starters.ts';
import { anyDay, anyValidWeek, intervals, weekWith } from './testing/weeks.ts';
import { faultsOf } from './validate.ts';
import { describeSpan, WEEKDAYS } from './wallTime.ts';

describe('Add', () => {
  test.each([
    ['', '06:00-08:00@70'],
    ['06:00-08:00@62', '16:00-22:00@62'],
    ['06:00-08:00 16:00-22:00@68', '11:00-13:00@68'],
    ['07:00-23:00', '02:00-04:00'],
    ['00:00-12:10 12:40-24:00', '12:10-12:40'],
    ['00:00-24:00', ''],
    ['01:00-02:00 02:00-03:00 03:00-04:00 04:00-05:00 09:00-10:00 10:00-11:00', ''],
  ])('to "%s" proposes "%s"', (day, proposed) => {
    expect(proposedInterval(intervals(day), 70)).toEqual(intervals(proposed)[0] ?? null);
  });

  test('never makes a fault', () => {
    fc.assert(
      fc.property(anyValidWeek, anyDay, (week, day) => {
        const proposed = proposedInterval(week[day]!, 70);
        fc.pre(proposed !== null);
        expect(faultsOf(addInterval(week, day, proposed))).toEqual([]);
      }),
    );
  });
});

test.each([
  ['06:00-08:00', 'start', 1, '06:15'],
  ['06:07-08:00', 'start', 1, '06:15'],
  ['06:07-08:00', 'start', -1, '06:00'],
  ['22:00-23:45', 'end', 1, '24:00'],
  ['22:00-24:00', 'end', 1, null],
  ['00:00-08:00', 'start', -1, null],
  ['07:45-08:00', 'start', 1, null],
  ['06:00-06:00', 'end', 1, '06:15'],
  ['22:00-06:00', 'end', -1, '05:45'],
  ['23:45-06:00', 'start', 1, null],
  ['06:00-08:00@84', 'setC', 1, 85],
  ['06:00-08:00@85', 'setC', 1, null],
  ['06:00-08:00@5', 'setC', -1, null],
] as const)('stepping %s by its %s, %i, gives %s', (text, part, direction, value) => {
  expect(stepped(intervals(text)[0]!, part, direction)?.[part] ?? null).toBe(value);
});

test('the gaps are what no interval covers, whatever faults the day has', () => {
  const day = intervals('16:00-24:00 06:00-10:00 07:00-08:00 12:00-03:00');
  expect(gapsOf(day).map(describeSpan)).toEqual(['00:00–06:00', '10:00–16:00']);
});

test('copying replaces the chosen days and no others', () => {
  const week = weekWith({ 0: '05:00-06:00', 3: '06:00-08:00', 6: '09:00-10:00' });
  const copied = copyDay(week, 3, WEEKDAYS);
  expect(changedDays(week, copied)).toEqual([0, 1, 2, 4]);
  expect(copied[0]).toEqual(intervals('06:00-08:00'));
});

test('the order of a day’s intervals is no change', () => {
  const [before, after] = ['06:00-08:00 16:00-22:00', '16:00-22:00 06:00-08:00'];
  expect(changedDays(weekWith({ 1: before }), weekWith({ 1: after }))).toEqual([]);
});

test.each(STARTERS)('the starter %s is valid, and stays at or below the setpoint', (starter) => {
  const week = starterWeek(starter, 55, { min: 52, max: 70 });
  const values = week.flat().map(({ setC }) => setC);
  expect(faultsOf(week)).toEqual([]);
  expect(Math.max(...values)).toBe(55);
  expect(Math.min(...values)).toBeGreaterThanOrEqual(52);
});

test('advice on hot water goes by what runs, not by what was typed', () => {
  const [wide, narrow] = [70, 55].map((max) => ({ min: 20, max }));
  expect([canScald(65, wide!), canScald(66, wide!), canScald(85, narrow!)]).toEqual([
    false,
    true,
    false,
  ]);
  expect(staysLukewarm(weekWith({ 6: '06:00-08:00@59' }), wide!)).toBe(true);
  expect(staysLukewarm(weekWith({ 6: '06:00-08:00@60' }), wide!)).toBe(false);
  expect(staysLukewarm(weekWith({ 6: '06:00-08:00@60' }), narrow!)).toBe(true);
});
