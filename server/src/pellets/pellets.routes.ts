import {
  consumptionDaySchema,
  consumptionQuerySchema,
  pelletsSchema,
} from '@boiler/shared/contract/pellets';
import { dateIn } from '@boiler/shared/rules/calendar';
import type { Context } from '../context.ts';
import { deviceFor, deviceParamsSchema } from '../devices/access.ts';
import { ApiError } from '../http/apiError.ts';
import type { App } from '../http/http.types.ts';
import { catchUp } from '../journal/journal.service.ts';
import { consumptionByDay, defaultFirstDate } from './consumption.queries.ts';
import { figuresOf, ledgerOf } from './ledger.ts';
import { countPellets, followSettings } from './pellets.service.ts';
import { registerRefills } from './refills.routes.ts';

export function registerPellets(app: App, context: Context): void {
  const { db, clock, hooks } = context;
  hooks.readingsDigested.add(countPellets);
  hooks.deviceChanged.add(followSettings);
  registerRefills(app, context);

  app.get(
    '/devices/:id/pellets',
    {
      schema: {
        summary: 'The pellet level, the days left and today’s use',
        params: deviceParamsSchema,
        response: { 200: pelletsSchema },
      },
    },
    async (request) => {
      const device = await deviceFor(db, request, 'view');
      await catchUp(context, device.id);
      const ledger = await ledgerOf(db, device.id);
      return (await figuresOf({ db, now: clock.now() }, device, ledger)).pellets;
    },
  );

  app.get(
    '/devices/:id/consumption',
    {
      schema: {
        summary: 'Kilograms burnt on each day, oldest first',
        params: deviceParamsSchema,
        querystring: consumptionQuerySchema,
        response: { 200: consumptionDaySchema.array() },
      },
    },
    async (request) => {
      const device = await deviceFor(db, request, 'view');
      const { to = dateIn(device.timeZone, clock.now()), from = defaultFirstDate(to) } =
        request.query;
      if (from > to) throw new ApiError('invalid', `from: Must not be after ${to}`);
      await catchUp(context, device.id);
      return consumptionByDay(db, device, { from, to });
    },
  );
}
