import { ERROR_STATUS } from '@boiler/shared/contract/error';
import type { FastifyError } from 'fastify';
import { explainError } from '../../http/errors.ts';
import type { App } from '../../http/http.types.ts';
import { SCRIPT, STYLES } from './assets.ts';
import { PAGE_ROUTE, sendPage } from './browser.ts';
import { closingPage } from './pages.ts';
import { PAGE_PATHS } from './paths.ts';

const REFUSED =
  'This server does not know the app that asked, or the address that it was opened at. ' +
  'The web app must be opened at the server’s PUBLIC_URL, over HTTPS, or on localhost.';

/** What all the pages share: styles, the script, and failures shown as a page. */
export function registerPageBasics(app: App): void {
  app.get(PAGE_PATHS.styles, PAGE_ROUTE, (_request, reply) => reply.type('text/css').send(STYLES));
  app.get(PAGE_PATHS.script, PAGE_ROUTE, (_request, reply) =>
    reply.type('text/javascript').send(SCRIPT),
  );
  app.get(PAGE_PATHS.refused, PAGE_ROUTE, (_request, reply) =>
    sendPage(reply.status(400), closingPage('Sign-in cannot start', REFUSED)),
  );

  app.setErrorHandler((error: FastifyError, request, reply) => {
    const { code, message } = explainError(error, request);
    return sendPage(reply.status(ERROR_STATUS[code]), closingPage('That did not work', message));
  });
}
