import { z } from 'zod';

/** Each error code with the HTTP status that it travels under. */
export const ERROR_STATUS = {
  invalid: 400,
  wrongCode: 400,
  unauthorized: 401,
  forbidden: 403,
  notFound: 404,
  alreadyPaired: 409,
  pairingClosed: 409,
  controllerOffline: 409,
  unsupported: 409,
  staleRevision: 409,
  conflict: 409,
  limitReached: 409,
  tooLarge: 413,
  tooManyRequests: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorBodySchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
    message: z.string(),
  }),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
