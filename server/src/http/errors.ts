import { ERROR_STATUS, type ErrorBody } from '@boiler/shared/contract/error';
import { MAX_MESSAGE_BYTES } from '@boiler/shared/contract/limits';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { outageIn } from '../db/outage.ts';
import { ApiError } from './apiError.ts';

function describeInvalid({ validation = [], validationContext }: FastifyError): string {
  const [first] = validation;
  const field = first?.instancePath.slice(1).replaceAll('/', '.');
  return `${field || validationContext}: ${first?.message}`;
}

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) return new ApiError('invalid', describeInvalid(error));
  const outage = outageIn(error);
  if (outage) return new ApiError('unavailable', outage);

  const { statusCode = 500, message } = error;
  if (statusCode === 413) {
    return new ApiError('tooLarge', `A body can have at most ${MAX_MESSAGE_BYTES / 1024} KiB.`);
  }
  if (statusCode === 415) {
    return new ApiError('invalid', 'Send the body as JSON, with content-type: application/json.');
  }
  if (statusCode < 500) return new ApiError('invalid', message);
  return new ApiError('internal', 'The server could not do that. Try again in a moment.');
}

/** What to tell the caller. A failure that is not theirs is logged. */
export function explainError(error: FastifyError, request: FastifyRequest): ApiError {
  const explained = toApiError(error);
  if (explained.code === 'internal' || outageIn(error)) {
    request.log.error({ err: error, req: request }, 'A request failed');
  }
  return explained;
}

/** Gives every failure the shape `{ error: { code, message } }`. */
export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { code, message } = explainError(error, request);
  if (code === 'unauthorized') reply.header('www-authenticate', 'Bearer');
  const body: ErrorBody = { error: { code, message } };
  void reply.status(ERROR_STATUS[code]).type('application/json').send(JSON.stringify(body));
}
