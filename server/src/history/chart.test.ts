import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@boiler/shared/clock';
import { MAX_HISTORY_POINTS } from '@boiler/shared/contract/limits';
import { sensorSchema, type OperatingState } from '@boiler/shared/contract/status';
import { sampleState } from '@boiler/shared/testing/samples';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { bucketsOf, coarsen } from './bucket.ts';
import { chartOf } from './chart.ts';
import { measurementsOf, sampleOf, type Sample } from './sample.ts';
import { bucketWidthFor } from './tiers.ts';

const ALL_TIME = { from: 0, to: 1000 * DAY_MS };

const every10s = (count: number, stateAt: (index: number) => Partial<OperatingState>) =>
  Array.from({ length: count }, (_, index) =>
    sampleOf(sampleState(stateAt(index)), index * 10 * SECOND_MS),
  );

const draw = (samples: Sample[]) => chartOf(bucketsOf(samples, 10), 1, ALL_TIME);

describe('a stored sample', () => {
  it('gives back every measurement, and no sensor that was missing', () => {
    const sensors = Object.fromEntries(sensorSchema.options.map((name, index) => [name, index]));
    for (const state of [sampleState({ sensors }), sampleState({ activeDhwSetC: null })]) {
      const measurements = measurementsOf(sampleOf(state, 0)[2]);
      expect(state).toMatchObject(measurements);
      expect(measurements.sensors).toEqual(state.sensors);
    }
  });
});

describe('a chart', () => {
  it('has at most 500 points in order, with the extremes of each series, however it was stored', () => {
    const reading = fc.record({
      afterMs: fc.oneof(fc.nat(MINUTE_MS), fc.constant(0), fc.nat(5 * HOUR_MS)),
      boilerTempC: fc.integer({ min: -100, max: 1500 }),
      flueTempC: fc.option(fc.integer({ min: -100, max: 1500 })),
    });
    const readings = fc.array(reading, { minLength: 1, maxLength: 1500, size: 'max' });
    fc.assert(
      fc.property(readings, fc.constantFrom(1, 6 * MINUTE_MS, HOUR_MS), (made, widthMs) => {
        let at = 0;
        const samples = made.map(({ afterMs, ...state }) =>
          sampleOf(sampleState(state), (at += afterMs)),
        );
        const { points } = chartOf(coarsen(bucketsOf(samples, 10), widthMs), widthMs, ALL_TIME);

        expect(points.length).toBeLessThanOrEqual(MAX_HISTORY_POINTS);
        const times = points.map((point) => point.at);
        expect(times).toEqual(times.toSorted());
        for (const series of ['boilerTempC', 'flueTempC'] as const) {
          const [drawn, read] = [points, made].map((all) =>
            all.flatMap((one) => one[series] ?? []),
          );
          expect(Math.max(...drawn!)).toBe(Math.max(...read!));
          expect(Math.min(...drawn!)).toBe(Math.min(...read!));
        }
      }),
      { numRuns: 30 },
    );
  });

  it('keeps a falling series falling while another rises', () => {
    const { points } = draw(
      every10s(5000, (i) => ({ boilerTempC: i / 10, dhwTempC: 500 - i / 10 })),
    );
    const [rising, falling] = [points.map((p) => p.boilerTempC!), points.map((p) => p.dhwTempC!)];
    expect(rising).toEqual(rising.toSorted((a, b) => a - b));
    expect(falling).toEqual(falling.toSorted((a, b) => b - a));
  });

  it('widens an ignition of one reading so that it shows in a day’s band', () => {
    const { modes } = draw(every10s(8640, (i) => ({ mode: i === 4000 ? 'ignition' : 'work' })));
    expect(modes.map(({ mode }) => mode)).toEqual(['work', 'ignition', 'work']);
    expect(Date.parse(modes[1]!.to) - Date.parse(modes[1]!.from)).toBeGreaterThan(5 * MINUTE_MS);
  });

  it('bands a week by what lasted longest, and by any alarm', () => {
    const modeAt = (i: number) => (i === 30_000 ? 'alarm' : i % 200 === 0 ? 'ignition' : 'work');
    const { modes } = draw(every10s(60_480, (i) => ({ mode: modeAt(i) })));
    expect(modes.map(({ mode }) => mode)).toEqual(['work', 'alarm', 'work']);
  });
});

describe('the source of a chart', () => {
  it.each([
    [1 / 24, 0, null],
    [1, 0, null],
    [1, 2, 6 * MINUTE_MS],
    [7, 0, 6 * MINUTE_MS],
    [30, 0, HOUR_MS],
    [1, 100, HOUR_MS],
    [1000, 0, 12 * HOUR_MS],
  ])('for %d days that ended %d days ago is %s', (days, daysAgo, widthMs) => {
    const now = 2000 * DAY_MS;
    const to = now - daysAgo * DAY_MS;
    expect(bucketWidthFor({ from: to - days * DAY_MS, to }, now)).toBe(widthMs);
  });
});
