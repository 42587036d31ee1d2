import { MINUTE_MS } from '../clock.ts';

const REFILL_RISE_PCT = 10;
/** An open lid or a cloud of dust fools a level sensor for less time than this. */
const SUSTAINED_MS = MINUTE_MS;

/** What is known of a level sensor, as plain JSON. */
export interface LevelSensor {
  /** The latest reading, and when it was made. */
  pct: number | null;
  at: number;
  /** The lowest level that has lasted since the last refill. */
  lowPct: number | null;
  shift: { rising: boolean; since: number } | null;
}

export const NO_SENSOR: LevelSensor = { pct: null, at: 0, lowPct: null, shift: null };

export interface SensedRefill {
  at: number;
  fromPct: number;
  toPct: number;
}

/** Takes in the next reading. A rise of ten points that lasts is a refill. */
export function stepSensor(
  sensor: LevelSensor,
  pct: number | null,
  at: number,
): { sensor: LevelSensor; refill?: SensedRefill } {
  const lowPct = sensor.lowPct ?? pct;
  const steady = { pct, at, lowPct, shift: null };
  if (pct === null || lowPct === null) return { sensor: steady };

  const rising = pct >= lowPct + REFILL_RISE_PCT;
  if (!rising && pct >= lowPct) return { sensor: steady };

  const since = sensor.shift?.rising === rising ? sensor.shift.since : at;
  if (at - since < SUSTAINED_MS) return { sensor: { ...steady, shift: { rising, since } } };
  return {
    sensor: { ...steady, lowPct: pct },
    refill: rising ? { at: since, fromPct: lowPct, toPct: pct } : undefined,
  };
}
