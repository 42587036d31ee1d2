import { MAX_SHARES_A_DEVICE } from '@boiler/shared/contract/limits';
import type { Share } from '@boiler/shared/contract/share';
import type { Db } from '../db/database.ts';
import type { Work } from '../db/transact.ts';
import { removeMember } from '../devices/devices.service.ts';
import { ApiError } from '../http/apiError.ts';

export const sharesOf = (db: Db, deviceId: string): Promise<Share[]> =>
  db
    .selectFrom('shares')
    .select(['deviceId', 'email', 'state'])
    .where('deviceId', '=', deviceId)
    .orderBy('invitedAt')
    .orderBy('email')
    .execute();

/** Ends a share or withdraws an invitation. The device must be locked. */
export async function revokeShare(work: Work, deviceId: string, email: string): Promise<void> {
  const { userId } = await work.db
    .selectFrom('shares')
    .select('userId')
    .where((row) => row.and({ deviceId, email }))
    .executeTakeFirstOrThrow(() => new ApiError('notFound', `It is not shared with ${email}.`));

  await work.db
    .updateTable('shares')
    .set({ state: 'revoked', userId: null, tokenHash: null })
    .where((row) => row.and({ deviceId, email }))
    .execute();
  if (userId !== null) await removeMember(work, deviceId, userId);
  await trimRevoked(work, deviceId);
}

/** Revoked shares count towards no limit, so only the latest stay on the list. */
async function trimRevoked({ db }: Work, deviceId: string): Promise<void> {
  const latest = db
    .selectFrom('shares')
    .select('email')
    .where((row) => row.and({ deviceId, state: 'revoked' }))
    .orderBy('invitedAt', 'desc')
    .limit(MAX_SHARES_A_DEVICE);
  await db
    .deleteFrom('shares')
    .where((row) => row.and({ deviceId, state: 'revoked' }))
    .where('email', 'not in', latest)
    .execute();
}
