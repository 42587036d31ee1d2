import { MAX_INTERVALS_A_DAY } from '../contract/limits.ts';
import type { Interval, Week } from '../contract/schedule.ts';
import { addInterval, changeInterval, editDay, gapsOf, hasRoom, removeInterval } from './edit.ts';
import { faultsOf, type Fault } from './validate.ts';
import {
  dayAfter,
  intervalOf,
  intervalsOn,
  MINUTES_A_DAY,
  spanOf,
  toWallTime,
  type Day,
} from './wallTime.ts';

export type FixKind =
  | 'endFirstEarlier'
  | 'startSecondLater'
  | 'makeRoom'
  | 'merge'
  | 'splitAtMidnight'
  | 'endAtMidnight'
  | 'swapTimes'
  | 'lengthen'
  | 'remove';

export interface Fix {
  kind: FixKind;
  /** The intervals that it makes, for the person to see before choosing. */
  result: Interval[];
  week: Week;
}

const MIDNIGHT = toWallTime(MINUTES_A_DAY);
const LENGTHENED_MINUTES = 60;

/** The ways out of a fault that bring no other. There is always at least one. */
export function fixesFor(week: Week, fault: Fault): Fix[] {
  const faultCount = faultsOf(week).length;
  return candidatesFor(week, fault).filter((fix) => faultsOf(fix.week).length < faultCount);
}

function candidatesFor(week: Week, fault: Fault): Fix[] {
  const { day } = fault;
  switch (fault.kind) {
    case 'overlap':
      return overlapFixes(week, day, fault.first, fault.second);
    case 'crossesMidnight':
      return [...midnightFixes(week, day, fault.index), removal(week, day, fault.index)];
    case 'noLength':
      return [...lengthFixes(week, day, fault.index), removal(week, day, fault.index)];
    case 'tooMany':
      return [{ kind: 'remove', result: [], week: editDay(week, day, withoutSurplus) }];
  }
}

const withoutSurplus = (intervals: Interval[]) => intervals.slice(0, MAX_INTERVALS_A_DAY);

function removal(week: Week, day: Day, index: number): Fix {
  return { kind: 'remove', result: [], week: removeInterval(week, day, index) };
}

function replacement(kind: FixKind, week: Week, day: Day, index: number, by: Interval): Fix {
  return { kind, result: [by], week: changeInterval(week, day, index, by) };
}

function withAdded(fix: Fix, day: Day, added: Interval): Fix {
  return { ...fix, result: [...fix.result, added], week: addInterval(fix.week, day, added) };
}

function overlapFixes(week: Week, day: Day, firstIndex: number, secondIndex: number): Fix[] {
  const intervals = intervalsOn(week, day);
  const [first, second] = [intervals[firstIndex], intervals[secondIndex]];
  if (!first || !second) return [];
  const fixes: Fix[] = [];

  // Times are written HH:MM, so they compare as text.
  if (first.start < second.start) {
    const before = { ...first, end: second.start };
    if (second.end < first.end && hasRoom(intervals)) {
      const shortened = replacement('makeRoom', week, day, firstIndex, before);
      fixes.push(withAdded(shortened, day, { ...first, start: second.end }));
    }
    fixes.push(replacement('endFirstEarlier', week, day, firstIndex, before));
  }
  if (first.end < second.end) {
    const after = { ...second, start: first.end };
    fixes.push(replacement('startSecondLater', week, day, secondIndex, after));
  }

  const merged = replacement('merge', week, day, firstIndex, {
    start: first.start,
    end: first.end < second.end ? second.end : first.end,
    setC: Math.max(first.setC, second.setC),
  });
  return [...fixes, { ...merged, week: removeInterval(merged.week, day, secondIndex) }];
}

function midnightFixes(week: Week, day: Day, index: number): Fix[] {
  const interval = intervalsOn(week, day)[index];
  if (!interval) return [];
  const evening = { ...interval, end: MIDNIGHT };
  const swapped = { ...interval, start: interval.end, end: interval.start };

  // The morning's part stops short of whatever the next day already holds.
  const [firstGap] = gapsOf(intervalsOn(week, dayAfter(day)));
  const morningEnd = firstGap?.start === 0 ? Math.min(firstGap.end, spanOf(interval).end) : 0;
  const morning = intervalOf({ start: 0, end: morningEnd }, interval.setC);

  return [
    withAdded(replacement('splitAtMidnight', week, day, index, evening), dayAfter(day), morning),
    replacement('endAtMidnight', week, day, index, evening),
    replacement('swapTimes', week, day, index, swapped),
  ];
}

function lengthFixes(week: Week, day: Day, index: number): Fix[] {
  const intervals = intervalsOn(week, day);
  const interval = intervals[index];
  if (!interval) return [];
  const { start } = spanOf(interval);
  return gapsOf(intervals)
    .filter((gap) => gap.start <= start && start < gap.end)
    .map((gap) => ({ start, end: Math.min(gap.end, start + LENGTHENED_MINUTES) }))
    .map((span) => replacement('lengthen', week, day, index, intervalOf(span, interval.setC)));
}
