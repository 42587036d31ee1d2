import { refillRequestSchema, refillSchema } from '@boiler/shared/contract/pellets';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { transact, type Work } from '../db/transact.ts';
import { deviceFor, deviceParamsSchema, lockedDeviceFor } from '../devices/access.ts';
import type { MemberDevice } from '../devices/devices.queries.ts';
import { ApiError } from '../http/apiError.ts';
import type { App } from '../http/http.types.ts';
import { unchecked } from '../http/unchecked.ts';
import { catchUp } from '../journal/journal.service.ts';
import { selectRefills, toRefill } from './refills.queries.ts';
import { deleteRefill, logRefill } from './refills.service.ts';

const namedRefillSchema = z.object({ id: z.uuid().optional() });

export function registerRefills(app: App, context: Context): void {
  /** What was burnt so far is counted first, so that a warning that it earned is not lost. */
  async function changeRefills<Result>(
    request: Parameters<typeof deviceFor>[1],
    change: (work: Work, device: MemberDevice) => Promise<Result>,
  ): Promise<Result> {
    await catchUp(context, (await deviceFor(context.db, request, 'refill')).id);
    return transact(context, async (work) =>
      change(work, await lockedDeviceFor(work, request, 'refill')),
    );
  }

  app.get(
    '/devices/:id/refills',
    {
      schema: {
        summary: 'All refills and level corrections, newest first',
        params: deviceParamsSchema,
        response: { 200: refillSchema.array() },
      },
      serializerCompiler: unchecked,
    },
    async (request) => {
      const { id } = await deviceFor(context.db, request, 'view');
      await catchUp(context, id);
      const rows = await selectRefills(context.db, id)
        .orderBy('at', 'desc')
        .orderBy('position', 'desc')
        .execute();
      return rows.map(toRefill);
    },
  );

  app.post(
    '/devices/:id/refills',
    {
      schema: {
        summary: 'Log a refill, or set the level. The same id again gives the first result',
        params: deviceParamsSchema,
        body: refillRequestSchema,
        response: { 201: refillSchema },
      },
    },
    async (request, reply) => {
      const { body } = request;
      const refill = await changeRefills(request, (work, device) => logRefill(work, device, body));
      return reply.status(201).send(refill);
    },
  );

  app.delete(
    '/devices/:id/refills/:refillId',
    {
      schema: {
        summary: 'Delete a refill',
        params: deviceParamsSchema.extend({ refillId: z.uuid() }),
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      const { refillId } = request.params;
      await changeRefills(request, (work, device) => deleteRefill(work, device, refillId));
      return reply.status(204).send();
    },
  );

  app.delete(
    '/devices/:id/refills',
    {
      schema: {
        summary: 'Delete the refill whose id is in the query or the body',
        params: deviceParamsSchema,
        querystring: namedRefillSchema,
        body: namedRefillSchema.nullish(),
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      const refillId = request.query.id ?? request.body?.id;
      await changeRefills(request, (work, device) => {
        if (!refillId) throw new ApiError('invalid', 'id: Name the refill to delete');
        return deleteRefill(work, device, refillId);
      });
      return reply.status(204).send();
    },
  );
}
