import { HOUR_MS } from '@boiler/shared/clock';
import { emailSchema } from '@boiler/shared/contract/common';
import { isAPIError } from 'better-auth/api';
import { z } from 'zod';
import type { Context } from '../context.ts';
import type { App } from '../http/http.types.ts';
import { transactWithAuth, type Auth } from './oauthProvider.ts';
import { FORM_ROUTE, formHandler, PAGE_ROUTE, queryOf, sendPage } from './pages/browser.ts';
import {
  closingPage,
  deadLinkPage,
  forgotPasswordPage,
  linkSentPage,
  newPasswordPage,
  noMailPage,
} from './pages/pages.ts';
import { PAGE_PATHS } from './pages/paths.ts';
import { passwordSchema } from './password.ts';

/** Each request can put a mail in someone else's inbox. */
const MAILING_ROUTE = {
  ...PAGE_ROUTE,
  config: { public: true, rateLimit: { max: 10, timeWindow: HOUR_MS } },
};

const requestSchema = z.object({ email: emailSchema });
const newPasswordSchema = z.object({ token: z.string().default(''), password: passwordSchema });

export function registerPasswordResetRoutes(app: App, context: Context, auth: Auth): void {
  app.get(PAGE_PATHS.forgotPassword, PAGE_ROUTE, (request, reply) => {
    const flow = queryOf(request);
    return sendPage(reply, context.mailer ? forgotPasswordPage({ flow }) : noMailPage(flow));
  });
  if (!context.mailer) return;

  app.post(
    PAGE_PATHS.forgotPassword,
    MAILING_ROUTE,
    formHandler(requestSchema, forgotPasswordPage, async ({ email }, flow, reply) => {
      await auth.api.requestPasswordReset({ body: { email } });
      return sendPage(reply, linkSentPage(flow, email));
    }),
  );

  app.get(PAGE_PATHS.newPassword, PAGE_ROUTE, (_request, reply) =>
    sendPage(reply, newPasswordPage({})),
  );

  app.post(
    PAGE_PATHS.newPassword,
    FORM_ROUTE,
    formHandler(newPasswordSchema, newPasswordPage, async ({ token, password }, _flow, reply) => {
      const body = { token, newPassword: password };
      try {
        await transactWithAuth(context, () => auth.api.resetPassword({ body }));
      } catch (error) {
        if (!isAPIError(error) || error.statusCode !== 400) throw error;
        return sendPage(reply.status(400), deadLinkPage());
      }
      return sendPage(reply, closingPage('Password saved', 'Open the app and sign in with it.'));
    }),
  );
}
