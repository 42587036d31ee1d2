import type { Server } from 'node:http';
import { SERVER_TIME_HEADER } from '@boiler/shared/contract/common';
import { MAX_MESSAGE_BYTES } from '@boiler/shared/contract/limits';
import helmet from '@fastify/helmet';
import Fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Context } from '../context.ts';
import { ApiError } from './apiError.ts';
import { answerError } from './errors.ts';
import type { App, Authenticate } from './http.types.ts';
import { registerRateLimits } from './rateLimits.ts';

interface AppOptions {
  server: Server;
  authenticate: Authenticate;
  trustProxy?: boolean | string;
}

/** The Fastify app with all that is common to its routes, and no routes yet. */
export async function createApp(context: Context, options: AppOptions): Promise<App> {
  const app: App = Fastify({
    serverFactory: (handler) => options.server.on('request', handler),
    loggerInstance: context.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_MESSAGE_BYTES,
    trustProxy: options.trustProxy,
    frameworkErrors: answerError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  await app.register(helmet, { contentSecurityPolicy: false });

  app.addHook('onSend', (_request, reply, payload, done) => {
    reply.header(SERVER_TIME_HEADER, context.clock.now());
    done(null, payload);
  });

  app.decorateRequest('caller');
  app.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.config.public) return;
    const [, token] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
    const caller = token && (await options.authenticate(token));
    if (!caller) throw new ApiError('unauthorized', 'Sign in to do this.');
    request.caller = caller;
  });
  await registerRateLimits(app);
  return app;
}
