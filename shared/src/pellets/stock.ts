import type { Refill } from '../contract/pellets.ts';
import { clamp } from '../rules/ranges.ts';

interface StockStep extends Pick<Refill, 'kg' | 'setsLevel'> {
  /** Burnt since the step before. */
  burntBeforeKg: number;
}

export const stockAfterBurning = (stockKg: number, burntKg: number, capacityKg: number) =>
  clamp(stockKg - burntKg, { min: 0, max: capacityKg });

/** The stock right after the last step. Like a hopper, it never holds less than nothing or overflows. */
export function replayStock(steps: readonly StockStep[], capacityKg: number, startKg = 0): number {
  return steps.reduce((stockKg, { kg, setsLevel, burntBeforeKg }) => {
    const leftKg = setsLevel
      ? 0
      : stockAfterBurning(stockKg, Math.max(0, burntBeforeKg), capacityKg);
    return Math.min(capacityKg, leftKg + kg);
  }, startKg);
}
