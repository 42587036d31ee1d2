import { errorBodySchema } from '@boiler/shared/contract/error';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { App } from './http.types.ts';

/** Describes the routes that are added after it, from their zod schemas. */
export async function registerOpenApi(app: App, publicUrl: string): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Boiler Monitoring', version: '1' },
      servers: [{ url: publicUrl }],
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ schema = {}, ...document }) =>
      jsonSchemaTransform({
        ...document,
        schema: {
          ...schema,
          security: document.route.config?.public ? [] : [{ bearer: [] }],
          response: { ...(schema.response as object), '4xx': errorBodySchema },
        },
      }),
  });
  app.get('/openapi.json', { config: { public: true }, schema: { hide: true } }, () =>
    app.swagger(),
  );
}
