import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../clock.ts';
import { minutesAgo, pointsOver, sampleHistory, samplePoint } from '../testing/sampleHistory.ts';
import { sampleSnapshot } from '../testing/samples.ts';
import {
  silences,
  since,
  targetRuns,
  toPeriod,
  valueRuns,
  withReport,
  type Sample,
} from './timeline.ts';

const between = (from: number, to: number) => ({ from: minutesAgo(from), to: minutesAgo(to) });
const valuesOf = (runs: Sample[][]) => runs.map((run) => run.map(({ value }) => value));
const pointsAt = (...ages: number[]) =>
  ages.map((age) => samplePoint({ at: minutesAgo(age), boilerTempC: age }));

describe('runs', () => {
  test('break at an outage', () => {
    const history = sampleHistory({ points: pointsAt(30, 29, 2, 1), gaps: [between(29, 2)] });
    expect(valuesOf(valueRuns(history, 'boiler'))).toEqual([
      [30, 29],
      [2, 1],
    ]);
  });

  test('break where the value is missing, which is not zero', () => {
    const points = pointsOver(3, (age) => ({ sensors: age === 2 ? {} : { return: age } }));
    expect(valuesOf(valueRuns(sampleHistory({ points }), 'return'))).toEqual([[3], [1, 0]]);
  });

  test('of a target exist for the two circuits only', () => {
    const history = sampleHistory({ points: pointsAt(0) });
    expect(valuesOf(targetRuns(history, 'boiler'))).toEqual([[70]]);
    expect(valuesOf(targetRuns(history, 'dhw'))).toEqual([[55]]);
    expect(targetRuns(history, 'flue')).toEqual([]);
  });
});

describe('silences', () => {
  const hour = toPeriod(between(60, 0));

  test('include a long wait before the first reading and after the last', () => {
    const history = sampleHistory({ points: pointsAt(40, 30, 20), gaps: [between(40, 30)] });
    expect(silences(history, hour, 2 * MINUTE_MS)).toEqual(
      [between(60, 40), between(40, 30), between(20, 0)].map(toPeriod),
    );
  });

  test('leave out the ordinary wait for a report', () => {
    expect(silences(sampleHistory({ points: pointsAt(59, 1) }), hour, 2 * MINUTE_MS)).toEqual([]);
  });

  test('are the whole period when nothing was reported', () => {
    expect(silences(sampleHistory(), hour, 0)).toEqual([hour]);
  });
});

describe('a live report', () => {
  const history = sampleHistory({
    points: pointsAt(11, 10),
    modes: [{ ...between(11, 10), mode: 'ignition' }],
  });
  const report = (age: number) =>
    withReport(history, sampleSnapshot({ at: minutesAgo(age) }), 3 * MINUTE_MS);

  test('adds a point and ends the mode before it', () => {
    const { points, gaps, modes } = report(9);
    expect(points.at(-1)).toEqual(samplePoint({ at: minutesAgo(9) }));
    expect(gaps).toEqual([]);
    expect(modes).toEqual([
      { ...between(11, 9), mode: 'ignition' },
      { ...between(9, 9), mode: 'work' },
    ]);
  });

  test('leaves a gap after a silence, and claims no mode for it', () => {
    const { gaps, modes } = report(0);
    expect(gaps).toEqual([between(10, 0)]);
    expect(modes[0]).toEqual(history.modes[0]);
  });

  test('changes nothing when the history already has it', () => {
    expect(report(10)).toBe(history);
  });
});

test('forgets only what ended before the cut', () => {
  const history = sampleHistory({
    points: pointsAt(90, 70, 50),
    gaps: [between(90, 70), between(70, 50)],
  });
  expect(since(history, Date.parse(minutesAgo(60)))).toEqual(
    sampleHistory({ points: pointsAt(50), gaps: [between(70, 50)] }),
  );
});
