import {
  notificationChannelsSchema,
  userNotificationSchema,
} from '@boiler/shared/contract/notification';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { transact } from '../db/transact.ts';
import type { App } from '../http/http.types.ts';
import { perMinute } from '../http/rateLimits.ts';
import { selectNotifications, toNotification } from './notifications.queries.ts';
import { notifyUser } from './notifications.service.ts';
import type { WebPush } from './webPush.ts';

const LISTED = 100;

export function registerNotificationRoutes(app: App, context: Context, webPush: WebPush): void {
  app.get(
    '/notifications',
    {
      schema: {
        summary: `List your latest ${LISTED} notifications, newest first`,
        response: { 200: z.array(userNotificationSchema) },
      },
    },
    async ({ caller }) => {
      const rows = await selectNotifications(context.db)
        .where('notifications.userId', '=', caller.userId)
        .orderBy('notifications.id', 'desc')
        .limit(LISTED)
        .execute();
      return rows.map(toNotification);
    },
  );

  app.post(
    '/notifications/test',
    {
      config: { rateLimit: perMinute(10) },
      schema: {
        summary: 'Send yourself a test by every path',
        response: { 201: userNotificationSchema },
      },
    },
    async ({ caller }, reply) => {
      const test = await transact(context, (work) =>
        notifyUser(work, caller.userId, null, { kind: 'test' }),
      );
      return reply.status(201).send(test);
    },
  );

  app.get(
    '/notifications/channels',
    {
      schema: {
        summary: 'Learn how this server can reach a closed app',
        response: { 200: notificationChannelsSchema },
      },
    },
    () => ({ vapidPublicKey: webPush.publicKey, mail: context.mailer !== undefined }),
  );
}
