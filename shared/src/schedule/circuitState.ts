import type { Circuit } from '../contract/common.ts';
import type { OperatingState } from '../contract/status.ts';

/** One circuit's share of a report, under the same names for both circuits. */
export function circuitStateOf(state: OperatingState, circuit: Circuit) {
  const isHeating = circuit === 'ch';
  return {
    baseC: isHeating ? state.boilerSetC : state.dhwSetC,
    activeC: isHeating ? state.activeSetC : state.activeDhwSetC,
    source: isHeating ? state.activeSource : state.activeDhwSource,
    until: isHeating ? state.activeUntil : state.activeDhwUntil,
    override: state.overrides[circuit],
  };
}
