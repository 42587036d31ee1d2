import type { Capabilities, UnsupportedReason } from '@boiler/shared/contract/capabilities';
import type { Circuit } from '@boiler/shared/contract/common';
import { BOILER_SET_RANGE_C, type Range } from '@boiler/shared/contract/limits';
import { intersect, SETPOINT_LIMITS_C } from '@boiler/shared/rules/ranges';
import { withoutUnknown } from './replyValues.ts';

/** A gateway that dies leaves its last target in force, so it never writes a cold one for heating. */
const LOWEST_TARGET_C: Record<Circuit, number> = { ch: BOILER_SET_RANGE_C.min, dhw: 0 };

/** The range that the boiler lets its setting take, or why it cannot be set. */
export type Settable = Range | UnsupportedReason;

interface Offer extends Record<Circuit, Settable> {
  /** Null where it works. */
  power: UnsupportedReason | null;
  summer: UnsupportedReason | null;
}

function usable(circuit: Circuit, offered: Settable) {
  if (typeof offered === 'string') return { range: null, reason: offered };
  const range = {
    min: Math.max(LOWEST_TARGET_C[circuit], Math.ceil(offered.min)),
    max: Math.floor(offered.max),
  };
  return intersect(range, SETPOINT_LIMITS_C[circuit])
    ? { range, reason: null }
    : { range: null, reason: 'rangeOutsideLimits' as const };
}

/** A schedule is a series of setpoints, so a circuit has both or neither. */
export function gatewayCapabilities(offer: Offer): Capabilities {
  const ch = usable('ch', offer.ch);
  const dhw = usable('dhw', offer.dhw);
  return {
    ranges: { ch: ch.range, dhw: dhw.range },
    unsupported: withoutUnknown({
      power: offer.power,
      boilerSet: ch.reason,
      dhwSet: dhw.reason,
      summer: offer.summer,
      chSchedule: ch.reason,
      dhwSchedule: dhw.reason,
      clearAlarm: 'clearAtBoiler',
      wifiSetup: 'hostNetwork',
    }),
  };
}
