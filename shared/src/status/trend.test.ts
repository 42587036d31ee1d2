import { expect, test } from 'vitest';
import { minutesAgo, pointsOver, sampleHistory } from '../testing/sampleHistory.ts';
import { SAMPLE_INSTANT } from '../testing/samples.ts';
import { trendOf } from './trend.ts';

const NOW = Date.parse(SAMPLE_INSTANT);

const boilerTrend = (minutes: number, celsiusAt: (age: number) => number | null) => {
  const points = pointsOver(minutes, (age) => ({ boilerTempC: celsiusAt(age) }));
  return trendOf(sampleHistory({ points }), 'boiler', NOW);
};

test('says which way a temperature is heading', () => {
  expect(boilerTrend(60, (age) => 66 - age * 0.3)).toBe('rising');
  expect(boilerTrend(60, (age) => 50 + age * 0.3)).toBe('falling');
});

test('a flickering sensor is steady', () => {
  expect(boilerTrend(60, (age) => 60 + (age % 2))).toBe('steady');
});

test('water that has turned is judged by its last minutes', () => {
  expect(boilerTrend(60, (age) => 70 - Math.abs(age - 10) * 0.4)).toBe('falling');
});

test('a drift that is nothing for water is a trend for a room', () => {
  const drift = (age: number) => ({ roomTempC: 21 - age / 100, dhwTempC: 50 - age / 100 });
  const history = sampleHistory({ points: pointsOver(60, drift) });
  expect(trendOf(history, 'room', NOW)).toBe('rising');
  expect(trendOf(history, 'dhw', NOW)).toBe('steady');
});

test('claims nothing from too few readings, a missing sensor or old readings', () => {
  expect(boilerTrend(2, (age) => 66 - age)).toBeNull();
  expect(boilerTrend(60, () => null)).toBeNull();
  expect(boilerTrend(60, (age) => (age < 15 ? null : age))).toBeNull();
});

test('does not reach across an outage', () => {
  const points = pointsOver(60, (age) => ({ boilerTempC: age < 2 ? 70 : 40 })).toSpliced(-6, 4);
  const gaps = [{ from: minutesAgo(6), to: minutesAgo(1) }];
  expect(trendOf(sampleHistory({ points, gaps }), 'boiler', NOW)).toBeNull();
});
