import { DAY_MS } from '../clock.ts';
import type { Circuit } from '../contract/common.ts';
import type { Range } from '../contract/limits.ts';
import type { Override, Week } from '../contract/schedule.ts';
import type { ControlMode, TargetSource } from '../contract/status.ts';
import { clamp } from '../rules/ranges.ts';
import { advanceSteadily, wallClockAt } from './wallClock.ts';
import { intervalsOn, MINUTES_A_DAY, spanOf } from './wallTime.ts';

export const GAP_SETBACK_C = 10;

/** Daylight saving can skip a week's only interval, which then runs a week later. */
const LOOK_AHEAD_MS = 15 * DAY_MS;

/** All that decides one circuit's target. */
export interface Plan {
  circuit: Circuit;
  days: Week;
  /** The owner's setpoint for this circuit. */
  baseC: number;
  /** What the controller declares that the circuit can hold. */
  range: Range;
  controlMode: ControlMode;
  override: Override | null;
  timeZone: string;
}

export interface Target {
  setC: number;
  source: Exclude<TargetSource, 'boiler'>;
}

interface TargetChange extends Target {
  /** Epoch ms. */
  at: number;
}

export const gapTargetC = (baseC: number, range: Range) => clamp(baseC - GAP_SETBACK_C, range);

export const isSwitchedOff = (circuit: Circuit, controlMode: ControlMode) =>
  circuit === 'ch' && controlMode === 'summer';

export const followsSchedule = (circuit: Circuit, controlMode: ControlMode) =>
  controlMode !== 'manual' && !isSwitchedOff(circuit, controlMode);

export const overrideInForce = (override: Override | null, instant: number) =>
  override && instant < Date.parse(override.until) ? override : null;

/** Null while the circuit is off, which an override does not change. `instant` is epoch ms. */
export function targetAt(plan: Plan, instant: number): Target | null {
  return isSwitchedOff(plan.circuit, plan.controlMode) ? null : runningTargetAt(plan, instant);
}

/** When the target next takes another value or source; null if it never does by itself. */
export function nextChange(plan: Plan, instant: number): TargetChange | null {
  const present = targetAt(plan, instant);
  if (!present) return null;

  const override = overrideInForce(plan.override, instant);
  if (override) {
    const at = Date.parse(override.until);
    return { at, ...runningTargetAt(plan, at) };
  }
  if (!followsSchedule(plan.circuit, plan.controlMode)) return null;

  for (let at = nextEdge(plan, instant); at < instant + LOOK_AHEAD_MS; at = nextEdge(plan, at)) {
    const target = runningTargetAt(plan, at);
    if (target.setC !== present.setC || target.source !== present.source) return { at, ...target };
  }
  return null;
}

function runningTargetAt(plan: Plan, instant: number): Target {
  const { baseC, range } = plan;
  const override = overrideInForce(plan.override, instant);
  if (override) return { setC: clamp(override.setC, range), source: 'override' };
  if (plan.controlMode === 'manual') return { setC: clamp(baseC, range), source: 'manual' };

  const { day, minute } = wallClockAt(instant, plan.timeZone);
  const running = intervalsOn(plan.days, day).find((interval) => {
    const { start, end } = spanOf(interval);
    return start <= minute && minute < end;
  });
  return running
    ? { setC: clamp(running.setC, range), source: 'schedule' }
    : { setC: gapTargetC(baseC, range), source: 'gap' };
}

/** The next start, end, midnight or change of the clocks. */
function nextEdge({ days, timeZone }: Plan, instant: number): number {
  const { day, minute } = wallClockAt(instant, timeZone);
  const edges = intervalsOn(days, day)
    .map(spanOf)
    .flatMap(({ start, end }) => [start, end]);
  const edge = Math.min(MINUTES_A_DAY, ...edges.filter((candidate) => candidate > minute));
  return advanceSteadily(instant, edge - minute, timeZone);
}
