import { z } from 'zod';
import { instantSchema } from './common.ts';

const notificationKindSchema = z.enum([
  'alarm',
  'lowPellets',
  'noContact',
  'backOnline',
  'hint',
  'test',
]);

/** Also the JSON that a Web Push message carries. A phone shows each id once. */
export const userNotificationSchema = z.object({
  id: z.string(),
  kind: notificationKindSchema,
  deviceId: z.uuid().nullable(),
  at: instantSchema,
  title: z.string(),
  body: z.string(),
});
export type UserNotification = z.infer<typeof userNotificationSchema>;

export const pushEndpointSchema = z.object({ endpoint: z.url().max(2048) });

/** A standard Web Push subscription, from a browser or a UnifiedPush distributor. */
export const pushSubscriptionSchema = pushEndpointSchema.extend({
  keys: z.object({ p256dh: z.string().min(1).max(200), auth: z.string().min(1).max(100) }),
});
export type PushSubscriptionBody = z.infer<typeof pushSubscriptionSchema>;

/** The ways in which this server can reach a closed app. */
export const notificationChannelsSchema = z.object({
  vapidPublicKey: z.string(),
  mail: z.boolean(),
});
