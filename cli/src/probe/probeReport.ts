import type { BoilerAlarm, BoilerState } from '@boiler/controller/drivers/driver.types';
import { operatingStateOf } from '@boiler/controller/heating/operatingState';
import { toInstant } from '@boiler/shared/clock';
import { roundTo } from '@boiler/shared/rules/units';

/** A boiler's clock has no zone. The computer beside it is taken to be in the same one. */
const probedAlarm = ({ code, text, advice, raisedLocal, resettable }: BoilerAlarm) => ({
  code,
  text,
  advice,
  raisedAt: raisedLocal && toInstant(Date.parse(raisedLocal)),
  clearedAt: null,
  resettable,
});

/** What a new gateway would report of this boiler. Even the hash of its identity is left out. */
export function probeReportOf(state: BoilerState, now: number) {
  const { model, firmware, capabilities } = state.description;
  const alarms = state.alarms ?? [];
  return {
    model,
    firmware,
    snapshot: { at: toInstant(now), ...operatingStateOf(state) },
    burnRateKgH: state.burnRateKgH && roundTo(state.burnRateKgH, 2),
    alarmsListed: state.alarms !== null,
    alarms: alarms.filter(({ active }) => active).map(probedAlarm),
    pastAlarmCount: alarms.filter(({ active }) => !active).length,
    capabilities,
  };
}

export type ProbeReport = ReturnType<typeof probeReportOf>;
