import { MAX_NAME_LENGTH } from '@boiler/shared/contract/limits';
import type { Work } from '../db/transact.ts';
import { lockDevice, selectMemberDevices } from '../devices/devices.queries.ts';
import { removeDevice } from '../devices/devices.service.ts';
import { takeSecret } from './secrets.queries.ts';
import { endAllSignIns } from './signIns.service.ts';
import { insertUser, storePasswordHash, userByEmail } from './users.queries.ts';

interface NewAccount {
  email: string;
  /** The part of the address before the @, unless given. */
  name?: string;
  /** Hashing is slow on purpose, so it is done before the transaction opens. */
  passwordHash?: string;
}

/** Undefined if the address has an account already. */
export async function createAccount(work: Work, { email, name, passwordHash }: NewAccount) {
  name ??= email.slice(0, Math.min(email.indexOf('@'), MAX_NAME_LENGTH));
  const user = await insertUser(work, { name, email });
  if (!user) return undefined;
  if (passwordHash) await storePasswordHash(work, user.id, passwordHash);
  // The set-up link is for a server that nobody has an account on.
  await takeSecret(work.db, 'setUp');
  return user;
}

export async function ensureAccount(work: Work, email: string) {
  const user = (await createAccount(work, { email })) ?? (await userByEmail(work.db, email));
  if (!user) throw new Error('The account was deleted while it was being opened.');
  return user;
}

export async function replacePassword(work: Work, userId: string, passwordHash: string) {
  await storePasswordHash(work, userId, passwordHash);
  await endAllSignIns(work, userId);
}

/** Its own controllers are removed with all their data. What it did on others' stays, unnamed. */
export async function deleteAccount(work: Work, userId: string): Promise<void> {
  const devices = await selectMemberDevices(work.db)
    .where('deviceMembers.userId', '=', userId)
    .orderBy('devices.id')
    .execute();
  for (const device of devices) {
    await lockDevice(work, device.id);
    if (device.role === 'owner') await removeDevice(work, device);
  }
  await endAllSignIns(work, userId);
  await work.db.deleteFrom('users').where('id', '=', userId).execute();
}
