import { randomUUID } from 'node:crypto';
import { toInstant } from '@boiler/shared/clock';
import type { User } from '@boiler/shared/contract/user';
import type { Selectable } from 'kysely';
import type { Db } from '../db/database.ts';
import type { Work } from '../db/transact.ts';
import { ApiError } from '../http/apiError.ts';
import type { UserRow } from './accounts.tables.ts';

const stamped = ({ now }: Work) => ({
  id: randomUUID(),
  createdAt: toInstant(now),
  updatedAt: toInstant(now),
});

/** For an account that was deleted while one of its requests was under way. */
export const accountGone = () => new ApiError('unauthorized', 'This account no longer exists.');

export const userById = (db: Db, id: string) =>
  db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow(accountGone);

export const userByEmail = (db: Db, email: string) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

/** Gives the transaction this user's sign-ins to itself, on all servers. */
export const lockUser = ({ db }: Work, id: string) =>
  db
    .updateTable('users')
    .set((row) => ({ name: row.ref('name') }))
    .where('id', '=', id)
    .execute();

/** Undefined if the address has an account already. */
export const insertUser = (work: Work, { name, email }: Pick<UserRow, 'name' | 'email'>) =>
  work.db
    .insertInto('users')
    .values({ ...stamped(work), name, email, emailVerified: 0 })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();

export async function storePasswordHash(work: Work, userId: string, password: string) {
  await lockUser(work, userId);
  await work.db.deleteFrom('account').where('userId', '=', userId).execute();
  await work.db
    .insertInto('account')
    .values({ ...stamped(work), userId, providerId: 'credential', accountId: userId, password })
    .execute();
}

export const toUser = (user: Selectable<UserRow>): User => ({
  id: user.id,
  accountSubject: user.id,
  email: user.email,
  displayName: user.name,
  notifyAlarms: user.notifyAlarms === 1,
  tempUnit: user.tempUnit,
});
