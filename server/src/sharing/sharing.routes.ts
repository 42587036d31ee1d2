import { deviceSchema } from '@boiler/shared/contract/device';
import {
  acceptInvitationSchema,
  invitationLink,
  invitedShareSchema,
  shareRequestSchema,
  shareSchema,
} from '@boiler/shared/contract/share';
import { z } from 'zod';
import { tokenIn } from '../accounts/tokens.ts';
import { userById } from '../accounts/users.queries.ts';
import type { Context } from '../context.ts';
import { transact } from '../db/transact.ts';
import { deviceFor, deviceParamsSchema as params, lockedDeviceFor } from '../devices/access.ts';
import { toDevice } from '../devices/devices.queries.ts';
import { ApiError } from '../http/apiError.ts';
import type { App } from '../http/http.types.ts';
import { perMinute } from '../http/rateLimits.ts';
import { mailInvitation } from './invitation.mail.ts';
import { acceptInvitation, invite } from './invitations.service.ts';
import { revokeShare, sharesOf } from './shares.service.ts';

const config = { rateLimit: perMinute(30) };

export function registerSharing(app: App, context: Context): void {
  app.get(
    '/devices/:id/shares',
    {
      schema: {
        summary: 'List shares and invitations',
        params,
        response: { 200: z.array(shareSchema) },
      },
    },
    async (request) => sharesOf(context.db, (await deviceFor(context.db, request, 'share')).id),
  );

  app.post(
    '/devices/:id/shares',
    {
      config,
      schema: {
        summary: 'Invite someone by e-mail',
        params,
        body: shareRequestSchema,
        response: { 201: invitedShareSchema },
      },
    },
    async (request, reply) => {
      const { email } = request.body;
      const owner = await userById(context.db, request.caller.userId);
      const { device, invitation } = await transact(context, async (work) => {
        const device = await lockedDeviceFor(work, request, 'share');
        if (email === owner.email) throw new ApiError('invalid', 'That is your own address.');
        return { device, invitation: await invite(work, device.id, email) };
      });

      const link = invitationLink(context.publicUrl, invitation);
      const mailed = await mailInvitation(context, {
        to: email,
        owner,
        deviceName: device.name,
        link,
      });
      return reply
        .status(201)
        .send({ deviceId: device.id, email, state: 'invited', invitation, link, mailed });
    },
  );

  app.delete(
    '/devices/:id/shares',
    {
      schema: {
        summary: 'Revoke a share, or leave by naming your own address',
        params,
        querystring: shareRequestSchema.partial(),
        body: shareRequestSchema.partial().nullish(),
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      const email = request.query.email ?? request.body?.email;
      if (!email) throw new ApiError('invalid', 'email: Name the address in the query or the body');
      await transact(context, async (work) => {
        const caller = await userById(work.db, request.caller.userId);
        const permission = email === caller.email ? 'leave' : 'share';
        await revokeShare(work, (await lockedDeviceFor(work, request, permission)).id, email);
      });
      return reply.status(204).send();
    },
  );

  app.post(
    '/invitations/accept',
    {
      config,
      schema: {
        summary: 'Accept an invitation',
        body: acceptInvitationSchema,
        response: { 200: deviceSchema },
      },
    },
    ({ caller, body }) =>
      transact(context, async (work) => {
        const id = await acceptInvitation(work, caller.userId, tokenIn(body.invitation));
        return toDevice(await deviceFor(work.db, { caller, params: { id } }, 'view'), work.now);
      }),
  );
}
