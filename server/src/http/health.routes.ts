import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { ApiError } from './apiError.ts';
import type { App } from './http.types.ts';

export function registerHealth(app: App, { db, log }: Context): void {
  app.get(
    '/health',
    {
      config: { public: true },
      schema: {
        summary: '200 while the server can reach its database',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await sql`select 1`.execute(db).catch((err: unknown) => {
        log.warn({ err }, 'The database does not answer');
        throw new ApiError('unavailable', 'The database does not answer.');
      });
      return { status: 'ok' } as const;
    },
  );
}
