import { expect, it } from 'vitest';
import { measurementsOf } from './sample.ts';

it('reads each series from the place where 0.1.0 stored it', () => {
  const stored = Array.from({ length: 19 }, (_, place) => place * 10);
  expect(measurementsOf(stored)).toEqual({
    powerPct: 0,
    boilerTempC: 1,
    dhwTempC: 2,
    flueTempC: 3,
    outdoorTempC: 4,
    roomTempC: 5,
    activeSetC: 6,
    activeDhwSetC: 7,
    sensors: {
      return: 8,
      bufferTop: 9,
      bufferBottom: 10,
      feeder: 11,
      flame: 12,
      mixer1: 13,
      mixer2: 14,
      mixer3: 15,
      mixer4: 16,
      mixer5: 17,
      mixer6: 18,
    },
  });
});
