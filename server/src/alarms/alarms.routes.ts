import { alarmSchema } from '@boiler/shared/contract/alarm';
import type { Context } from '../context.ts';
import { deviceFor, deviceParamsSchema } from '../devices/access.ts';
import type { App } from '../http/http.types.ts';
import { listAlarms } from './alarms.queries.ts';

export function registerAlarms(app: App, { db }: Context): void {
  app.get(
    '/devices/:id/alarms',
    {
      schema: {
        summary: 'Active alarms, then those cleared last',
        params: deviceParamsSchema,
        response: { 200: alarmSchema.array() },
      },
    },
    async (request) => listAlarms(db, (await deviceFor(db, request, 'view')).id),
  );
}
