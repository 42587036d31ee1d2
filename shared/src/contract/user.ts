import { z } from 'zod';
import { MAX_NAME_LENGTH } from './limits.ts';

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .max(MAX_NAME_LENGTH, `A name can have at most ${MAX_NAME_LENGTH} characters`);

export const tempUnitSchema = z.enum(['C', 'F']);
export type TempUnit = z.infer<typeof tempUnitSchema>;

export const userSchema = z.object({
  id: z.string(),
  accountSubject: z.string(),
  email: z.string(),
  displayName: z.string(),
  notifyAlarms: z.boolean(),
  tempUnit: tempUnitSchema,
});
export type User = z.infer<typeof userSchema>;

export const userChangesSchema = z
  .strictObject({
    displayName: nameSchema,
    notifyAlarms: z.boolean(),
    tempUnit: z.preprocess(
      (unit) => (typeof unit === 'string' ? unit.toUpperCase() : unit),
      tempUnitSchema,
    ),
  })
  .partial();
export type UserChanges = z.infer<typeof userChangesSchema>;

/** The app as an OAuth client of its own server. Paths are relative to the server's address. */
export const OAUTH = {
  clientId: 'boiler-monitoring-app',
  scopes: ['offline_access'],
  authorizePath: '/auth/oauth2/authorize',
  tokenPath: '/auth/oauth2/token',
  /** `POST` with the bearer token: ends this phone's sign-in and no other. */
  signOutPath: '/auth/sign-out',
  nativeRedirectUri: 'boilermonitoring://signed-in',
  webRedirectPath: '/signed-in',
} as const;
