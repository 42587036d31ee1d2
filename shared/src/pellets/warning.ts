import { roundTo } from '../rules/units.ts';

/** A refill that leaves the level low earns this many points of quiet. */
const GRACE_PCT = 2;

export type LowWarning =
  | { armed: false }
  | {
      armed: true;
      /** Set after a refill that left the level low: the warning waits until it is down to this. */
      fromPct: number | null;
      /** The level still read 0 after the refill, as a sensor's does until it has seen the pellets. */
      awaitsRise?: true;
    };

export const ARMED: LowWarning = { armed: true, fromPct: null };

export function afterRefill(levelPct: number, thresholdPct: number): LowWarning {
  if (levelPct >= thresholdPct) return ARMED;
  if (levelPct === 0) return { armed: true, fromPct: 0, awaitsRise: true };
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
  if (warning.awaitsRise) return { warning: afterRefill(levelPct, thresholdPct), fires: false };
  if (levelPct >= thresholdPct) return { warning: ARMED, fires: false };
  const fires = warning.fromPct === null || levelPct <= warning.fromPct;
  return { warning: fires ? { armed: false } : warning, fires };
}
