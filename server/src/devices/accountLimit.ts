import { MAX_DEVICES_AN_ACCOUNT } from '@boiler/shared/contract/limits';
import { lockUser } from '../accounts/users.queries.ts';
import type { Work } from '../db/transact.ts';

export const ACCOUNT_IS_FULL = `An account can have at most ${MAX_DEVICES_AN_ACCOUNT} controllers.`;

/** Own and shared controllers count alike. */
export async function hasRoomForDevice(work: Work, userId: string): Promise<boolean> {
  // Or two requests at once would both find room for one more.
  await lockUser(work, userId);
  const { count } = await work.db
    .selectFrom('deviceMembers')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return count < MAX_DEVICES_AN_ACCOUNT;
}
