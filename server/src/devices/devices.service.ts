import type { Role } from '@boiler/shared/contract/device';
import type { Work } from '../db/transact.ts';
import { selectMemberDevices, toDevice } from './devices.queries.ts';
import type { DeviceRow } from './devices.tables.ts';

// All of these expect the device to be locked.

const membersOf = ({ db }: Work, deviceId: string) =>
  selectMemberDevices(db).where('deviceMembers.deviceId', '=', deviceId).execute();

/** Each member hears of the device in their own role. Their open apps watch it from then on. */
async function announceDevice(work: Work, deviceId: string): Promise<void> {
  for (const device of await membersOf(work, deviceId)) {
    work.tellUser(device.userId, { type: 'device:changed', payload: toDevice(device, work.now) });
  }
}

export async function addMember(work: Work, deviceId: string, userId: string, role: Role) {
  await work.db
    .insertInto('deviceMembers')
    .values({ deviceId, userId, role })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await announceDevice(work, deviceId);
}

/** Access ends with the commit, on open sockets too. */
export async function removeMember(work: Work, deviceId: string, userId: string): Promise<void> {
  await work.db
    .deleteFrom('deviceMembers')
    .where('deviceId', '=', deviceId)
    .where('userId', '=', userId)
    .execute();
  work.tellUser(userId, { type: 'device:removed', payload: { deviceId } });
}

/** Stores and announces whichever of the values differ. */
export async function changeDevice(work: Work, before: DeviceRow, values: Partial<DeviceRow>) {
  const changes = Object.entries(values).filter(
    ([column, value]) => value !== undefined && value !== before[column as keyof DeviceRow],
  );
  if (changes.length === 0) return before;

  const after = await work.db
    .updateTable('devices')
    .set(Object.fromEntries(changes))
    .where('id', '=', before.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await announceDevice(work, after.id);
  await work.hooks.deviceChanged.run(work, { before, after });
  return after;
}

/** Deletes all its data, ends its shares and frees the serial. The boiler keeps heating. */
export async function removeDevice(work: Work, { id, serial }: Pick<DeviceRow, 'id' | 'serial'>) {
  for (const { userId } of await membersOf(work, id)) await removeMember(work, id, userId);
  await work.db.deleteFrom('devices').where('id', '=', id).execute();
  work.signal({ type: 'controllerChanged', serial });
}
