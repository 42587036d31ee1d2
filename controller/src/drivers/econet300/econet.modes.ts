import type { Mode } from '@boiler/shared/contract/status';

/** `curr.mode`. Other tables for this field are in circulation, and owners report them as wrong. */
const MODES: Record<number, Mode> = {
  0: 'off',
  1: 'standby',
  2: 'ignition',
  3: 'work',
  4: 'supervision',
  5: 'standby',
  6: 'cleaning',
  7: 'extinguishing',
  8: 'alarm',
  12: 'ignition',
  17: 'work',
  18: 'supervision',
  23: 'ignition',
};

/** For a module that does not give the panel's own wording. */
const OTHER_MODE_NAMES: Record<number, string> = {
  9: 'Manual control',
  10: 'Unsealing',
  13: 'Purge',
  14: 'Flame check',
  15: 'Losing flame',
  16: 'Preventive run',
  19: 'Calibration',
  20: 'Maintaining',
  21: 'Afterburn',
  22: 'Chimney sweep',
  24: 'Door open',
  25: 'Cooling',
  26: 'Safe mode',
};

export const modeOf = (code: number | null): Mode =>
  code === null ? 'other' : (MODES[code] ?? 'other');

export const otherModeName = (code: number) => OTHER_MODE_NAMES[code] ?? `Mode ${code}`;
