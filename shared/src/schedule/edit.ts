import { INTERVAL_RANGE_C, MAX_INTERVALS_A_DAY } from '../contract/limits.ts';
import type { Interval, Week } from '../contract/schedule.ts';
import { isWithin } from '../rules/ranges.ts';
import {
  DAYS,
  intervalOf,
  intervalsOn,
  MINUTES_A_DAY,
  overlaps,
  spanOf,
  toWallTime,
  type Day,
  type Edge,
  type Span,
} from './wallTime.ts';

// An edit touches only what it names, and leaves each interval at its place in the day's list.

export const STEP_MINUTES = 15;

/** Morning, evening and midday: where most people put their first intervals. */
const USUAL_SLOTS: Span[] = [
  { start: 6 * 60, end: 8 * 60 },
  { start: 16 * 60, end: 22 * 60 },
  { start: 11 * 60, end: 13 * 60 },
];
const NEW_INTERVAL_MINUTES = 120;

export const lengthOf = ({ start, end }: Span) => end - start;

const byTime = (a: Interval, b: Interval) =>
  spanOf(a).start - spanOf(b).start || spanOf(a).end - spanOf(b).end;

export const inTimeOrder = (intervals: Interval[]) => [...intervals].sort(byTime);

/** The intervals in time order, each with its place in the day's list. */
export const placedInTimeOrder = (intervals: Interval[]) =>
  intervals
    .map((interval, index) => ({ interval, index }))
    .sort((a, b) => byTime(a.interval, b.interval));

const fingerprint = (intervals: Interval[]) =>
  intervals
    .map(({ start, end, setC }) => `${start}${end}${setC}`)
    .sort()
    .join();

export const changedDays = (before: Week, after: Week): Day[] =>
  DAYS.filter(
    (day) => fingerprint(intervalsOn(before, day)) !== fingerprint(intervalsOn(after, day)),
  );

export const isSameWeek = (first: Week, second: Week) => changedDays(first, second).length === 0;

export const isEmptyWeek = (week: Week) => week.every((intervals) => intervals.length === 0);

export const hasRoom = (intervals: Interval[]) => intervals.length < MAX_INTERVALS_A_DAY;

export const editDay = (week: Week, day: Day, edit: (intervals: Interval[]) => Interval[]): Week =>
  week.map((intervals, index) => (index === day ? edit(intervals) : intervals));

/** The new interval takes the last place in the day's list. */
export const addInterval = (week: Week, day: Day, interval: Interval) =>
  editDay(week, day, (intervals) => [...intervals, interval]);

export const changeInterval = (week: Week, day: Day, index: number, changes: Partial<Interval>) =>
  editDay(week, day, (intervals) =>
    intervals.map((interval, place) => (place === index ? { ...interval, ...changes } : interval)),
  );

export const removeInterval = (week: Week, day: Day, index: number) =>
  editDay(week, day, (intervals) => intervals.filter((_, place) => place !== index));

export const copyDay = (week: Week, from: Day, to: readonly Day[]): Week =>
  DAYS.map((day) => intervalsOn(week, to.includes(day) ? from : day));

/** The stretches of a day that no interval covers. */
export function gapsOf(intervals: Interval[]): Span[] {
  const gaps: Span[] = [];
  let coveredUntil = 0;
  for (const { start, end } of inTimeOrder(intervals).map(spanOf)) {
    if (start >= end) continue;
    gaps.push({ start: coveredUntil, end: start });
    coveredUntil = Math.max(coveredUntil, end);
  }
  return [...gaps, { start: coveredUntil, end: MINUTES_A_DAY }].filter((gap) => lengthOf(gap) > 0);
}

function freeSlot(intervals: Interval[]): Span | undefined {
  const taken = intervals.map(spanOf);
  const usual = USUAL_SLOTS.find((slot) => !taken.some((span) => overlaps(span, slot)));
  const [longest] = gapsOf(intervals).sort((a, b) => lengthOf(b) - lengthOf(a));
  if (usual || !longest) return usual;

  const wholeHour = Math.floor((longest.start + longest.end - NEW_INTERVAL_MINUTES) / 120) * 60;
  const start = Math.max(longest.start, wholeHour);
  return { start, end: Math.min(longest.end, start + NEW_INTERVAL_MINUTES) };
}

/** A new interval holds the value of the one added last, so that it is typed only once. */
export const proposedValue = (intervals: Interval[], baseC: number) =>
  intervals.at(-1)?.setC ?? baseC;

/** What Add adds: an interval in a free slot. Null when the day has no place or no time left. */
export function proposedInterval(intervals: Interval[], baseC: number): Interval | null {
  const slot = hasRoom(intervals) && freeSlot(intervals);
  return slot ? intervalOf(slot, proposedValue(intervals, baseC)) : null;
}

/** The next quarter of an hour; null where that would leave the day or reach the other edge. */
function steppedEdge(span: Span, edge: Edge, direction: 1 | -1): number | null {
  const round = direction > 0 ? Math.floor : Math.ceil;
  const minute = (round(span[edge] / STEP_MINUTES) + direction) * STEP_MINUTES;
  const moved = { ...span, [edge]: minute };
  const leavesTheDay =
    moved.start < 0 || moved.start >= MINUTES_A_DAY || moved.end <= 0 || moved.end > MINUTES_A_DAY;
  const collapses = lengthOf(span) > 0 && lengthOf(moved) <= 0;
  return leavesTheDay || collapses ? null : minute;
}

/** One press of a stepper; null at its limit. */
export function stepped(
  interval: Interval,
  part: keyof Interval,
  direction: 1 | -1,
): Interval | null {
  if (part === 'setC') {
    const setC = interval.setC + direction;
    return isWithin(setC, INTERVAL_RANGE_C) ? { ...interval, setC } : null;
  }
  const minute = steppedEdge(spanOf(interval), part, direction);
  return minute === null ? null : { ...interval, [part]: toWallTime(minute) };
}
