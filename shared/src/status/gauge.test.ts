import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isWithin } from '../rules/ranges.ts';
import { gaugeScale } from './gauge.ts';

test.each([
  [66.4, 70, 35, 85],
  [null, null, 35, 85],
  [18.2, 70, 15, 85],
  [91, 70, 35, 95],
  [40, 21, 20, 85],
])('a reading of %s with a target of %s spans %s to %s, a tick a degree', (now, set, min, max) => {
  const scale = gaugeScale(now, set);
  expect(scale).toMatchObject({ min, max });
  expect(scale.ticksC).toHaveLength(max - min + 1);
});

test('holds any reading and target, with ticks that can be told apart', () => {
  const celsius = fc.integer({ min: -1000, max: 15_000 }).map((tenths) => tenths / 10);
  fc.assert(
    fc.property(celsius, celsius, (reading, target) => {
      const scale = gaugeScale(reading, target);
      expect([isWithin(reading, scale), isWithin(target, scale)]).toEqual([true, true]);
      expect(scale.ticksC.length).toBeLessThanOrEqual(71);
      expect(scale.ticksC.at(-1)).toBe(scale.max);
    }),
  );
});
