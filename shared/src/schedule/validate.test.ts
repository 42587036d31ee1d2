import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { anyValidWeek, intervals, weekWith } from './testing/weeks.ts';
import { describeFault, faultsOf, faultsOfDay } from './validate.ts';

const SEVEN = '01:00-02:00 03:00-04:00 05:00-06:00 07:00-08:00 09:00-10:00 11:00-12:00 13:00-14:00';

describe('a day', () => {
  test.each([
    ['06:00-08:00 07:30-09:00', ['overlap']],
    ['06:00-08:00 08:00-09:00', []],
    ['16:00-22:00 06:00-08:00', []],
    ['22:00-24:00', []],
    ['00:00-24:00', []],
    ['22:00-06:00', ['crossesMidnight']],
    ['06:00-06:00', ['noLength']],
    ['24:00-24:00', ['noLength']],
    ['06:00-22:00 07:00-08:00 12:00-13:00', ['overlap', 'overlap']],
    [SEVEN, ['tooMany']],
  ])('%s has the faults %j', (day, kinds) => {
    expect(faultsOfDay(intervals(day)).map(({ kind }) => kind)).toEqual(kinds);
  });

  test('an overlap names both intervals, the earlier first, and the time that they share', () => {
    expect(faultsOfDay(intervals('07:30-09:00 06:00-08:00'))).toEqual([
      { kind: 'overlap', first: 1, second: 0, span: { start: 450, end: 480 } },
    ]);
  });
});

describe('a week', () => {
  test('each fault is described with its day', () => {
    const week = weekWith({
      0: '06:00-08:00 07:30-09:00',
      2: '06:00-06:00',
      4: SEVEN,
      6: '22:00-06:00',
    });
    expect(faultsOf(week).map(describeFault)).toEqual([
      'Monday: two intervals overlap at 07:30–08:00',
      'Wednesday: 06:00–06:00 must start before it ends',
      'Friday: a day has at most 6 intervals',
      'Sunday: 22:00–06:00 crosses midnight. End it at 24:00 and start the rest at 00:00 on the next day',
    ]);
  });

  test('intervals that lie apart or touch are valid in any order', () => {
    fc.assert(
      fc.property(anyValidWeek, (week) => {
        expect(faultsOf(week.map((day) => [...day].reverse()))).toEqual([]);
      }),
    );
  });
});
