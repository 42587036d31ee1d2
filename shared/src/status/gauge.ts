import type { Range } from '../contract/limits.ts';

/** What a boiler's water ordinarily does. */
const USUAL_RANGE_C: Range = { min: 35, max: 85 };
const WIDENING_STEP_C = 5;
/** A faulty sensor can read hundreds of degrees; a tick for each would be a smear. */
const MOST_TICKS = 70;

interface GaugeScale extends Range {
  /** The temperature of each tick, evenly spaced from `min` to `max`. */
  ticksC: number[];
}

/** The usual range, widened until it holds the reading and the target. */
export function gaugeScale(readingC: number | null, targetC: number | null): GaugeScale {
  const steps = [readingC, targetC, USUAL_RANGE_C.min, USUAL_RANGE_C.max]
    .filter((celsius) => celsius !== null)
    .map((celsius) => celsius / WIDENING_STEP_C);
  const min = Math.floor(Math.min(...steps)) * WIDENING_STEP_C;
  const max = Math.ceil(Math.max(...steps)) * WIDENING_STEP_C;
  const spaces = Math.min(max - min, MOST_TICKS);
  const ticksC = Array.from({ length: spaces + 1 }, (_, n) => min + (n * (max - min)) / spaces);
  return { min, max, ticksC };
}

/** Where a value lies in a range: 0 at its start, 1 at its end. */
export const fractionOf = (value: number, { min, max }: Range) => (value - min) / (max - min);
