import type { TempUnit } from '@boiler/shared/contract/user';
import type { Generated } from 'kysely';
import type { Flag } from '../db/columns.ts';

// These are better-auth's tables, with dates as ISO text. Only the columns that we use are typed.

interface Stamped {
  id: string;
  createdAt: string;
  updatedAt: string;
}

interface TokenRow {
  token: string;
  userId: string;
  /** Stays the same across refreshes, so it names one phone's sign-in. */
  authorizationCodeId: string;
  expiresAt: string;
  revoked: string | null;
}

export interface UserRow extends Stamped {
  name: string;
  email: string;
  emailVerified: Flag;
  notifyAlarms: Generated<Flag>;
  tempUnit: Generated<TempUnit>;
}

export interface AccountTables {
  users: UserRow;
  /** A user's password. */
  account: Stamped & { userId: string; providerId: string; accountId: string; password: string };
  /** Lasts from a correct password to the exchange of the code. */
  session: { userId: string; expiresAt: string };
  /** Authorization codes, and reset tokens whose `value` is the user's id. */
  verification: { value: string; expiresAt: string };
  oauthClient: { id: string; clientId: string; redirectUris: string };
  oauthAccessToken: TokenRow;
  oauthRefreshToken: TokenRow & { rotatedAt: string | null; rotationReplayResponse: string | null };
  secrets: { name: string; value: string };
}
