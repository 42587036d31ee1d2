import { expect, test } from 'vitest';
import { shownDifference, shownReading, shownSetpoint } from './units.ts';

test('whole degrees Celsius step by about two Fahrenheit', () => {
  expect([70, 71, 72, 73, 74].map((c) => shownSetpoint(c, 'F'))).toEqual([158, 160, 162, 163, 165]);
});

test('a value just under zero is shown without a sign', () => {
  expect(shownSetpoint(-17.9, 'F')).toBe(0);
  expect(shownReading(-0.04, 'C')).toBe(0);
});

test('a difference of 10 °C is 18 °F', () => {
  expect(shownDifference(10, 'F')).toBe(18);
});
