import { statusSnapshotSchema } from '@boiler/shared/contract/status';
import type { Context } from '../context.ts';
import { deviceFor, deviceParamsSchema } from '../devices/access.ts';
import { ApiError } from '../http/apiError.ts';
import type { App } from '../http/http.types.ts';
import { findSnapshot } from './status.queries.ts';

export function registerStatus(app: App, { db }: Context): void {
  app.get(
    '/devices/:id/status',
    {
      schema: {
        summary: 'The latest live reading',
        params: deviceParamsSchema,
        response: { 200: statusSnapshotSchema },
      },
    },
    async (request) => {
      const device = await deviceFor(db, request, 'view');
      const snapshot = await findSnapshot(db, device.id);
      if (!snapshot) throw new ApiError('notFound', 'The controller has not reported yet.');
      return snapshot;
    },
  );
}
