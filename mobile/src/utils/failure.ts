import type { ErrorCode } from '@boiler/shared/contract/error';
import type { WifiSetupErrorCode } from '@boiler/shared/contract/wifiSetup';
import { t } from 'i18next';
import type { failure as failureTexts } from '../text/failure';

/** Failures that the app has its own words for. */
type OwnFailureKind = keyof typeof failureTexts;
export type FailureKind = OwnFailureKind | ErrorCode | WifiSetupErrorCode;

/** Something that can go wrong in ordinary use. Its `message` is fit to show. */
export class Failure extends Error {
  readonly kind: FailureKind;

  constructor(kind: FailureKind, message: string, cause?: unknown) {
    super(message, { cause });
    this.kind = kind;
  }

  /** No answer came, so a request to change something may or may not have been carried out. */
  get unanswered(): boolean {
    return this.kind === 'offline' || this.kind === 'unreachable' || this.kind === 'timeout';
  }
}

export const ownFailure = (kind: OwnFailureKind, cause?: unknown) =>
  new Failure(kind, t(`failure.${kind}`), cause);

/** For `catch`. Anything but a Failure is a bug, and is thrown on so that it gets reported. */
export function asFailure(error: unknown): Failure {
  if (error instanceof Failure) return error;
  throw error;
}
