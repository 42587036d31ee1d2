import { DAY_MS } from '../clock.ts';
import type { PelletSettings } from '../contract/device.ts';
import type { Pellets } from '../contract/pellets.ts';
import { roundTo } from '../rules/units.ts';

export const AVERAGE_OVER_MS = 7 * DAY_MS;

interface Burn {
  kg: number;
  observedMs: number;
}

export interface PelletFacts {
  /** Null before the first refill. */
  estimateKg: number | null;
  /** Null without a sensor. */
  sensorPct: number | null;
  consumedTodayKg: number | null;
  averageDailyKg: number | null;
}

/** Removes the noise of floating point, which would round 29 % down to 28. */
const exact = (value: number) => roundTo(value, 6);
const shownKg = (kg: number | null) => (kg === null ? null : roundTo(kg, 1));

/** Over the latest week that was observed, given newest first. Less than a day tells nothing. */
export function averageDailyKg(burns: readonly Burn[]): number | null {
  let [kg, observedMs] = [0, 0];
  for (const burn of burns) {
    const wantedMs = AVERAGE_OVER_MS - observedMs;
    if (wantedMs <= 0) break;
    kg += burn.observedMs > wantedMs ? (burn.kg * wantedMs) / burn.observedMs : burn.kg;
    observedMs += Math.min(burn.observedMs, wantedMs);
  }
  return observedMs < DAY_MS ? null : exact((kg * DAY_MS) / observedMs);
}

/** The figures as they are shown, and the level unrounded, which is what the warning compares. */
export function pelletFigures(
  facts: PelletFacts,
  { hopperCapacityKg, lowPelletPct, ignoreLevelSensor }: PelletSettings,
): { pellets: Pellets; exactPct: number | null } {
  const sensorPct = ignoreLevelSensor ? null : facts.sensorPct;
  const stockKg = sensorPct === null ? facts.estimateKg : (sensorPct * hopperCapacityKg) / 100;
  const exactPct = stockKg === null ? null : exact((stockKg * 100) / hopperCapacityKg);
  const dailyKg = facts.averageDailyKg;
  return {
    exactPct,
    pellets: {
      stockKg: shownKg(stockKg),
      levelPct: exactPct === null ? null : Math.floor(exactPct),
      daysLeft: stockKg !== null && dailyKg ? Math.floor(roundTo(stockKg / dailyKg, 4)) : null,
      consumedTodayKg: shownKg(facts.consumedTodayKg),
      averageDailyKg: shownKg(dailyKg),
      source: stockKg === null ? null : sensorPct === null ? 'estimate' : 'sensor',
      low: exactPct !== null && exactPct < lowPelletPct,
    },
  };
}
