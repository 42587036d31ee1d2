import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { replayStock, stockAfterBurning } from './stock.ts';

const refill = (kg: number, burntBeforeKg = 0) => ({ kg, burntBeforeKg, setsLevel: false });
const setLevel = (kg: number, burntBeforeKg = 0) => ({ kg, burntBeforeKg, setsLevel: true });

describe('the stock', () => {
  it.each([
    ['burns down', [refill(150)], 30, 120],
    ['adds a refill', [setLevel(120), refill(45)], 0, 165],
    ['does not overflow', [setLevel(180), refill(45)], 30, 170],
    ['does not go into debt', [setLevel(10), refill(15, 25)], 0, 15],
    ['ignores what was burnt before the first refill', [refill(50, 500)], 0, 50],
    ['takes a correction over the count', [refill(150), setLevel(90, 10)], 5, 85],
  ])('%s', (_, steps, burntSinceKg, stockKg) => {
    expect(stockAfterBurning(replayStock(steps, 200), burntSinceKg, 200)).toBe(stockKg);
  });

  it('equals a hopper that is filled and emptied a kilogram at a time', () => {
    const step = fc.record({
      kg: fc.nat(200),
      burntBeforeKg: fc.nat(300),
      setsLevel: fc.boolean(),
    });
    fc.assert(
      fc.property(fc.array(step), (steps) => {
        let hopper = 0;
        for (const { kg, burntBeforeKg, setsLevel } of steps) {
          for (let burnt = 0; burnt < burntBeforeKg && hopper > 0; burnt++) hopper--;
          if (setsLevel) hopper = 0;
          for (let poured = 0; poured < kg && hopper < 200; poured++) hopper++;
        }
        expect(replayStock(steps, 200)).toBe(hopper);
      }),
    );
  });
});
