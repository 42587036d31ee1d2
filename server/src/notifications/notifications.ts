import { HOUR_MS } from '@boiler/shared/clock';
import type { Context } from '../context.ts';
import { transact } from '../db/transact.ts';
import type { App } from '../http/http.types.ts';
import { watchContact } from './contactWatch.ts';
import { registerNotificationRoutes } from './notifications.routes.ts';
import { forgetOldNotifications } from './notifications.service.ts';
import { Outbox } from './outbox.ts';
import { registerPushTokenRoutes } from './pushTokens.routes.ts';
import { notifyOfReports } from './reportNotices.ts';
import { WebPush } from './webPush.ts';

export async function registerNotifications(app: App, context: Context, pushNetworks: string[]) {
  const webPush = await WebPush.open(context, pushNetworks);
  registerNotificationRoutes(app, context, webPush);
  registerPushTokenRoutes(app, context, webPush);

  watchContact(context);
  context.hooks.reportsStored.add(notifyOfReports);
  context.jobs.repeat('old notifications', HOUR_MS, () =>
    transact(context, forgetOldNotifications),
  );

  const outbox = new Outbox(context, webPush);
  app.addHook('onReady', () => outbox.start());
  app.addHook('onClose', () => outbox.stop());
}
