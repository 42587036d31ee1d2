import type { Range } from '../contract/limits.ts';
import type { Override } from '../contract/schedule.ts';
import { clamp } from '../rules/ranges.ts';

export type OverrideKind = NonNullable<Override['kind']>;
export const OVERRIDE_KINDS: OverrideKind[] = ['boost', 'away'];

const FROM_SETPOINT_C: Record<OverrideKind, number> = { boost: 10, away: -10 };

export const proposedOverrideC = (kind: OverrideKind, baseC: number, limits: Range) =>
  clamp(baseC + FROM_SETPOINT_C[kind], limits);
