import type { CommandAction, CommandError, CommandState } from '@boiler/shared/contract/command';
import type { BootTime } from '@boiler/shared/contract/link';
import type { Flag, Json } from '../db/columns.ts';

export interface CommandRow {
  deviceId: string;
  id: string;
  /** The device's version when it was posted, which orders commands of the same millisecond. */
  position: number;
  slot: string;
  action: Json<CommandAction>;
  byUserId: string | null;
  state: CommandState;
  error: CommandError | null;
  createdAt: number;
  resolvedAt: number | null;
  /** On the controller's clock. It is fixed at the first sending, so no resend can extend it. */
  deadline: Json<BootTime> | null;
  /** The controller's answer has been acted on, in time or late. */
  answered: Flag;
}

export interface CommandTables {
  commands: CommandRow;
}
