import { DAY_MS } from '@boiler/shared/clock';
import { insertRows } from '../db/bulk.ts';
import { toJson } from '../db/columns.ts';
import type { Work } from '../db/transact.ts';
import type { Notice } from './notice.ts';
import { selectNotifications, toNotification } from './notifications.queries.ts';

/** The event history keeps alarms for good. This list is only for a phone to catch up from. */
const KEPT_MS = 30 * DAY_MS;

/**
 * Tells everyone who can see the device and has notifications on. Call it in the transaction that
 * stores the cause, with the device locked: then there is never one without the other.
 */
export async function notify(work: Work, deviceId: string, notice: Notice): Promise<void> {
  const readers = await work.db
    .selectFrom('deviceMembers')
    .innerJoin('users', 'users.id', 'deviceMembers.userId')
    .select('userId')
    .where('deviceId', '=', deviceId)
    .where('notifyAlarms', '=', 1)
    .execute();
  for (const { userId } of readers) await notifyUser(work, userId, deviceId, notice);
}

/** Stores the notification, queues it for each phone and for e-mail, and tells the open apps. */
export async function notifyUser(
  work: Work,
  userId: string,
  deviceId: string | null,
  notice: Notice,
) {
  const { db, now } = work;
  const { id } = await db
    .insertInto('notifications')
    .values({ userId, deviceId, at: now, notice: toJson(notice) })
    .returning('id')
    .executeTakeFirstOrThrow();

  const phones = await db
    .selectFrom('pushSubscriptions')
    .select('endpoint')
    .where('userId', '=', userId)
    // A phone that signs out just now must wait, or its row would go from under the delivery.
    .$if(work.engine === 'postgres', (query) => query.forKeyShare())
    .execute();
  const deliveries = [...phones, { endpoint: null }].map(({ endpoint }) => ({
    notificationId: id,
    endpoint,
    attempts: 0,
    dueAt: now,
  }));
  await insertRows(work, 'deliveries', deliveries);

  const payload = toNotification(
    await selectNotifications(db).where('notifications.id', '=', id).executeTakeFirstOrThrow(),
  );
  work.tellUser(userId, { type: 'notification:added', payload });
  return payload;
}

export const forgetOldNotifications = ({ db, now }: Work) =>
  db
    .deleteFrom('notifications')
    .where('at', '<', now - KEPT_MS)
    .execute();
