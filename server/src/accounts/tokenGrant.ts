import { OAUTH } from '@boiler/shared/contract/user';
import { z } from 'zod';
import type { Work } from '../db/transact.ts';
import { askAuth, type Auth } from './oauthProvider.ts';
import { tokenHash } from './tokens.ts';
import { lockUser } from './users.queries.ts';

const staleReplaySchema = z.object({ expires_in: z.literal(0), refresh_token: z.string() });

const findRefreshToken = ({ db }: Work, token: string) =>
  db
    .selectFrom('oauthRefreshToken')
    .select(['userId', 'authorizationCodeId', 'rotatedAt', 'rotationReplayResponse'])
    .where('token', '=', tokenHash(token))
    .executeTakeFirst();

/**
 * A spent refresh token repeats its answer, in case that was lost. The first use of its successor
 * proves that it was not, and from then on the older tokens are worth nothing.
 */
async function retirePredecessors(work: Work, refreshToken: string): Promise<void> {
  const presented = await findRefreshToken(work, refreshToken);
  if (presented?.rotatedAt !== null) return;
  await work.db
    .deleteFrom('oauthRefreshToken')
    .where('authorizationCodeId', '=', presented.authorizationCodeId)
    .where('rotatedAt', 'is not', null)
    .execute();
}

/** The library only logs a failure to keep the answer. Undoing the rotation is the safe way out. */
async function requireRepeatable(work: Work, refreshToken: string): Promise<void> {
  const spent = await findRefreshToken(work, refreshToken);
  if (!spent?.rotationReplayResponse) throw new Error('The answer to a refresh was not stored.');
}

async function requestTokens(work: Work, auth: Auth, form: Record<string, string>) {
  const body = new URLSearchParams(form);
  const response = await askAuth(auth, OAUTH.tokenPath, { method: 'POST', body });
  const answer: unknown = await response.json();
  if (response.status >= 500) throw new Error('Tokens could not be issued.', { cause: answer });
  if (response.ok && form.refresh_token) await requireRepeatable(work, form.refresh_token);

  // A retry more than an hour late is given an access token that has expired since.
  const stale = staleReplaySchema.safeParse(answer).data;
  if (stale) return requestTokens(work, auth, { ...form, refresh_token: stale.refresh_token });
  return { status: response.status, answer };
}

/** In one transaction a rotation is whole or absent, and simultaneous ones get the same answer. */
export async function grantTokens(work: Work, auth: Auth, form: Record<string, string>) {
  const { refresh_token: refreshToken } = form;
  const holder = refreshToken && (await findRefreshToken(work, refreshToken));
  if (holder) {
    await lockUser(work, holder.userId);
    await retirePredecessors(work, refreshToken);
  }
  return requestTokens(work, auth, form);
}
