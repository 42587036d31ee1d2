import type { Mode } from '@boiler/shared/contract/status';
import { isFields } from '../network/replyValues.ts';
import { rawNumberOf } from './oekofen.values.ts';

const NUMBERED_MODES: Record<number, Mode> = {
  1: 'ignition',
  2: 'ignition',
  3: 'ignition',
  4: 'work',
  5: 'extinguishing',
  6: 'standby',
  8: 'alarm',
  9: 'alarm',
  11: 'alarm',
  97: 'standby',
  98: 'standby',
  99: 'standby',
  100: 'standby',
  101: 'standby',
};
const HIGHEST_NUMBERED_MODE = 101;

/** Only these bits have been seen on real boilers. For any other, the boiler's own words show. */
const BIT_MODES: Record<number, Mode> = {
  [2 ** 4]: 'work',
  [2 ** 5]: 'extinguishing',
  [2 ** 31]: 'standby',
};
/** Bits 0 to 12 and 31 name a state. The others are remarks, such as "above restart temperature". */
const STATE_BITS = 0x80001fff;

function isBitSet(field: unknown, state: number): boolean {
  if (isFields(field)) return !('format' in field);
  // Without metadata it is a plain number, unless the numbered list has no such state.
  return state > HIGHEST_NUMBERED_MODE || state in BIT_MODES;
}

/** `L_state` is a number on some firmware and a bit set on other, where 4 means something else. */
export function modeOf(field: unknown): Mode {
  const state = rawNumberOf(field);
  if (state === null || !Number.isInteger(state) || state < 0 || state >= 2 ** 32) return 'other';
  // `&` gives a signed result, and bit 31 is in use.
  const mode = isBitSet(field, state)
    ? BIT_MODES[(state & STATE_BITS) >>> 0]
    : NUMBERED_MODES[state];
  return mode ?? 'other';
}
