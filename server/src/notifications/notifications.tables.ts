import type { Generated } from 'kysely';
import type { Json } from '../db/columns.ts';
import type { Notice } from './notice.ts';

export interface NotificationRow {
  /** A number, because Android draws a push for a closed app only if its id is one. */
  id: Generated<number>;
  userId: string;
  /** Null for a test. The row goes when the user loses access to the device. */
  deviceId: string | null;
  at: number;
  notice: Json<Notice>;
}

export interface PushSubscriptionRow {
  endpoint: string;
  userId: string;
  signInId: string;
  p256dh: string;
  auth: string;
  registeredAt: number;
}

/** The outbox: a row stays until its push service or mail server has taken it. */
export interface DeliveryRow {
  id: Generated<number>;
  notificationId: number;
  /** Null for e-mail. */
  endpoint: string | null;
  attempts: number;
  dueAt: number;
}

export interface NotificationTables {
  notifications: NotificationRow;
  pushSubscriptions: PushSubscriptionRow;
  deliveries: DeliveryRow;
  /** The devices whose people were told "No contact", and not yet "Back online". */
  silentDevices: { deviceId: string };
}
