import { roundTo } from '../rules/units.ts';

/** A refill that leaves the level low earns this many points of quiet. */
const GRACE_PCT = 2;

/** `fromPct` is set after a refill that left the level low: the warning waits until it is down to that. */
export type LowWarning = { armed: false } | { armed: true; fromPct: number | null };

export const ARMED: LowWarning = { armed: true, fromPct: null };

export function afterRefill(levelPct: number, thresholdPct: number): LowWarning {
  if (levelPct >= thresholdPct) return ARMED;
  return { armed: true, fromPct: Math.max(0, roundTo(levelPct - GRACE_PCT, 6)) };
}

/** A correction adds no pellets, so it re-arms only by showing that the hopper is not low after all. */
export const afterCorrection = (warning: LowWarning, levelPct: number, thresholdPct: number) =>
  levelPct >= thresholdPct ? ARMED : warning;

export function stepWarning(
  warning: LowWarning,
  levelPct: number | null,
  thresholdPct: number,
): { warning: LowWarning; fires: boolean } {
  if (!warning.armed || levelPct === null) return { warning, fires: false };
  if (levelPct >= thresholdPct) return { warning: ARMED, fires: false };
  const fires = warning.fromPct === null || levelPct <= warning.fromPct;
  return { warning: fires ? { armed: false } : warning, fires };
}
