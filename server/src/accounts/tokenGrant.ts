import { OAUTH } from '@boiler/shared/contract/user';
import { z } from 'zod';
import type { Work } from '../db/transact.ts';
import { askAuth, type Auth } from './oauthProvider.ts';
import { tokenHash } from './tokens.ts';
import { lockUser } from './users.queries.ts';

const staleReplaySchema = z.object({ expires_in: z.literal(0), refresh_token: z.string() });

/**
 * A spent refresh token repeats its answer, in case that was lost. The first use of its successor
 * proves that it was not, and from then on the older tokens are worth nothing.
 */
async function takeTurnWith(work: Work, refreshToken: string): Promise<void> {
  const findPresented = () =>
    work.db
      .selectFrom('oauthRefreshToken')
      .select(['userId', 'authorizationCodeId', 'rotatedAt'])
      .where('token', '=', tokenHash(refreshToken))
      .executeTakeFirst();

  const owner = await findPresented();
  if (!owner) return;
  await lockUser(work, owner.userId);
  const presented = await findPresented();
  if (presented?.rotatedAt !== null) return;
  await work.db
    .deleteFrom('oauthRefreshToken')
    .where('authorizationCodeId', '=', presented.authorizationCodeId)
    .where('rotatedAt', 'is not', null)
    .execute();
}

async function requestTokens(auth: Auth, form: Record<string, string>) {
  const body = new URLSearchParams(form);
  const response = await askAuth(auth, OAUTH.tokenPath, { method: 'POST', body });
  const answer: unknown = await response.json();
  if (response.status >= 500) throw new Error('Tokens could not be issued.', { cause: answer });

  // A retry more than an hour late is given an access token that has expired since.
  const stale = staleReplaySchema.safeParse(answer);
  if (stale.success)
    return requestTokens(auth, { ...form, refresh_token: stale.data.refresh_token });
  return { status: response.status, answer };
}

/** In one transaction a rotation is whole or absent, and simultaneous ones get the same answer. */
export async function grantTokens(work: Work, auth: Auth, form: Record<string, string>) {
  if (form.refresh_token) await takeTurnWith(work, form.refresh_token);
  return requestTokens(auth, form);
}
