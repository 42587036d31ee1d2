import { SECOND_MS } from '@boiler/shared/clock';
import { reportIntervalSchema } from '@boiler/shared/contract/device';
import type { Mode } from '@boiler/shared/contract/status';
import { staleAfterMs } from '@boiler/shared/rules/presence';
import { groupBy } from '../groupBy.ts';
import type { Sample, Values } from './sample.ts';

/** A longer silence is an outage at any reporting interval. */
export const GAP_MS = staleAfterMs(Math.max(...reportIntervalSchema.values));

/** Any number of readings, thinned to the lowest and the highest value of each series. */
export interface Bucket {
  /** The first reading and the last. */
  from: number;
  to: number;
  /** Of a series' two extremes, `early` has the one that came first and `late` the other. */
  early: Values;
  late: Values;
  secondsIn: Partial<Record<Mode, number>>;
}

/** How long a sample stands for: until the next one, unless an outage comes first. */
export function heldMs(samples: Sample[], index: number, otherwiseMs: number): number {
  const untilNextMs = (samples[index + 1]?.[0] ?? Infinity) - (samples[index]?.[0] ?? 0);
  return untilNextMs > GAP_MS ? otherwiseMs : untilNextMs;
}

export const bucketsOf = (samples: Sample[], reportIntervalS: number): Bucket[] =>
  samples.map(([at, mode, values], index) => {
    const secondsIn: Bucket['secondsIn'] = {};
    secondsIn[mode] = Math.round(heldMs(samples, index, reportIntervalS * SECOND_MS) / SECOND_MS);
    return { from: at, to: at, early: values, late: values, secondsIn };
  });

function extremesOf(moments: Values[], series: number): Values {
  let [low, high, lowCameLast] = [Infinity, -Infinity, false];
  for (const values of moments) {
    const value = values[series] ?? NaN;
    if (value < low) [low, lowCameLast] = [value, true];
    if (value > high) [high, lowCameLast] = [value, false];
  }
  if (low > high) return [null, null];
  return lowCameLast ? [high, low] : [low, high];
}

/** Takes at least one bucket, in the order of time. */
function merge(buckets: Bucket[]): Bucket {
  const merged: Bucket = { from: Infinity, to: -Infinity, early: [], late: [], secondsIn: {} };
  const moments: Values[] = [];
  let seriesCount = 0;
  for (const { from, to, early, late, secondsIn } of buckets) {
    merged.from = Math.min(merged.from, from);
    merged.to = Math.max(merged.to, to);
    for (const mode of Object.keys(secondsIn) as Mode[]) {
      merged.secondsIn[mode] = (merged.secondsIn[mode] ?? 0) + (secondsIn[mode] ?? 0);
    }
    moments.push(early);
    if (late !== early) moments.push(late);
    seriesCount = Math.max(seriesCount, early.length);
  }

  for (let series = 0; series < seriesCount; series++) {
    const [early = null, late = null] = extremesOf(moments, series);
    merged.early.push(early);
    merged.late.push(late);
  }
  return merged;
}

export const slotStart = (at: number, widthMs: number) => Math.floor(at / widthMs) * widthMs;

/** One bucket for each slot of that width in which there is any. */
export const coarsen = (buckets: Bucket[], widthMs: number): Bucket[] =>
  [...groupBy(buckets, ({ from }) => slotStart(from, widthMs)).values()].map(merge);
