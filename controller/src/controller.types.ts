import type { EventEmitter } from 'node:events';
import type { Clock } from '@boiler/shared/clock';
import type { OperatingState } from '@boiler/shared/contract/status';
import type { Verdict } from './commands/commands.service.ts';
import type { ControllerEvents } from './context.ts';
import type { Driver } from './drivers/driver.types.ts';
import type { Radio } from './wifi/radio.types.ts';

/** What sets a stand-in apart from a controller that anyone could own. */
export interface StandInScript {
  serial: string;
  /** Its pairing window is always open, with this code. */
  code: string;
  verdict: () => Verdict;
  adjustState: (state: OperatingState) => OperatingState;
}

export interface ControllerOptions {
  /** For its identity, its state and the reports that wait. */
  folder: string;
  serverUrl: string;
  driver: Driver;
  clock: Clock;
  events: EventEmitter<ControllerEvents>;
  /** Null for a boiler with no memory to wear out. */
  dailyWriteLimit: number | null;
  /** Whether the system knows its clock to be right. Asked until the time is confirmed. */
  isSystemClockSet: () => Promise<boolean>;
  /** Without one, the controller is a gateway on its computer's network. */
  radio?: Radio;
  standIn?: StandInScript;
}
