import { MINUTE_MS } from '@boiler/shared/clock';
import { expect, test } from 'vitest';
import { BurnMeter } from './burnMeter.ts';

test('it averages between readings, bridges no long gap, and starts again each day', () => {
  const meter = new BurnMeter();
  const add = (rateKgH: number, minute: number, date = '2027-01-11') =>
    meter.add(rateKgH, minute * MINUTE_MS, date);

  expect([add(2, 0), add(4, 2), add(4, 60), add(2, 62)]).toEqual([0, 0.1, 0.1, 0.2]);
  expect(add(2, 65, '2027-01-12')).toBe(0.1);
});
