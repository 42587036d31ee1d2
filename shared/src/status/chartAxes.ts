import { DAY_MS, HOUR_MS } from '../clock.ts';
import type { Range } from '../contract/limits.ts';
import { instantOf, wallClockAt } from '../schedule/wallClock.ts';
import type { Period } from './timeline.ts';

export const CHART_SPANS_MS = {
  hour: HOUR_MS,
  day: DAY_MS,
  week: 7 * DAY_MS,
  month: 30 * DAY_MS,
} as const;
export type ChartSpan = keyof typeof CHART_SPANS_MS;

const ROUND_STEPS = [1, 2, 5, 10, 20, 25, 50, 100, 200, 500];
const WIDEST_STEP = 1000;
const MOST_STEPS = 4;
/** A narrower axis would blow a sensor's jitter up into mountains. */
const LEAST_SPREAD = 2;

interface ValueAxis extends Range {
  ticks: number[];
}

/** Round numbers that enclose the values, which are in the unit that the reader sees. */
export function valueAxis(values: number[]): ValueAxis {
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const margin = Math.max(0, LEAST_SPREAD - (highest - lowest)) / 2;
  const firstOf = (step: number) => Math.floor((lowest - margin) / step);
  const stepsOf = (step: number) => Math.ceil((highest + margin) / step) - firstOf(step);
  const step = ROUND_STEPS.find((each) => stepsOf(each) <= MOST_STEPS) ?? WIDEST_STEP;
  const tick = (index: number) => (firstOf(step) + index) * step;
  const ticks = Array.from({ length: stepsOf(step) + 1 }, (_, index) => tick(index));
  return { min: tick(0), max: tick(stepsOf(step)), ticks };
}

const QUARTER_HOUR_MS = HOUR_MS / 4;

/** The tick that comes `count` steps after the last round time before `from`. */
type Stride = (from: number, count: number, timeZone: string) => number;

const STRIDES: Record<ChartSpan, Stride> = {
  // Every zone is a whole number of quarter hours from UTC.
  hour: (from, count) => (Math.floor(from / QUARTER_HOUR_MS) + count) * QUARTER_HOUR_MS,
  day: (from, count, zone) => instantOf(wallClockAt(from, zone).date, count * 6 * 60, zone),
  week: (from, count, zone) => instantOf(wallClockAt(from, zone).date + count, 0, zone),
  month(from, count, zone) {
    const { date, day } = wallClockAt(from, zone);
    return instantOf(date - day + 7 * count, 0, zone);
  },
};

/** Quarter hours, quarter days, midnights or Mondays, by the boiler's clock. */
export function timeTicks(span: ChartSpan, { from, to }: Period, timeZone: string): number[] {
  const ticks: number[] = [];
  for (let count = 0; ; count++) {
    const tick = STRIDES[span](from, count, timeZone);
    if (tick > to) return ticks;
    if (tick >= from) ticks.push(tick);
  }
}
