import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { isWithin } from '../rules/ranges.ts';
import { CHART_SPANS_MS, timeTicks, valueAxis, type ChartSpan } from './chartAxes.ts';

describe('the value axis', () => {
  test.each([
    [53, 76, [50, 60, 70, 80]],
    [-25, -3.5, [-30, -20, -10, 0]],
    [20.7, 20.8, [19, 20, 21, 22]],
    [60, 60, [59, 60, 61]],
    [0, 100, [0, 25, 50, 75, 100]],
  ])('from %s to %s is marked %j', (lowest, highest, ticks) => {
    expect(valueAxis([lowest, highest]).ticks).toEqual(ticks);
  });

  test('encloses any values with a few ticks', () => {
    const degrees = fc.integer({ min: -1500, max: 28_000 }).map((tenths) => tenths / 10);
    fc.assert(
      fc.property(fc.array(degrees, { minLength: 1 }), (values) => {
        const axis = valueAxis(values);
        expect(values.every((value) => isWithin(value, axis))).toBe(true);
        expect(isWithin(axis.ticks.length, { min: 2, max: 5 })).toBe(true);
      }),
    );
  });
});

describe('the time axis', () => {
  function ticksUpTo(end: string, span: ChartSpan, timeZone: string) {
    const to = Date.parse(end);
    return timeTicks(span, { from: to - CHART_SPANS_MS[span], to }, timeZone).map((tick) =>
      new Date(tick).toLocaleString('sv', { timeZone }).slice(5, 16),
    );
  }

  test('marks the quarter hours of an hour', () => {
    expect(ticksUpTo('2027-01-11T12:05Z', 'hour', 'Asia/Kathmandu').join()).toBe(
      '01-11 17:00,01-11 17:15,01-11 17:30,01-11 17:45',
    );
  });

  test('keeps to the wall clock on the day that it changes', () => {
    expect(ticksUpTo('2027-03-28T14:00Z', 'day', 'Europe/Warsaw').join()).toBe(
      '03-27 18:00,03-28 00:00,03-28 06:00,03-28 12:00',
    );
  });

  test('marks the boiler’s midnights in a week', () => {
    const ticks = ticksUpTo('2027-11-02T12:00Z', 'week', 'Europe/Warsaw');
    expect(ticks).toHaveLength(7);
    expect(ticks.every((tick) => tick.endsWith('00:00'))).toBe(true);
  });

  test('marks the Mondays of a month', () => {
    expect(ticksUpTo('2027-01-12T12:00Z', 'month', 'Europe/Lisbon').join()).toBe(
      '12-14 00:00,12-21 00:00,12-28 00:00,01-04 00:00,01-11 00:00',
    );
  });
});
