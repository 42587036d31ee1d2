import type { Circuit } from '@boiler/shared/contract/common';
import type { StatusSnapshot } from '@boiler/shared/contract/status';
import type { TempUnit } from '@boiler/shared/contract/user';
import { circuitStateOf } from '@boiler/shared/schedule/circuitState';
import { isSwitchedOff, targetAt, type Plan } from '@boiler/shared/schedule/target';
import { t } from 'i18next';
import { setpointText } from './format';
import { boilerTimeText, gapReason, overrideName } from './scheduleText';

// The target in force is the controller's own word. Only what follows it is worked out here.

export interface TargetFacts {
  status: StatusSnapshot;
  timeZone: string;
  unit: TempUnit;
  now: number;
}

function withEnd(held: string, until: string | null, { now, timeZone }: TargetFacts): string {
  if (until === null) return held;
  return t('schedules.target.until', { held, time: boilerTimeText(until, now, timeZone) });
}

/** "70° by schedule until 22:00" */
export function targetHeadline(facts: TargetFacts): string {
  const { status, unit } = facts;
  const { baseC, activeC, source, until, override } = circuitStateOf(status, 'ch');
  if (!status.boilerOn) return t('schedules.target.off');
  if (isSwitchedOff('ch', status.controlMode)) return t('schedules.target.summer');
  if (activeC === null || source === null) return t('schedules.target.idle');

  const held = t(`schedules.target.held.${source}`, {
    value: setpointText(activeC, unit),
    base: setpointText(baseC, unit),
    kind: overrideName(override),
  });
  return withEnd(held, until, facts);
}

/** "Then 55°, your 65° setpoint minus 10". Null where the headline says it all. */
export function targetSequel({ status, unit }: TargetFacts, plan: Plan | null): string | null {
  const { baseC, source, until } = circuitStateOf(status, 'ch');
  // A boiler that sets its own target reports that, and no setpoint of the owner's.
  if (source === 'manual' || source === 'boiler' || baseC === null) return null;
  const base = setpointText(baseC, unit);
  if (!plan) return t('schedules.target.setpoint', { base });

  const next = until === null ? null : targetAt(plan, Date.parse(until));
  const value = setpointText(next?.setC ?? null, unit);
  const why = gapReason(baseC, plan.range, unit);
  if (source === 'gap') {
    const sentence = next ? t('schedules.target.gapThen', { why, value }) : why;
    return sentence.charAt(0).toUpperCase() + sentence.slice(1);
  }
  if (!next) return t('schedules.target.setpoint', { base });
  return next.source === 'gap'
    ? t('schedules.target.thenGap', { value, why })
    : t('schedules.target.then', { value, base });
}

/** "The schedule holds 70° until 22:00". Null while the setpoint itself is what runs. */
export function departureFromSetpoint(facts: TargetFacts, circuit: Circuit): string | null {
  const { baseC, activeC, source, until, override } = circuitStateOf(facts.status, circuit);
  if (activeC === null || activeC === baseC || source === null || source === 'manual') return null;
  const value = setpointText(activeC, facts.unit);
  const held = t(`schedules.target.line.${source}`, { value, kind: overrideName(override) });
  return withEnd(held, until, facts);
}
