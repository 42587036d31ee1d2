import { COMMAND_ERRORS, type CommandError } from '@boiler/shared/contract/command';
import { BoilerError, type BoilerFault } from '../drivers/boilerError.ts';

/** The controller's own "no", where a `BoilerError` is the boiler's. */
export class Refusal extends Error {
  override readonly name = 'Refusal';

  constructor(readonly reason: CommandError) {
    super(COMMAND_ERRORS[reason]);
  }
}

const REASON_FOR_FAULT: Record<BoilerFault, CommandError> = {
  unreachable: 'boilerUnreachable',
  interfaceOff: 'boilerUnreachable',
  wrongLogin: 'boilerUnreachable',
  busy: 'boilerUnreachable',
  badReply: 'boilerUnreachable',
  notABoiler: 'wrongBoiler',
  wrongBoiler: 'wrongBoiler',
  expired: 'expired',
  unsupported: 'unsupported',
  outOfRange: 'outOfRange',
  refused: 'refused',
  notConfirmed: 'notConfirmed',
};

/** Null for a failure that is neither the controller's decision nor the boiler's, such as a full disk. */
export function reasonFor(error: unknown): CommandError | null {
  if (error instanceof Refusal) return error.reason;
  return error instanceof BoilerError ? REASON_FOR_FAULT[error.fault] : null;
}
