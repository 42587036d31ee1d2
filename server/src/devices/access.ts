import { may, type Permission } from '@boiler/shared/rules/permissions';
import { z } from 'zod';
import type { Db } from '../db/database.ts';
import type { Work } from '../db/transact.ts';
import { ApiError } from '../http/apiError.ts';
import type { Caller } from '../http/http.types.ts';
import { lockDevice, selectMemberDevices, type MemberDevice } from './devices.queries.ts';

/** Any text will do: an id that cannot exist is as unknown as another user's. */
export const deviceParamsSchema = z.object({ id: z.string() });

export interface DeviceRequest {
  caller: Pick<Caller, 'userId'>;
  params: { id: string };
}

/** The guard of every device route: 404 for a stranger, 403 for a member without the permission. */
export async function deviceFor(
  db: Db,
  { caller, params }: DeviceRequest,
  permission: Permission,
): Promise<MemberDevice> {
  const device = await selectMemberDevices(db)
    .where('deviceMembers.deviceId', '=', params.id)
    .where('deviceMembers.userId', '=', caller.userId)
    .executeTakeFirst();
  if (!device) throw new ApiError('notFound', 'You have no controller with this id.');
  if (!may(device.role, permission)) throw new ApiError('forbidden', 'Not permitted');
  return device;
}

/** The same for a write. Access is checked under the lock, so a revocation cannot slip between. */
export async function lockedDeviceFor(work: Work, request: DeviceRequest, permission: Permission) {
  await lockDevice(work, request.params.id);
  return deviceFor(work.db, request, permission);
}
