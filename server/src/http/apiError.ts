import type { ErrorCode } from '@boiler/shared/contract/error';

/** A refusal that the caller is meant to read. Anything else that is thrown answers 500. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}
