import { MINUTE_MS } from '@boiler/shared/clock';
import rateLimit from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { ApiError } from './apiError.ts';
import type { App } from './http.types.ts';

/** A route's `config.rateLimit`. It counts for each account, or for each address on a public route. */
export const perMinute = (max: number) => ({ max, timeWindow: MINUTE_MS });

const senderOf = (request: FastifyRequest) =>
  request.routeOptions.config.public ? request.ip : request.caller.userId;

export async function registerRateLimits(app: App): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    keyGenerator: senderOf,
    errorResponseBuilder: (_request, { max, after }) =>
      new ApiError('tooManyRequests', `The limit is ${max} of these. Try again in ${after}.`),
  });
}
