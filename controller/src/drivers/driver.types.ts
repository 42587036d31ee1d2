import type { Cancel } from '@boiler/shared/clock';
import type { Circuit } from '@boiler/shared/contract/common';
import type { BoilerDescription } from '@boiler/shared/contract/link';
import type { Reading } from '@boiler/shared/contract/status';

export interface BoilerAlarm {
  /** The same for one occurrence in every read, and different for the next occurrence. */
  key: string;
  code: number;
  text: string;
  advice: string | null;
  active: boolean;
  resettable: boolean;
  /** `YYYY-MM-DDTHH:MM:SS` on the boiler's own clock, which has no zone and can be years off. */
  raisedLocal: string | null;
  clearedLocal: string | null;
}

export interface CircuitValues {
  /** The setting as the boiler stores it: what a `setpoint` change writes and reads back. */
  settingC: number | null;
  /** What the boiler aims for now. Its own timer or weather control can move it off the setting. */
  targetC: number | null;
}

/** One read of a boiler. It holds no secret, so all of it may be logged, sent or printed. */
export interface BoilerState {
  description: BoilerDescription;
  /** A hash that tells this boiler from another at the same address; null where it has no identity. */
  fingerprint: string | null;
  reading: Reading;
  circuits: Record<Circuit, CircuitValues>;
  /** Whether the boiler is set to hot water only; null where it does not say. */
  summer: boolean | null;
  /** From a boiler that counts nothing itself. The controller adds it up into `burntKgToday`. */
  burnRateKgH: number | null;
  /** Active alarms, with the boiler's log where it keeps one. Null is "not read", never "none". */
  alarms: BoilerAlarm[] | null;
}

export type BoilerChange =
  | { type: 'power'; on: boolean }
  | { type: 'setpoint'; circuit: Circuit; setC: number }
  | { type: 'summer'; on: boolean }
  | { type: 'clearAlarm'; key: string };

export interface WriteConditions {
  /** Asked right before the request leaves, after any wait in the driver's own queue. */
  isInTime(): boolean;
  /** The boiler that the controller was paired with. Any other is not written to. */
  fingerprint: string | null;
}

/** Reads one boiler and writes single values to it. Both fail with a `BoilerError`. */
export interface Driver {
  readonly pollEveryMs: number;
  /** Never gives an old value as a new one: a boiler that does not answer is a failure. */
  read(): Promise<BoilerState>;
  /** Sends the change once, and resolves with the state in which it read back. */
  write(change: BoilerChange, conditions: WriteConditions): Promise<BoilerState>;
  /** For a boiler that tells of changes itself, so that they need not wait for the next poll. */
  onChange?(listener: () => void): Cancel;
  /** Abandons what is in flight. */
  close(): void;
}
