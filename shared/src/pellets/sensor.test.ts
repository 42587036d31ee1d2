import { describe, expect, it } from 'vitest';
import { NO_SENSOR, stepSensor } from './sensor.ts';

function refillsIn(levels: (number | null)[]) {
  let sensor = NO_SENSOR;
  return levels.flatMap((pct, index) => {
    const next = stepSensor(sensor, pct, index * 30_000);
    sensor = next.sensor;
    return next.refill ?? [];
  });
}

describe('a level sensor read every 30 s', () => {
  it('notices a rise of ten points that lasts, once, and dates it to its start', () => {
    expect(refillsIn([40, 30, 30, 30, 40, 40, 40, 40, 40, 40])).toEqual([
      { at: 120_000, fromPct: 30, toPct: 40 },
    ]);
  });

  it.each([
    ['a rise of nine points', [30, 39, 39, 39, 39]],
    ['a spike', [30, 90, 90, 30, 90, 30]],
    ['the recovery from a dip', [60, 0, 60, 60, 60, 60]],
    ['its first readings', [null, 80, 80, 80, 80]],
  ])('takes %s for no refill', (_, levels) => {
    expect(refillsIn(levels)).toEqual([]);
  });
});
