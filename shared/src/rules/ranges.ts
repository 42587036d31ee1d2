import type { Capabilities } from '../contract/capabilities.ts';
import type { Circuit } from '../contract/common.ts';
import { BOILER_SET_RANGE_C, DHW_SET_RANGE_C, type Range } from '../contract/limits.ts';

export const SETPOINT_LIMITS_C: Record<Circuit, Range> = {
  ch: BOILER_SET_RANGE_C,
  dhw: DHW_SET_RANGE_C,
};

export const clamp = (value: number, { min, max }: Range) => Math.min(max, Math.max(min, value));

export const isWithin = (value: number, { min, max }: Range) => value >= min && value <= max;

export function intersect(first: Range, second: Range): Range | null {
  const shared = { min: Math.max(first.min, second.min), max: Math.min(first.max, second.max) };
  return shared.min <= shared.max ? shared : null;
}

/** The setpoints that both the product and this boiler allow; null where there are none. */
export function setpointRange(capabilities: Capabilities, circuit: Circuit): Range | null {
  const boilerRange = capabilities.ranges[circuit];
  return boilerRange && intersect(boilerRange, SETPOINT_LIMITS_C[circuit]);
}
