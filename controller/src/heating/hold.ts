import { MINUTE_MS } from '@boiler/shared/clock';
import type { Hold } from '../saved/state.types.ts';
import { isBase, periodOf, type Goal } from './goal.ts';

/** A write that got no answer and has not shown by now is taken as lost. */
const SETTLE_MS = 2 * MINUTE_MS;
/** Further tries for one boundary, each only after a read has shown that the last one was lost. */
export const RETRIES = 2;

export type Step =
  | { kind: 'write'; triesLeft: number }
  /** Nothing is sent. `hold` is what to remember; null hands the base back to the boiler. */
  | { kind: 'rest'; hold: Hold | null };

/** What to do about one circuit, whose boiler now has `settingC`. */
export function nextStep(hold: Hold | null, settingC: number, goal: Goal, now: number): Step {
  const period = periodOf(goal);
  const attempt = hold?.attempt;
  const mayStillLand =
    attempt && settingC !== attempt.toC && Math.abs(now - attempt.at) < SETTLE_MS;
  const settled: Step = {
    kind: 'rest',
    hold: isBase(goal) ? null : { baseC: hold?.baseC ?? settingC, period, attempt: null },
  };

  if (settingC === goal.setC) return mayStillLand ? { kind: 'rest', hold } : settled;
  if (hold?.period !== period) return { kind: 'write', triesLeft: RETRIES };
  // Someone changed it at the panel, and that stands until the next boundary.
  if (settingC !== attempt?.fromC) return settled;
  if (mayStillLand || attempt.triesLeft === 0) return { kind: 'rest', hold };
  return { kind: 'write', triesLeft: attempt.triesLeft - 1 };
}
