export type BoilerFault =
  // Reaching the boiler
  | 'unreachable'
  | 'interfaceOff'
  | 'wrongLogin'
  | 'busy'
  | 'notABoiler'
  | 'badReply'
  // Writing to it
  | 'expired'
  | 'unsupported'
  | 'outOfRange'
  | 'wrongBoiler'
  | 'refused'
  | 'notConfirmed';

/** The message says what to check. It is shown to people, so it never holds a URL, login or reply. */
export class BoilerError extends Error {
  override readonly name = 'BoilerError';

  constructor(
    readonly fault: BoilerFault,
    message: string,
  ) {
    super(message);
  }
}
