import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Interval, Week } from '../contract/schedule.ts';
import { changedDays } from './edit.ts';
import { fixesFor } from './fixes.ts';
import { anyWeek, weekWith } from './testing/weeks.ts';
import { faultsOf } from './validate.ts';
import { dayAfter } from './wallTime.ts';

const written = ({ start, end, setC }: Interval) => `${start}-${end}@${setC}`;

const offersFor = (week: Week) =>
  fixesFor(week, faultsOf(week)[0]!).map(({ kind, result }) =>
    [kind, ...result.map(written)].join(' '),
  );

test.each([
  [
    '06:00-08:00@75 07:30-09:00@68',
    ['endFirstEarlier 06:00-07:30@75', 'startSecondLater 08:00-09:00@68', 'merge 06:00-09:00@75'],
  ],
  [
    '06:00-22:00@62 07:00-08:00@75',
    [
      'makeRoom 06:00-07:00@62 08:00-22:00@62',
      'endFirstEarlier 06:00-07:00@62',
      'merge 06:00-22:00@75',
    ],
  ],
  ['06:00-08:00 06:00-08:00', ['merge 06:00-08:00@75']],
  [
    '22:00-06:00',
    [
      'splitAtMidnight 22:00-24:00@75 00:00-06:00@75',
      'endAtMidnight 22:00-24:00@75',
      'swapTimes 06:00-22:00@75',
      'remove',
    ],
  ],
  ['06:00-06:00 06:30-08:00', ['lengthen 06:00-06:30@75', 'remove']],
])('%s is offered its fixes', (day, offers) => {
  expect(offersFor(weekWith({ 0: day }))).toEqual(offers);
});

test('Sunday night is split into Monday, short of what Monday already holds', () => {
  const week = weekWith({ 6: '22:00-07:00@60', 0: '06:00-08:00' });
  expect(fixesFor(week, faultsOf(week)[0]!)[0]?.week).toEqual(
    weekWith({ 6: '22:00-24:00@60', 0: '06:00-08:00 00:00-06:00@60' }),
  );
});

/** Each way in which a week is wrong, worked out without the validator. */
function flaws(week: Week): string[] {
  const times = [...new Set(week.flat().flatMap(({ start, end }) => [start, end]))];
  return week.flatMap((day, index) =>
    [
      ...(day.length > 6 ? ['crowded'] : []),
      ...day.filter(({ start, end }) => start >= end).map(written),
      ...times.filter((time) => coverOf(day, time) > 1),
    ].map((flaw) => `${index} ${flaw}`),
  );
}

const coverOf = (day: Interval[], time: string) =>
  day.filter(({ start, end }) => start <= time && time < end).length;

test('every fault offers a fix, and each fix removes it and adds none', () => {
  const property = fc.property(anyWeek, fc.nat(), (week, choice) => {
    const faults = faultsOf(week);
    fc.pre(faults.length > 0);
    const fault = faults[choice % faults.length]!;
    const fixes = fixesFor(week, fault);
    expect(fixes).not.toEqual([]);

    const before = flaws(week);
    const wasContested = (flaw: string) => coverOf(week[Number(flaw[0])]!, flaw.slice(2)) > 1;
    const countOfKind = (days: Week) =>
      faultsOf(days).filter(({ day, kind }) => day === fault.day && kind === fault.kind).length;
    for (const fix of fixes) {
      expect(countOfKind(fix.week)).toBeLessThan(countOfKind(week));
      expect(
        flaws(fix.week).filter((flaw) => !before.includes(flaw) && !wasContested(flaw)),
      ).toEqual([]);
      expect([fault.day, dayAfter(fault.day)]).toEqual(
        expect.arrayContaining(changedDays(week, fix.week)),
      );
    }
  });
  fc.assert(property, { numRuns: 500 });
});
