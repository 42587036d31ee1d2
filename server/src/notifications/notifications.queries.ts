import { toInstant } from '@boiler/shared/clock';
import type { UserNotification } from '@boiler/shared/contract/notification';
import type { InferResult } from 'kysely';
import { fromJson } from '../db/columns.ts';
import type { Db } from '../db/database.ts';
import { wordingOf } from './wording.ts';

/** Notifications with what it takes to word and address them. */
export const selectNotifications = (db: Db) =>
  db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .leftJoin('devices', 'devices.id', 'notifications.deviceId')
    .selectAll('notifications')
    .select(['users.email', 'users.tempUnit', 'devices.name as deviceName', 'devices.timeZone']);

type AddressedNotification = InferResult<ReturnType<typeof selectNotifications>>[number];

export function toNotification(row: AddressedNotification): UserNotification {
  const notice = fromJson(row.notice);
  const reader = { tempUnit: row.tempUnit, timeZone: row.timeZone ?? 'UTC' };
  const { title, body } = wordingOf(notice, reader);
  return {
    id: String(row.id),
    kind: notice.kind,
    deviceId: row.deviceId,
    at: toInstant(row.at),
    title: row.deviceName === null ? title : `${row.deviceName}: ${title}`,
    body,
  };
}
