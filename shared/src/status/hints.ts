import { HOUR_MS, MINUTE_MS } from '../clock.ts';
import { hintSchema, type Hint, type OperatingState } from '../contract/status.ts';

const FROST_OUTDOORS_C = 0;
const FROST_INDOORS_C = 5;
/** The frost hint ends only this much warmer, so a reading that hovers at the limit raises it once. */
const THAW_MARGIN_C = 3;

const COLD_WATER_C = 35;
/** Water just under a low target is where it was asked to be. */
const COLD_BELOW_TARGET_C = 10;
const COLD_FOR_MS = HOUR_MS;

/** A reading counts this long when its sensor drops out. After that it may have been warm meanwhile. */
const UNOBSERVED_MS = 10 * MINUTE_MS;

/** One start every half hour wears the igniter, and wastes the pellets of each burn-out. */
const MANY_IGNITIONS = 8;
const IGNITION_WINDOW_MS = 4 * HOUR_MS;

/** What the hints need to remember between readings. It is plain JSON. */
export interface HintMemory {
  hints: Hint[];
  /** The latest reading of frost, while the risk lasts. */
  frostSeenAt?: number;
  cold: { since: number; seenAt: number } | null;
  igniting: boolean;
  /** When the latest ignitions began, oldest first. */
  ignitions: number[];
}

export const NO_HINTS: HintMemory = { hints: [], cold: null, igniting: false, ignitions: [] };

const isRecent = (seenAt: number | undefined, at: number) =>
  seenAt !== undefined && at - seenAt <= UNOBSERVED_MS;

function showsFrost(state: OperatingState, wasAtRisk: boolean): boolean {
  const marginC = wasAtRisk ? THAW_MARGIN_C : 0;
  const reaches = (tempC: number | null, limitC: number) =>
    tempC !== null && tempC <= limitC + marginC;
  return (
    reaches(state.outdoorTempC, FROST_OUTDOORS_C) ||
    reaches(state.roomTempC, FROST_INDOORS_C) ||
    reaches(state.boilerTempC, FROST_INDOORS_C)
  );
}

function stepFrost({ frostSeenAt, hints }: HintMemory, state: OperatingState, at: number) {
  if (state.boilerOn && state.mode !== 'off' && state.controlMode !== 'summer') return undefined;
  if (showsFrost(state, hints.includes('frostRisk'))) return at;
  const isUnread = [state.outdoorTempC, state.roomTempC, state.boilerTempC].includes(null);
  return isUnread && isRecent(frostSeenAt, at) ? frostSeenAt : undefined;
}

function isCold({ boilerOn, boilerTempC, activeSetC }: OperatingState): boolean {
  if (!boilerOn || boilerTempC === null || activeSetC === null) return false;
  return boilerTempC < Math.min(COLD_WATER_C, activeSetC - COLD_BELOW_TARGET_C);
}

function stepCold({ cold, hints }: HintMemory, state: OperatingState, at: number) {
  if (isCold(state)) {
    const goesOn = cold && (hints.includes('onButCold') || isRecent(cold.seenAt, at));
    return { since: goesOn ? cold.since : at, seenAt: at };
  }
  const isUnread = state.boilerOn && state.boilerTempC === null;
  return isUnread && isRecent(cold?.seenAt, at) ? cold : null;
}

/** Takes in one live reading, made at `at` in epoch ms. */
export function stepHints(memory: HintMemory, state: OperatingState, at: number): HintMemory {
  const frostSeenAt = stepFrost(memory, state, at);
  const cold = stepCold(memory, state, at);
  const igniting = state.mode === 'ignition';
  const ignitions = (igniting && !memory.igniting ? [...memory.ignitions, at] : memory.ignitions)
    .filter((startedAt) => at - startedAt < IGNITION_WINDOW_MS)
    .slice(-MANY_IGNITIONS);

  const holds: Record<Hint, boolean> = {
    frostRisk: frostSeenAt !== undefined,
    onButCold: cold !== null && cold.seenAt - cold.since >= COLD_FOR_MS,
    manyIgnitions: ignitions.length === MANY_IGNITIONS,
  };
  const hints = hintSchema.options.filter((hint) => holds[hint]);
  return { hints, frostSeenAt, cold, igniting, ignitions };
}
