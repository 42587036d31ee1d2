import type { History } from '@boiler/shared/contract/history';
import type { TempUnit } from '@boiler/shared/contract/user';
import { clamp } from '@boiler/shared/rules/ranges';
import { roundTo, shownReading, shownSetpoint } from '@boiler/shared/rules/units';
import { valueAxis } from '@boiler/shared/status/chartAxes';
import { fractionOf } from '@boiler/shared/status/gauge';
import type { Series } from '@boiler/shared/status/series';
import { targetRuns, valueRuns, type Period, type Sample } from '@boiler/shared/status/timeline';

/** Heights within the drawing, from the top: alarm marks, the curve, the band of modes. */
export const CURVE_TOP = 14;
export const CURVE_BOTTOM = 154;
export const BAND_BOTTOM = 178;
/** Keeps the dot at the end of the curve whole. */
const RIGHT_MARGIN = 5;

export interface Point {
  x: number;
  y: number;
}

interface PlotFacts {
  history: History;
  series: Series;
  unit: TempUnit;
  period: Period;
  width: number;
}

/** Turns one series of a history into coordinates. */
export function plotOf({ history, series, unit, period, width }: PlotFacts) {
  const shown = (value: number) => (series === 'power' ? value : shownReading(value, unit));
  const converted = (runs: Sample[][], convert: typeof shown) =>
    runs.map((run) => run.map(({ at, value }) => ({ at, value: convert(value) })));
  const values = converted(valueRuns(history, series), shown);
  const targets = converted(targetRuns(history, series), (setC) => shownSetpoint(setC, unit));
  const axis = valueAxis(
    series === 'power' ? [0, 100] : [...values, ...targets].flat().map(({ value }) => value),
  );

  const time = { min: period.from, max: period.to };
  const right = width - RIGHT_MARGIN;
  const xOf = (at: number) => roundTo(fractionOf(clamp(at, time), time) * right, 1);
  const yOf = (value: number) =>
    roundTo(CURVE_BOTTOM - fractionOf(value, axis) * (CURVE_BOTTOM - CURVE_TOP), 1);
  const placed = (runs: Sample[][]) =>
    runs.map((run) => run.map(({ at, value }) => ({ x: xOf(at), y: yOf(value) })));

  return {
    right,
    xOf,
    timeAt: (x: number) => period.from + (x / right) * (period.to - period.from),
    place: ({ at, value }: Sample): Point => ({ x: xOf(at), y: yOf(shown(value)) }),
    levels: axis.ticks.map((value) => ({ value, y: yOf(value) })),
    curves: placed(values),
    targets: placed(targets),
  };
}
export type Plot = ReturnType<typeof plotOf>;

const pathOf = (runs: Point[][], step: (point: Point) => string) =>
  runs.map((run) => `M${run[0]?.x} ${run[0]?.y}${run.map(step).join('')}`).join('');

/** Each run begins with a stroke of no length, so that a lone reading shows as a dot. */
export const linePath = (runs: Point[][]) => pathOf(runs, ({ x, y }) => `L${x} ${y}`);

/** A target holds its value until it changes. */
export const stepPath = (runs: Point[][]) => pathOf(runs, ({ x, y }) => `H${x}V${y}`);

export const areaPath = (runs: Point[][]) =>
  runs.map((run) => `${linePath([run])}V${CURVE_BOTTOM}H${run[0]?.x}Z`).join('');
