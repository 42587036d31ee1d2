import type { FastifyRequest } from 'fastify';
import { ApiError } from './apiError.ts';
import type { App } from './http.types.ts';

/** The export puts a hash of the content into the names of scripts and assets. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@][^/\\]*$/;

const asksForPage = ({ method, headers }: FastifyRequest) =>
  (method === 'GET' || method === 'HEAD') && headers.accept?.includes('text/html');

/** Serves the web app where there is one, and answers whatever no route does. */
export async function registerWebApp(app: App, root: string | undefined): Promise<void> {
  if (root) {
    await app.register(import('@fastify/static'), {
      root,
      serve: false,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, path) {
        reply.header(
          'cache-control',
          HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
    app.get<{ Params: { '*': string } }>(
      '/*',
      { config: { public: true }, schema: { hide: true } },
      (request, reply) => void reply.sendFile(request.params['*'] || 'index.html'),
    );
  }

  app.setNotFoundHandler((request, reply) => {
    // The app's screens have addresses but no files. A missing script or route must stay a 404.
    if (root && asksForPage(request)) return void reply.sendFile('index.html');
    throw new ApiError('notFound', 'There is no such route. /openapi.json lists them.');
  });
}
