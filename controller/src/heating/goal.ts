import type { Circuit } from '@boiler/shared/contract/common';
import type { ControlMode } from '@boiler/shared/contract/status';
import { nextChange, targetAt, type Plan, type Target } from '@boiler/shared/schedule/target';
import type { BoilerState } from '../drivers/driver.types.ts';
import type { Program } from '../saved/state.types.ts';

/** What a circuit should hold, and until when (epoch ms). */
export interface Goal extends Target {
  until: number | null;
}

/** The base is not clamped: it goes back to the boiler just as it came. */
export const baseGoal = (baseC: number): Goal => ({ setC: baseC, source: 'manual', until: null });

export const isBase = (goal: Goal) => goal.source === 'manual';

/** The same from one boundary to the next, and different after it. */
export const periodOf = ({ source, setC, until }: Goal) => `${source} ${setC} until ${until}`;

/** Summer is the boiler's own setting, so its panel has the last word on it. */
export function shownMode(chosen: ControlMode, summer: boolean | null): ControlMode {
  if (summer) return 'summer';
  return chosen === 'summer' && summer === false ? 'manual' : chosen;
}

export function goalOf(
  program: Program,
  boiler: BoilerState,
  { circuit, baseC, timeZone }: { circuit: Circuit; baseC: number; timeZone: string },
  now: number,
): Goal {
  const { ranges, unsupported } = boiler.description.capabilities;
  const range = ranges[circuit];
  if (!range || unsupported[`${circuit}Schedule`]) return baseGoal(baseC);

  // Finding a boiler in summer mode starts no schedule: only the owner does.
  const { controlMode: chosen } = program;
  const plan: Plan = {
    circuit,
    baseC,
    range,
    timeZone,
    days: program.schedules[circuit].days,
    override: program.overrides[circuit],
    controlMode: chosen === 'manual' ? chosen : shownMode(chosen, boiler.summer),
  };
  const target = targetAt(plan, now);
  if (!target || target.source === 'manual') return baseGoal(baseC);
  return { ...target, until: nextChange(plan, now)?.at ?? null };
}
