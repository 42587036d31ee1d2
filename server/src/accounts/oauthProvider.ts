import { AsyncLocalStorage } from 'node:async_hooks';
import { randomUUID } from 'node:crypto';
import { kyselyAdapter } from '@better-auth/kysely-adapter';
import { getOAuthProviderApi, oauthProvider } from '@better-auth/oauth-provider';
import { OAUTH } from '@boiler/shared/contract/user';
import { createAuthEndpoint } from 'better-auth/api';
import { betterAuth } from 'better-auth/minimal';
import { z } from 'zod';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { transact, type Work } from '../db/transact.ts';
import { AUTH_BASE_PATH, PAGE_PATHS } from './pages/paths.ts';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from './password.ts';
import { mailResetLink } from './passwordReset.mail.ts';
import { keepSecret } from './secrets.queries.ts';
import { endAllSignIns } from './signIns.service.ts';
import { randomToken } from './tokens.ts';

const HOUR_S = 3600;
/** A boiler stands idle all summer, and its owner's phone must still get the autumn's first alarm. */
const SIGN_IN_LIFE_S = 365 * 24 * HOUR_S;

const currentWork = new AsyncLocalStorage<Work>();

/** Runs calls to better-auth, and our own writes beside them, as one transaction. */
export const transactWithAuth = <Result>(context: Context, task: (work: Work) => Promise<Result>) =>
  transact(context, (work) => currentWork.run(work, () => task(work)));

/** The library holds one handle for good. This one follows the caller into its transaction. */
const joiningTransactions = (db: Db) =>
  new Proxy(db, {
    get(_, key) {
      const current = currentWork.getStore()?.db ?? db;
      const member: unknown = Reflect.get(current, key);
      return typeof member === 'function' ? (member.bind(current) as unknown) : member;
    },
  });

const createProvider = () =>
  oauthProvider({
    loginPage: PAGE_PATHS.signIn,
    consentPage: PAGE_PATHS.refused,
    scopes: [...OAUTH.scopes],
    grantTypes: ['authorization_code', 'refresh_token'],
    disableJwtPlugin: true,
    // Long enough to reset a password by e-mail in between.
    signedQueryExpiresIn: HOUR_S,
    accessTokenExpiresIn: HOUR_S,
    refreshTokenExpiresIn: SIGN_IN_LIFE_S,
    // Past this interval, retrying a refresh whose answer was lost would sign out every phone.
    refreshTokenReuseInterval: SIGN_IN_LIFE_S,
  });

/** Signs a user in without a password. A server-only endpoint has no route. */
const directSignIn = (provider: ReturnType<typeof createProvider>) => ({
  id: 'direct-sign-in',
  endpoints: {
    issueTokens: createAuthEndpoint.serverOnly(
      { method: 'POST', body: z.object({ userId: z.string() }) },
      async (call) => {
        const api = getOAuthProviderApi(call, provider.options, 'authorization_code');
        const client = await api.getClient(OAUTH.clientId);
        const user = await call.context.internalAdapter.findUserById(call.body.userId);
        if (!client || !user) throw new Error('There is no such user, or the app is unregistered.');
        // The library's types leave the code's id out, but it stores it, and it names the sign-in.
        const grant = {
          client,
          user,
          scopes: [...OAUTH.scopes],
          authorizationCodeId: randomUUID(),
        };
        return api.issueTokens(grant);
      },
    ),
  },
});

export async function createAuth(context: Context) {
  const provider = createProvider();
  return betterAuth({
    baseURL: new URL(context.publicUrl).origin,
    basePath: AUTH_BASE_PATH,
    secret: await keepSecret(context.db, 'signing', randomToken()),
    // Told that it is on SQLite, it stores dates and flags in a way that both engines take.
    database: kyselyAdapter(joiningTransactions(context.db), { type: 'sqlite' }),
    advanced: { database: { validateSchema: false } },
    user: { modelName: 'users' },
    session: { expiresIn: HOUR_S },
    emailAndPassword: {
      enabled: true,
      minPasswordLength: MIN_PASSWORD_LENGTH,
      maxPasswordLength: MAX_PASSWORD_LENGTH,
      resetPasswordTokenExpiresIn: HOUR_S,
      sendResetPassword: ({ user, token }) => Promise.resolve(mailResetLink(context, user, token)),
      async onPasswordReset({ user }) {
        const work = currentWork.getStore();
        if (!work) throw new Error('A password is reset only inside a transaction.');
        await endAllSignIns(work, user.id);
      },
    },
    verification: { storeIdentifier: 'hashed' },
    // Its own limits would put everyone in one bucket. The routes have Fastify's.
    rateLimit: { enabled: false },
    telemetry: { enabled: false },
    onAPIError: { throw: true, errorURL: PAGE_PATHS.refused },
    logger: { level: 'error', log: (_level, message) => context.log.error(message) },
    plugins: [provider, directSignIn(provider)],
  });
}

export type Auth = Awaited<ReturnType<typeof createAuth>>;

/**
 * The only way in to the library's routes. No header of the browser's goes in and no cookie comes
 * out, so each sign-in asks for the password and none outlives the app's sign-out.
 */
export const askAuth = (auth: Auth, pathAndQuery: string, init?: RequestInit) =>
  auth.handler(new Request(`${auth.options.baseURL}${pathAndQuery}`, init));
