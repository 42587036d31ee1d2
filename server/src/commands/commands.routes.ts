import {
  commandRequestSchema,
  commandSchema,
  type CommandRequest,
} from '@boiler/shared/contract/command';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { transact } from '../db/transact.ts';
import {
  deviceFor,
  deviceParamsSchema,
  lockedDeviceFor,
  type DeviceRequest,
} from '../devices/access.ts';
import { ApiError } from '../http/apiError.ts';
import type { App } from '../http/http.types.ts';
import { perMinute } from '../http/rateLimits.ts';
import { findCommand, toCommand } from './commands.queries.ts';
import { queueCommand } from './commands.service.ts';
import { watchDeadlines } from './deadlines.ts';

/** Enough to send each of an account's 100 controllers a command every five seconds. */
export const COMMAND_RATE_LIMIT = perMinute(1200);

export const postCommand = (context: Context, request: DeviceRequest, command: CommandRequest) =>
  transact(context, async (work) =>
    queueCommand(work, await lockedDeviceFor(work, request, command.type), command),
  );

export function registerCommands(app: App, context: Context): void {
  watchDeadlines(context);

  app.post(
    '/devices/:id/commands',
    {
      config: { rateLimit: COMMAND_RATE_LIMIT },
      schema: {
        summary: 'Send a command. The same id again gives the first one',
        params: deviceParamsSchema,
        body: commandRequestSchema,
        response: { 200: commandSchema },
      },
    },
    (request) => postCommand(context, request, request.body),
  );

  app.get(
    '/devices/:id/commands/:commandId',
    {
      schema: {
        summary: 'How a command stands',
        params: deviceParamsSchema.extend({ commandId: z.string() }),
        response: { 200: commandSchema },
      },
    },
    async (request) => {
      const device = await deviceFor(context.db, request, 'view');
      const command = await findCommand(context.db, device.id, request.params.commandId);
      if (!command) throw new ApiError('notFound', 'This controller has no command with this id.');
      return toCommand(command);
    },
  );
}
