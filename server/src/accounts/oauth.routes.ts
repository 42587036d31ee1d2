import { OAUTH } from '@boiler/shared/contract/user';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { transact } from '../db/transact.ts';
import type { App } from '../http/http.types.ts';
import { perMinute } from '../http/rateLimits.ts';
import { askAuth, transactWithAuth, type Auth } from './oauthProvider.ts';
import { queryOf } from './pages/browser.ts';
import { endSignIn } from './signIns.service.ts';
import { grantTokens } from './tokenGrant.ts';

/** Neither route can be guessed at, and many phones may share an address. */
const config = { public: true, rateLimit: perMinute(600) };

/** The two routes of the library's fifty that the app needs, and our own sign-out. */
export function registerOAuthRoutes(app: App, context: Context, auth: Auth): void {
  app.get(
    OAUTH.authorizePath,
    { config, schema: { summary: 'Start a sign-in: OAuth code flow with PKCE' } },
    (request) => askAuth(auth, `${OAUTH.authorizePath}?${queryOf(request)}`),
  );

  app.post(
    OAUTH.tokenPath,
    {
      config,
      schema: {
        summary: 'Exchange a code or a refresh token for new tokens',
        consumes: ['application/x-www-form-urlencoded'],
        body: z.record(z.string(), z.string()),
      },
    },
    async ({ body }, reply) => {
      const grant = await transactWithAuth(context, (work) => grantTokens(work, auth, body));
      return reply.status(grant.status).header('cache-control', 'no-store').send(grant.answer);
    },
  );

  app.post(
    OAUTH.signOutPath,
    { schema: { summary: 'Sign this phone out', response: { 204: z.undefined() } } },
    async ({ caller }, reply) => {
      await transact(context, (work) => endSignIn(work, caller));
      return reply.status(204).send();
    },
  );
}
