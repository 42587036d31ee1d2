import type { Range } from '../contract/limits.ts';
import type { Week } from '../contract/schedule.ts';
import { clamp } from '../rules/ranges.ts';

// Both are advice. Neither stops a week from being saved.

export const SCALDING_ABOVE_C = 65;
/** Legionella dies within minutes at this temperature, and multiplies in a tank kept well below it. */
export const LEGIONELLA_SAFE_C = 60;

export const canScald = (setC: number, range: Range) => clamp(setC, range) > SCALDING_ABOVE_C;

/** The gaps need no look: they run 10 below a setpoint of at most 65 °C. */
export const staysLukewarm = (week: Week, range: Range) =>
  week.flat().every(({ setC }) => clamp(setC, range) < LEGIONELLA_SAFE_C);
