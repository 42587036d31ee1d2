import { deviceEventSchema, eventQuerySchema } from '@boiler/shared/contract/event';
import { userById } from '../accounts/users.queries.ts';
import type { Context } from '../context.ts';
import { deviceFor, deviceParamsSchema } from '../devices/access.ts';
import type { App } from '../http/http.types.ts';
import { pageOfEvents } from './events.queries.ts';

export function registerEvents(app: App, { db }: Context): void {
  app.get(
    '/devices/:id/events',
    {
      schema: {
        summary: 'A page of the history, newest first, worded in the reader’s unit',
        params: deviceParamsSchema,
        querystring: eventQuerySchema,
        response: { 200: deviceEventSchema.array() },
      },
    },
    async (request) => {
      const device = await deviceFor(db, request, 'view');
      const { tempUnit } = await userById(db, request.caller.userId);
      return pageOfEvents(db, device.id, request.query, tempUnit);
    },
  );
}
