import type { Db } from '../db/database.ts';
import type { Work } from '../db/transact.ts';
import { ApiError } from '../http/apiError.ts';
import type { Caller } from '../http/http.types.ts';
import { tokenHash } from './tokens.ts';
import { lockUser } from './users.queries.ts';

/** better-auth dates its rows by the system's clock, so they are judged by that one too. */
const systemInstant = () => new Date().toISOString();

/** One indexed read, where the library's own check makes several. */
export const findCaller = (db: Db, accessToken: string): Promise<Caller | undefined> =>
  db
    .selectFrom('oauthAccessToken')
    .select(['userId', 'authorizationCodeId as signInId'])
    .where('token', '=', tokenHash(accessToken))
    .where('expiresAt', '>', systemInstant())
    .where('revoked', 'is', null)
    .executeTakeFirst();

/** For a write that must not outlive the sign-in: a sign-out comes wholly before it or after it. */
export async function holdSignIn(work: Work, { userId, signInId }: Caller): Promise<void> {
  await lockUser(work, userId);
  await work.db
    .selectFrom('oauthRefreshToken')
    .select('userId')
    .where('authorizationCodeId', '=', signInId)
    .executeTakeFirstOrThrow(() => new ApiError('unauthorized', 'This phone was signed out.'));
}

/**
 * Signs one phone out: its tokens, its sockets and its push registration. The library's own
 * revocation can end the user's other phones too.
 */
export async function endSignIn(work: Work, { userId, signInId }: Caller): Promise<void> {
  await lockUser(work, userId);
  // Access tokens go with the refresh token that they came with.
  await work.db
    .deleteFrom('oauthRefreshToken')
    .where('authorizationCodeId', '=', signInId)
    .execute();
  await work.db.deleteFrom('pushSubscriptions').where('signInId', '=', signInId).execute();
  work.signal({ type: 'signedOut', userId, signInId });
}

/** The same for every phone, with the codes and reset links that could sign one in again. */
export async function endAllSignIns(work: Work, userId: string): Promise<void> {
  await lockUser(work, userId);
  // Sessions go first, which waits for a code exchange that is under way.
  for (const table of ['session', 'oauthRefreshToken', 'pushSubscriptions'] as const) {
    await work.db.deleteFrom(table).where('userId', '=', userId).execute();
  }
  await work.db.deleteFrom('verification').where('value', '=', userId).execute();
  work.signal({ type: 'signedOut', userId });
}

export async function forgetExpiredSignIns({ db }: Work): Promise<void> {
  for (const table of ['oauthRefreshToken', 'session', 'verification'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<', systemInstant()).execute();
  }
  const liveSignIns = db.selectFrom('oauthRefreshToken').select('authorizationCodeId');
  await db.deleteFrom('pushSubscriptions').where('signInId', 'not in', liveSignIns).execute();
}
