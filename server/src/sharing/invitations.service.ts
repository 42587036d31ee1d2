import { DAY_MS } from '@boiler/shared/clock';
import { MAX_SHARES_A_DEVICE } from '@boiler/shared/contract/limits';
import { randomToken, tokenHash } from '../accounts/tokens.ts';
import { userById } from '../accounts/users.queries.ts';
import type { Work } from '../db/transact.ts';
import { ACCOUNT_IS_FULL, hasRoomForDevice } from '../devices/accountLimit.ts';
import { lockDevice } from '../devices/devices.queries.ts';
import { addMember } from '../devices/devices.service.ts';
import { ApiError } from '../http/apiError.ts';
import type { ShareRow } from './sharing.tables.ts';

export const INVITATION_LIFE_DAYS = 7;

const oldestValid = (now: number) => now - INVITATION_LIFE_DAYS * DAY_MS;

const unusable = () =>
  new ApiError('notFound', 'This invitation is unknown, used or expired. Ask for a new one.');

const openInvitation = ({ db, now }: Work, token: string) =>
  db
    .selectFrom('shares')
    .selectAll()
    .where('tokenHash', '=', tokenHash(token))
    .where('invitedAt', '>', oldestValid(now))
    .executeTakeFirstOrThrow(unusable);

const putShare = ({ db }: Work, share: ShareRow) =>
  db
    .insertInto('shares')
    .values(share)
    .onConflict((conflict) => conflict.columns(['deviceId', 'email']).doUpdateSet(share))
    .execute();

/** Gives the token. Inviting an address again replaces its token. The device must be locked. */
export async function invite(work: Work, deviceId: string, email: string): Promise<string> {
  const shares = await work.db
    .selectFrom('shares')
    .select(['email', 'state'])
    .where('deviceId', '=', deviceId)
    .where('state', '!=', 'revoked')
    .execute();
  if (shares.some((share) => share.email === email && share.state === 'active')) {
    throw new ApiError('conflict', `${email} has access already.`);
  }
  if (shares.filter((share) => share.email !== email).length >= MAX_SHARES_A_DEVICE) {
    const limit = `A controller can be shared with at most ${MAX_SHARES_A_DEVICE} people.`;
    throw new ApiError('limitReached', `${limit} Revoke a share or an invitation first.`);
  }

  const token = randomToken();
  await putShare(work, {
    deviceId,
    email,
    state: 'invited',
    userId: null,
    tokenHash: tokenHash(token),
    invitedAt: work.now,
    admitted: 0,
  });
  return token;
}

/** An open invitation lets one person sign up on a closed server. They still have to accept it. */
export async function admitNewcomer({ db, now }: Work, token: string): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('shares')
    .set({ admitted: 1 })
    .where('tokenHash', '=', tokenHash(token))
    .where('invitedAt', '>', oldestValid(now))
    .where('admitted', '=', 0)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** Gives the device's id. The token grants access, whichever address its holder signed up with. */
export async function acceptInvitation(work: Work, userId: string, token: string) {
  const { deviceId } = await openInvitation(work, token);
  const device = await lockDevice(work, deviceId);
  // Read again under the lock, in case it was accepted or revoked in between.
  const invitation = await openInvitation(work, token);
  if (device?.ownerId === userId) {
    throw new ApiError('conflict', 'You own this controller. Pass the link on to your guest.');
  }
  if (!(await hasRoomForDevice(work, userId))) throw new ApiError('limitReached', ACCOUNT_IS_FULL);

  const { email } = await userById(work.db, userId);
  await work.db.deleteFrom('shares').where('tokenHash', '=', invitation.tokenHash).execute();
  await putShare(work, { ...invitation, email, state: 'active', userId, tokenHash: null });
  await addMember(work, deviceId, userId, 'shared');
  return deviceId;
}
