import { toInstant } from '@boiler/shared/clock';
import type { Circuit } from '@boiler/shared/contract/common';
import type { Override } from '@boiler/shared/contract/schedule';
import type { ControlMode, OperatingState } from '@boiler/shared/contract/status';
import { isSwitchedOff } from '@boiler/shared/schedule/target';
import type { BoilerState } from '../drivers/driver.types.ts';
import { baseGoal, shownMode, type Goal } from './goal.ts';

interface CircuitIntent {
  baseC: number | null;
  goal: Goal | null;
  override: Override | null;
}

/** What the controller means the boiler to do. */
export type Intent = Record<Circuit, CircuitIntent> & { controlMode: ControlMode };

/** A new controller's: Manual, with the boiler's own values. */
function noIntent({ circuits }: BoilerState): Intent {
  const on = (circuit: Circuit) => {
    const baseC = circuits[circuit].settingC;
    return { baseC, goal: baseC === null ? null : baseGoal(baseC), override: null };
  };
  return { controlMode: 'manual', ch: on('ch'), dhw: on('dhw') };
}

/** A reading, with the targets that the boiler really has and where each comes from. */
export function operatingStateOf(state: BoilerState, intent = noIntent(state)): OperatingState {
  const controlMode = shownMode(intent.controlMode, state.summer);

  function activeOn(circuit: Circuit) {
    const { targetC } = state.circuits[circuit];
    const { goal } = intent[circuit];
    if (targetC === null || !state.reading.boilerOn || isSwitchedOff(circuit, controlMode)) {
      return { setC: null, source: null, until: null };
    }
    return {
      setC: targetC,
      source: goal?.setC === targetC ? goal.source : ('boiler' as const),
      until: goal?.until ? toInstant(goal.until) : null,
    };
  }

  const [ch, dhw] = [activeOn('ch'), activeOn('dhw')];
  return {
    ...state.reading,
    controlMode,
    // A boiler that sets its own target has no other setpoint to show.
    boilerSetC: intent.ch.baseC ?? state.circuits.ch.targetC,
    dhwSetC: intent.dhw.baseC ?? state.circuits.dhw.targetC,
    activeSetC: ch.setC,
    activeSource: ch.source,
    activeUntil: ch.until,
    activeDhwSetC: dhw.setC,
    activeDhwSource: dhw.source,
    activeDhwUntil: dhw.until,
    overrides: { ch: intent.ch.override, dhw: intent.dhw.override },
  };
}
