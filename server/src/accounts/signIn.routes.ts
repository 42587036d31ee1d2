import { emailSchema } from '@boiler/shared/contract/common';
import { nameSchema } from '@boiler/shared/contract/user';
import { hashPassword } from 'better-auth/crypto';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { transact } from '../db/transact.ts';
import type { App } from '../http/http.types.ts';
import { createAccount, ensureAccount } from './accounts.service.ts';
import { admits } from './admission.ts';
import { askAuth, type Auth } from './oauthProvider.ts';
import {
  FORM_ROUTE,
  formHandler,
  FormProblems,
  PAGE_ROUTE,
  queryOf,
  sendPage,
} from './pages/browser.ts';
import { closingPage, signInPage, signUpPage, type PageState } from './pages/pages.ts';
import { AUTH_BASE_PATH, PAGE_PATHS } from './pages/paths.ts';
import { MAX_PASSWORD_LENGTH, passwordSchema } from './password.ts';
import { randomToken, tokenIn } from './tokens.ts';
import { storePasswordHash } from './users.queries.ts';

export interface SignInOptions {
  /** Anyone may make an account, invited or not. */
  openSignUp: boolean;
  /** The sign-in page offers this account to anyone, without a password. */
  demoEmail?: string;
}

const WRONG_PASSWORD = 'The e-mail or the password is wrong';
const START_AGAIN = 'Go back to the app and choose “Continue with account”.';

const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password').max(MAX_PASSWORD_LENGTH, WRONG_PASSWORD),
});
type Credentials = z.infer<typeof credentialsSchema>;

const signUpSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  password: passwordSchema,
  invitation: z.string().default('').transform(tokenIn),
});

/** Where the app waits for its code. Undefined if no app is waiting, or it asked too long ago. */
async function authorize(auth: Auth, { email, password }: Credentials, flow: string) {
  if (flow === '') return undefined;
  const response = await askAuth(auth, `${AUTH_BASE_PATH}/sign-in/email`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email, password, oauth_query: flow }),
  });
  if (response.status === 401) throw new FormProblems({ password: WRONG_PASSWORD });
  if (response.status === 400) return undefined;
  return z.object({ url: z.string() }).parse(await response.json()).url;
}

export function registerSignInRoutes(
  app: App,
  context: Context,
  auth: Auth,
  options: SignInOptions,
) {
  const { openSignUp, demoEmail } = options;
  const showSignIn = (state: PageState) => signInPage(state, demoEmail !== undefined);
  const showSignUp = (state: PageState) => signUpPage(state, !openSignUp);

  async function signIn(credentials: Credentials, flow: string, reply: FastifyReply) {
    const appAddress = await authorize(auth, credentials, flow);
    if (appAddress) return reply.redirect(appAddress, 303);
    return sendPage(reply.status(400), closingPage('This sign-in has expired', START_AGAIN));
  }

  async function signUp(typed: z.infer<typeof signUpSchema>, flow: string, reply: FastifyReply) {
    const passwordHash = await hashPassword(typed.password);
    await transact(context, async (work) => {
      if (!openSignUp && !(await admits(work, typed.invitation))) {
        throw new FormProblems({ invitation: invitationProblem(typed.invitation) });
      }
      if (!(await createAccount(work, { name: typed.name, email: typed.email, passwordHash }))) {
        throw new FormProblems({ email: 'This address has an account already. Sign in instead' });
      }
    });
    const appAddress = await authorize(auth, typed, flow);
    if (appAddress) return reply.redirect(appAddress, 303);
    return sendPage(reply, closingPage('Your account is ready', 'Open the app and sign in.'));
  }

  app.get(PAGE_PATHS.signIn, PAGE_ROUTE, (request, reply) =>
    sendPage(reply, showSignIn({ flow: queryOf(request) })),
  );
  app.post(PAGE_PATHS.signIn, FORM_ROUTE, formHandler(credentialsSchema, showSignIn, signIn));

  app.get(PAGE_PATHS.signUp, PAGE_ROUTE, (request, reply) =>
    sendPage(reply, showSignUp({ flow: queryOf(request) })),
  );
  app.post(PAGE_PATHS.signUp, FORM_ROUTE, formHandler(signUpSchema, showSignUp, signUp));

  if (demoEmail === undefined) return;
  const demo = { email: demoEmail, password: randomToken() };
  app.post(PAGE_PATHS.demo, PAGE_ROUTE, async (request, reply) => {
    const passwordHash = await hashPassword(demo.password);
    await transact(context, async (work) => {
      await storePasswordHash(work, (await ensureAccount(work, demo.email)).id, passwordHash);
    });
    return signIn(demo, queryOf(request), reply);
  });
}

const invitationProblem = (invitation: string) =>
  invitation === ''
    ? 'This server takes new accounts by invitation. Paste the link that you were sent'
    : 'This invitation is unknown, used or expired. Ask for a new one';
