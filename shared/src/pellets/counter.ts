import { HOUR_MS } from '../clock.ts';
import type { Reading } from '../contract/status.ts';
import { startOfDayIn } from '../rules/calendar.ts';

/** A boiler's own midnight may come this late. Reports closer than this saw all between them. */
const LONG_SILENCE_MS = 2 * HOUR_MS;
/** More than a counter gains from one report to the next, so a rise this large took real time. */
const LARGE_RISE = { feederSeconds: 180, weighedKg: 2 };

type Unit = keyof typeof LARGE_RISE;

/** What the boiler's daily counter showed at an instant. */
export interface Count {
  at: number;
  unit: Unit;
  value: number;
}

/** What was burnt up to `at`, and how much time the counter thereby accounts for. */
export interface Use extends Record<Unit, number> {
  at: number;
  observedMs: number;
}

export function countOf(
  { feederSecondsToday, burntKgToday }: Pick<Reading, 'feederSecondsToday' | 'burntKgToday'>,
  at: number,
): Count | null {
  if (feederSecondsToday !== null) return { at, unit: 'feederSeconds', value: feederSecondsToday };
  return burntKgToday === null ? null : { at, unit: 'weighedKg', value: burntKgToday };
}

function use({ at, unit }: Count, amount: number, observedMs: number): Use {
  return {
    at,
    feederSeconds: unit === 'feederSeconds' ? amount : 0,
    weighedKg: unit === 'weighedKg' ? amount : 0,
    observedMs,
  };
}

/** A counter that starts again unseen can be higher than before. A clock that jumps leaves it as it was. */
const passedMidnight = (earlier: Count, later: Count, timeZone: string) =>
  later.value - earlier.value > LARGE_RISE[later.unit] &&
  earlier.at < startOfDayIn(timeZone, later.at - LONG_SILENCE_MS);

/** The use from one count to the next. After a restart, and for the first of all, that is the whole value. */
export function useBetween(earlier: Count | null, later: Count, timeZone: string): Use {
  if (earlier && earlier.unit !== later.unit) return use(later, 0, 0);
  const elapsedMs = earlier ? Math.max(0, later.at - earlier.at) : Infinity;
  const rise = earlier && later.value >= earlier.value ? later.value - earlier.value : null;
  if (elapsedMs <= LONG_SILENCE_MS) return use(later, rise ?? later.value, elapsedMs);

  const goesOn = earlier && rise !== null && !passedMidnight(earlier, later, timeZone);
  const amount = goesOn ? rise : later.value;
  const sinceMidnightMs = later.at - startOfDayIn(timeZone, later.at);
  return use(later, amount, amount > 0 ? Math.min(elapsedMs, sinceMidnightMs) : 0);
}

export const reversed = ({ at, feederSeconds, weighedKg, observedMs }: Use): Use => ({
  at,
  feederSeconds: -feederSeconds,
  weighedKg: -weighedKg,
  observedMs: -observedMs,
});
