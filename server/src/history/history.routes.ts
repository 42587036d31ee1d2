import { DAY_MS } from '@boiler/shared/clock';
import {
  dayFiguresSchema,
  historyQuerySchema,
  historySchema,
  type HistoryQuery,
} from '@boiler/shared/contract/history';
import { instantMeantBy } from '@boiler/shared/rules/calendar';
import type { Period } from '@boiler/shared/status/timeline';
import type { Context } from '../context.ts';
import { deviceFor, deviceParamsSchema } from '../devices/access.ts';
import { ApiError } from '../http/apiError.ts';
import type { App } from '../http/http.types.ts';
import { unchecked } from '../http/unchecked.ts';
import { historyOf, todayOf } from './history.service.ts';
import { recordHistory } from './recording.ts';

function periodOf(query: HistoryQuery, timeZone: string, now: number): Period {
  const to = query.to ? instantMeantBy(query.to, timeZone, 24) : now;
  const from = query.from ? instantMeantBy(query.from, timeZone, 0) : to - DAY_MS;
  if (query.to && from > to) throw new ApiError('invalid', 'from: Must not be after to');
  // Nothing is stored beyond now, and a shorter period is drawn in finer detail.
  return { from, to: Math.min(to, now) };
}

export function registerHistory(app: App, context: Context): void {
  context.hooks.readingsDigested.add(recordHistory);

  app.get(
    '/devices/:id/history',
    {
      schema: {
        summary: 'Readings over a period, thinned to at most 500 points',
        params: deviceParamsSchema,
        querystring: historyQuerySchema,
        response: { 200: historySchema },
      },
      serializerCompiler: unchecked,
    },
    async (request) => {
      const device = await deviceFor(context.db, request, 'view');
      const period = periodOf(request.query, device.timeZone, context.clock.now());
      return historyOf(context, device, period);
    },
  );

  app.get(
    '/devices/:id/today',
    {
      schema: {
        summary: 'Burner hours, ignitions and average power since midnight',
        params: deviceParamsSchema,
        response: { 200: dayFiguresSchema },
      },
    },
    async (request) => todayOf(context, await deviceFor(context.db, request, 'view')),
  );
}
