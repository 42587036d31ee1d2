import type { Context } from '../context.ts';
import { transact, type Work } from '../db/transact.ts';
import { admitNewcomer } from '../sharing/invitations.service.ts';
import { PAGE_PATHS } from './pages/paths.ts';
import { keepSecret, takeSecret } from './secrets.queries.ts';
import { randomToken, tokenHash } from './tokens.ts';

/** The link that makes a new server's first account. There is none once an account exists. */
export const setUpLinkOf = (context: Context) =>
  transact(context, async ({ db }) => {
    const anyone = await db.selectFrom('users').select('id').limit(1).executeTakeFirst();
    if (anyone) return undefined;
    const token = await keepSecret(db, 'setUp', randomToken());
    return `${context.publicUrl}${PAGE_PATHS.signUp}#${token}`;
  });

/** Spends the token on one new account. If it is refused, the transaction must be rolled back. */
export async function admits(work: Work, token: string): Promise<boolean> {
  const setUpToken = await takeSecret(work.db, 'setUp');
  if (setUpToken !== undefined) return tokenHash(token) === tokenHash(setUpToken);
  return admitNewcomer(work, token);
}
