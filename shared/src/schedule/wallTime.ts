import type { Interval, Week } from '../contract/schedule.ts';

export const MINUTES_A_DAY = 24 * 60;

/** A day's place in a week: 0 is Monday. */
export const DAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export type Day = (typeof DAYS)[number];
export const WEEKDAYS: readonly Day[] = [0, 1, 2, 3, 4];
export const WEEKEND: readonly Day[] = [5, 6];

/** Counts round the week in either direction. */
export const dayAfter = (day: Day, count = 1) => ((((day + count) % 7) + 7) % 7) as Day;

export const intervalsOn = (week: Week, day: Day): Interval[] => week[day] ?? [];

/** Minutes after midnight. The start is included and the end is not. */
export interface Span {
  start: number;
  end: number;
}

export type Edge = keyof Span;
export const EDGES: Edge[] = ['start', 'end'];

export function overlaps(first: Span, second: Span): boolean {
  'worklet';
  return Math.max(first.start, second.start) < Math.min(first.end, second.end);
}

export const toMinutes = (wallTime: string) =>
  Number(wallTime.slice(0, 2)) * 60 + Number(wallTime.slice(3));

export function toWallTime(minutes: number): string {
  'worklet';
  const parts = [Math.floor(minutes / 60), minutes % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

export const spanOf = ({ start, end }: Interval): Span => ({
  start: toMinutes(start),
  end: toMinutes(end),
});

export const intervalOf = ({ start, end }: Span, setC: number): Interval => ({
  start: toWallTime(start),
  end: toWallTime(end),
  setC,
});

export const describeSpan = ({ start, end }: Span) => `${toWallTime(start)}–${toWallTime(end)}`;
