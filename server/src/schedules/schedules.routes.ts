import { commandSchema } from '@boiler/shared/contract/command';
import { circuitSchema } from '@boiler/shared/contract/common';
import { scheduleSaveSchema, scheduleSchema } from '@boiler/shared/contract/schedule';
import { COMMAND_RATE_LIMIT, postCommand } from '../commands/commands.routes.ts';
import type { Context } from '../context.ts';
import { deviceFor, deviceParamsSchema } from '../devices/access.ts';
import type { App } from '../http/http.types.ts';
import { scheduleOf } from './schedules.service.ts';

const params = deviceParamsSchema.extend({ circuit: circuitSchema });

export function registerSchedules(app: App, context: Context): void {
  app.get(
    '/devices/:id/schedules/:circuit',
    {
      schema: {
        summary: 'The week that the controller holds',
        params,
        response: { 200: scheduleSchema },
      },
    },
    async (request) => {
      const device = await deviceFor(context.db, request, 'view');
      return scheduleOf(context.db, device.id, request.params.circuit);
    },
  );

  app.put(
    '/devices/:id/schedules/:circuit',
    {
      config: { rateLimit: COMMAND_RATE_LIMIT },
      schema: {
        summary: 'Send a whole week. It is stored when the controller accepts the command',
        params,
        body: scheduleSaveSchema,
        response: { 200: commandSchema },
      },
    },
    (request) => {
      const { id, ...week } = request.body;
      const payload = { ...week, circuit: request.params.circuit };
      return postCommand(context, request, { id, type: 'schedule', payload });
    },
  );
}
