import { toInstant } from '@boiler/shared/clock';
import type { Circuit } from '@boiler/shared/contract/common';
import type { OperatingState } from '@boiler/shared/contract/status';
import { isSwitchedOff, overrideInForce } from '@boiler/shared/schedule/target';
import type { ControllerContext } from '../context.ts';
import type { BoilerState } from '../drivers/driver.types.ts';
import { shownMode } from './goal.ts';
import type { Heating } from './heating.service.ts';

/** A reading, with the targets that the boiler really has and where each comes from. */
export function operatingStateOf(
  { saved, time }: ControllerContext,
  heating: Heating,
  state: BoilerState,
): OperatingState {
  const { program } = saved.value;
  const controlMode = shownMode(program.controlMode, state.summer);

  function activeOn(circuit: Circuit) {
    const { targetC } = state.circuits[circuit];
    if (targetC === null || !state.reading.boilerOn || isSwitchedOff(circuit, controlMode)) {
      return { setC: null, source: null, until: null };
    }
    const goal = heating.goalFor(state, circuit);
    return {
      setC: targetC,
      source: goal?.setC === targetC ? goal.source : ('boiler' as const),
      until: goal?.until ? toInstant(goal.until) : null,
    };
  }
  const overrideOn = (circuit: Circuit) =>
    time.isConfirmed ? overrideInForce(program.overrides[circuit], time.now()) : null;

  const [ch, dhw] = [activeOn('ch'), activeOn('dhw')];
  return {
    ...state.reading,
    controlMode,
    boilerSetC: heating.baseOf(state, 'ch'),
    dhwSetC: heating.baseOf(state, 'dhw'),
    activeSetC: ch.setC,
    activeSource: ch.source,
    activeUntil: ch.until,
    activeDhwSetC: dhw.setC,
    activeDhwSource: dhw.source,
    activeDhwUntil: dhw.until,
    overrides: { ch: overrideOn('ch'), dhw: overrideOn('dhw') },
  };
}
