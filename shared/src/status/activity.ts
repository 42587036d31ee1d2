import type { Mode, OperatingState } from '../contract/status.ts';

/** Within this of its target, a burning boiler is holding the temperature and not chasing it. */
const AT_TARGET_C = 1;

/** What the boiler is doing, which is finer than its mode. Each has one sentence in the app. */
export type Activity =
  | Exclude<Mode, 'work'>
  | 'heating'
  | 'holding'
  | 'aboveTarget'
  | 'heatingWater'
  | 'burning'
  | 'embers';

type Facts = Pick<OperatingState, 'mode' | 'boilerTempC' | 'activeSetC' | 'outputs'>;

function whileBurning({ boilerTempC, activeSetC, outputs }: Facts): Activity {
  // A boiler raises its own target to load the tank, so the heating's target would mislead.
  if (outputs.dhwPump && (activeSetC === null || outputs.chPump === false)) return 'heatingWater';
  if (activeSetC === null || boilerTempC === null) return 'burning';
  if (Math.abs(boilerTempC - activeSetC) <= AT_TARGET_C) return 'holding';
  return boilerTempC < activeSetC ? 'heating' : 'aboveTarget';
}

/** A boiler waits in supervision until it is several degrees below its target. */
function whileSupervising({ boilerTempC, activeSetC }: Facts): Activity {
  const known = boilerTempC !== null && activeSetC !== null;
  return known && boilerTempC >= activeSetC - AT_TARGET_C ? 'supervision' : 'embers';
}

export function activityOf(facts: Facts): Activity {
  if (facts.mode === 'work') return whileBurning(facts);
  return facts.mode === 'supervision' ? whileSupervising(facts) : facts.mode;
}
