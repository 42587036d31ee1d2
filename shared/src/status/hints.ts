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
/** After a longer silence the boiler may have been hot meanwhile, so the hour starts again. */
const UNOBSERVED_MS = 10 * MINUTE_MS;

/** One start every half hour wears the igniter, and wastes the pellets of each burn-out. */
const MANY_IGNITIONS = 8;
const IGNITION_WINDOW_MS = 4 * HOUR_MS;

/** What the hints need to remember between readings. It is plain JSON. */
export interface HintMemory {
  hints: Hint[];
  cold: { since: number; seenAt: number } | null;
  igniting: boolean;
  /** When the latest ignitions began, oldest first. */
  ignitions: number[];
}

export const NO_HINTS: HintMemory = { hints: [], cold: null, igniting: false, ignitions: [] };

function isFrostRisk(state: OperatingState, wasAtRisk: boolean): boolean {
  if (state.boilerOn && state.mode !== 'off' && state.controlMode !== 'summer') return false;
  const marginC = wasAtRisk ? THAW_MARGIN_C : 0;
  const reaches = (tempC: number | null, limitC: number) =>
    tempC !== null && tempC <= limitC + marginC;
  return (
    reaches(state.outdoorTempC, FROST_OUTDOORS_C) ||
    reaches(state.roomTempC, FROST_INDOORS_C) ||
    reaches(state.boilerTempC, FROST_INDOORS_C)
  );
}

function isCold({ boilerOn, boilerTempC, activeSetC }: OperatingState): boolean {
  if (!boilerOn || boilerTempC === null || activeSetC === null) return false;
  return boilerTempC < Math.min(COLD_WATER_C, activeSetC - COLD_BELOW_TARGET_C);
}

function coldSince({ cold, hints }: HintMemory, at: number): number {
  const goesOn = cold && (hints.includes('onButCold') || at - cold.seenAt <= UNOBSERVED_MS);
  return goesOn ? cold.since : at;
}

/** Takes in one live reading, made at `at` in epoch ms. */
export function stepHints(memory: HintMemory, state: OperatingState, at: number): HintMemory {
  const cold = isCold(state) ? { since: coldSince(memory, at), seenAt: at } : null;
  const igniting = state.mode === 'ignition';
  const ignitions = (igniting && !memory.igniting ? [...memory.ignitions, at] : memory.ignitions)
    .filter((startedAt) => at - startedAt < IGNITION_WINDOW_MS)
    .slice(-MANY_IGNITIONS);

  const holds: Record<Hint, boolean> = {
    frostRisk: isFrostRisk(state, memory.hints.includes('frostRisk')),
    onButCold: cold !== null && at - cold.since >= COLD_FOR_MS,
    manyIgnitions: ignitions.length === MANY_IGNITIONS,
  };
  return { hints: hintSchema.options.filter((hint) => holds[hint]), cold, igniting, ignitions };
}
