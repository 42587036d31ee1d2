import { MAX_INTERVALS_A_DAY } from '../contract/limits.ts';
import type { Interval, Week } from '../contract/schedule.ts';
import {
  DAYS,
  describeSpan,
  intervalsOn,
  spanOf,
  type Day,
  type Edge,
  type Span,
} from './wallTime.ts';

/** Intervals are named by their place in the day's list. In an overlap, `first` starts no later. */
export type DayFault =
  | { kind: 'noLength' | 'crossesMidnight'; index: number; span: Span }
  | { kind: 'overlap'; first: number; second: number; span: Span }
  | { kind: 'tooMany' };

export type Fault = DayFault & { day: Day };

export function faultsOfDay(intervals: Interval[]): DayFault[] {
  const placed = intervals.map((interval, index) => ({ index, span: spanOf(interval) }));
  const faults: DayFault[] = intervals.length > MAX_INTERVALS_A_DAY ? [{ kind: 'tooMany' }] : [];

  for (const { index, span } of placed) {
    if (span.start === span.end) faults.push({ kind: 'noLength', index, span });
    if (span.start > span.end) faults.push({ kind: 'crossesMidnight', index, span });
  }

  const inOrder = placed
    .filter(({ span }) => span.start < span.end)
    .sort((a, b) => a.span.start - b.span.start || a.span.end - b.span.end);
  inOrder.forEach((first, place) => {
    for (const second of inOrder.slice(place + 1)) {
      const span = { start: second.span.start, end: Math.min(first.span.end, second.span.end) };
      if (span.start >= span.end) break;
      faults.push({ kind: 'overlap', first: first.index, second: second.index, span });
    }
  });
  return faults;
}

/** The places, in the day's list, of the intervals that a fault is about. */
export function placesIn(fault: DayFault): number[] {
  if (fault.kind === 'overlap') return [fault.first, fault.second];
  return fault.kind === 'tooMany' ? [] : [fault.index];
}

/** Which of an interval's times are at fault. In an overlap, those that reach into the other. */
export const faultyEdges = (faults: DayFault[], index: number): Edge[] =>
  faults
    .filter((fault) => placesIn(fault).includes(index))
    .map((fault) => (fault.kind === 'overlap' && fault.second === index ? 'start' : 'end'));

/** A week without faults can be saved. Intervals may touch, and may come in any order. */
export const faultsOf = (week: Week): Fault[] =>
  DAYS.flatMap((day) => faultsOfDay(intervalsOn(week, day)).map((fault) => ({ ...fault, day })));

const DAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
] as const;

/** The API's wording. The app words faults in its own catalogue. */
export function describeFault(fault: Fault): string {
  const day = DAY_NAMES[fault.day];
  switch (fault.kind) {
    case 'tooMany':
      return `${day}: a day has at most ${MAX_INTERVALS_A_DAY} intervals`;
    case 'noLength':
      return `${day}: ${describeSpan(fault.span)} must start before it ends`;
    case 'crossesMidnight':
      return `${day}: ${describeSpan(fault.span)} crosses midnight. End it at 24:00 and start the rest at 00:00 on the next day`;
    case 'overlap':
      return `${day}: two intervals overlap at ${describeSpan(fault.span)}`;
  }
}
