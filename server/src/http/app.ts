import { SERVER_TIME_HEADER } from '@boiler/shared/contract/common';
import { MAX_MESSAGE_BYTES } from '@boiler/shared/contract/limits';
import helmet from '@fastify/helmet';
import Fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Context } from '../context.ts';
import { ApiError } from './apiError.ts';
import { answerError } from './errors.ts';
import type { App, Authenticate } from './http.types.ts';
import { withoutNul } from './json.ts';
import { registerOpenApi } from './openApi.ts';
import { registerRateLimits } from './rateLimits.ts';
import { securityHeadersFor } from './securityHeaders.ts';

interface AppOptions {
  authenticate: Authenticate;
  trustProxy?: string;
}

/** Many clients name JSON on every request, so an empty body is no body and not an error. */
function acceptJson(app: App): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => (text === '' ? done(null) : parse(request, withoutNul(text), done)),
  );
}

/** A template filled with nothing, as in `?kind=&page=`, asks for the defaults. */
function dropBlankParameters(app: App): void {
  app.addHook('preValidation', (request, _reply, done) => {
    const parameters = Object.entries(request.query as object);
    request.query = Object.fromEntries(parameters.filter(([, value]) => value !== ''));
    done();
  });
}

function requireSignIn(app: App, authenticate: Authenticate): void {
  app.decorateRequest('caller');
  app.addHook('onRequest', async (request, reply) => {
    if (request.url.includes('%00')) throw new ApiError('invalid', 'An address cannot hold %00.');
    if (request.is404 || request.routeOptions.config.public) return;

    reply.header('cache-control', 'no-store');
    const [, token] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
    const caller = token && (await authenticate(token));
    if (!caller) throw new ApiError('unauthorized', 'Sign in to do this.');
    request.caller = caller;
  });
}

/** The Fastify app with all that is common to its routes. */
export async function createApp(context: Context, options: AppOptions): Promise<App> {
  const loggerInstance: FastifyBaseLogger = context.log;
  const app: App = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_MESSAGE_BYTES,
    trustProxy: options.trustProxy,
    frameworkErrors: answerError,
    routerOptions: { ignoreTrailingSlash: true },
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  acceptJson(app);
  dropBlankParameters(app);

  app.addHook('onSend', (_request, reply, payload, done) => {
    reply.header(SERVER_TIME_HEADER, context.clock.now());
    done(null, payload);
  });
  await app.register(helmet, securityHeadersFor(context.publicUrl));
  requireSignIn(app, options.authenticate);
  await registerRateLimits(app);
  await registerOpenApi(app, context.publicUrl);
  return app;
}
