import { MINUTE_MS } from '../clock.ts';
import type { History } from '../contract/history.ts';
import type { TemperatureSeries } from './series.ts';
import { valueRuns, type Sample } from './timeline.ts';

export type Trend = 'rising' | 'steady' | 'falling';

/** A change of less than `steadyC` over `windowMs` is a sensor's jitter. */
interface Pace {
  windowMs: number;
  steadyC: number;
}

const WATER: Pace = { windowMs: 10 * MINUTE_MS, steadyC: 0.8 };
const FIRE: Pace = { windowMs: 5 * MINUTE_MS, steadyC: 4 };
const AIR: Pace = { windowMs: 60 * MINUTE_MS, steadyC: 0.3 };
const PACES: Partial<Record<TemperatureSeries, Pace>> = {
  flue: FIRE,
  flame: FIRE,
  outdoor: AIR,
  room: AIR,
};

/** With less of the window observed, one flicker of the last digit would pass for a trend. */
const LEAST_COVERAGE = 0.4;

const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

/** By least squares, so that no single reading decides. */
function slopePerMs(samples: Sample[]): number {
  const meanAt = mean(samples.map(({ at }) => at));
  const meanValue = mean(samples.map(({ value }) => value));
  const covariance = mean(samples.map(({ at, value }) => (at - meanAt) * (value - meanValue)));
  return covariance / mean(samples.map(({ at }) => (at - meanAt) ** 2));
}

/** Where a temperature was heading at `now`; null while too little is known to say. */
export function trendOf(history: History, series: TemperatureSeries, now: number): Trend | null {
  const { windowMs, steadyC } = PACES[series] ?? WATER;
  const latestRun = valueRuns(history, series).at(-1) ?? [];
  const recent = latestRun.filter(({ at }) => at >= now - windowMs);
  const observedMs = (recent.at(-1)?.at ?? 0) - (recent[0]?.at ?? 0);
  if (observedMs < windowMs * LEAST_COVERAGE) return null;

  const changeC = slopePerMs(recent) * windowMs;
  if (Math.abs(changeC) < steadyC) return 'steady';
  return changeC > 0 ? 'rising' : 'falling';
}
