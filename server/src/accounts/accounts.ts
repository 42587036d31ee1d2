import { HOUR_MS } from '@boiler/shared/clock';
import { emailSchema } from '@boiler/shared/contract/common';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { transact } from '../db/transact.ts';
import type { App } from '../http/http.types.ts';
import { ensureAccount } from './accounts.service.ts';
import { setUpLinkOf } from './admission.ts';
import { registerAppClient } from './appClient.ts';
import { registerMeRoutes } from './me.routes.ts';
import { registerOAuthRoutes } from './oauth.routes.ts';
import { createAuth, transactWithAuth, type Auth } from './oauthProvider.ts';
import { registerPageBasics } from './pages/basics.routes.ts';
import { registerPasswordResetRoutes } from './passwordReset.routes.ts';
import { registerSignInRoutes, type SignInOptions } from './signIn.routes.ts';
import { forgetExpiredSignIns } from './signIns.service.ts';

export interface IssuedTokens {
  accessToken: string;
  refreshToken: string;
  userId: string;
}

export interface Accounts {
  /** For the administrator, while the server has no account and sign-up is closed. */
  setUpLink: string | undefined;
  /** Signs in without a password, making the account if needed. No route of `serve` leads here. */
  issueTokens(email: string): Promise<IssuedTokens>;
}

const tokensSchema = z.object({ access_token: z.string(), refresh_token: z.string() });

/** NUL is dropped, as it is from JSON bodies: PostgreSQL cannot store it. */
const parseForm = (text: string) =>
  Object.fromEntries(
    [...new URLSearchParams(text)].map(([name, value]) => [name, value.replaceAll('\0', '')]),
  );

const issueTokens = (context: Context, auth: Auth, email: string) =>
  transactWithAuth(context, async (work) => {
    const { id: userId } = await ensureAccount(work, emailSchema.parse(email));
    const tokens = tokensSchema.parse(await auth.api.issueTokens({ body: { userId } }));
    return { accessToken: tokens.access_token, refreshToken: tokens.refresh_token, userId };
  });

export async function registerAccounts(
  app: App,
  context: Context,
  options: SignInOptions,
): Promise<Accounts> {
  await registerAppClient(context);
  const auth = await createAuth(context);
  context.jobs.repeat('expired sign-ins', HOUR_MS, () => transact(context, forgetExpiredSignIns));

  registerMeRoutes(app, context);
  // Only this scope takes HTML forms.
  await app.register(async (forms: App) => {
    forms.addContentTypeParser<string>(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      (_request, text, done) => done(null, parseForm(text)),
    );
    registerOAuthRoutes(forms, context, auth);
    await forms.register((pages: App, _options, done) => {
      registerPageBasics(pages);
      registerSignInRoutes(pages, context, auth, options);
      registerPasswordResetRoutes(pages, context, auth);
      done();
    });
  });

  return {
    setUpLink: options.openSignUp ? undefined : await setUpLinkOf(context),
    issueTokens: (email) => issueTokens(context, auth, email),
  };
}
