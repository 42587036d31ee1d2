import { toInstant } from '@boiler/shared/clock';
import { userChangesSchema, userSchema } from '@boiler/shared/contract/user';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { toFlag } from '../db/columns.ts';
import { transact } from '../db/transact.ts';
import type { App } from '../http/http.types.ts';
import { deleteAccount } from './accounts.service.ts';
import { accountGone, toUser, userById } from './users.queries.ts';

export function registerMeRoutes(app: App, context: Context): void {
  const response = { 200: userSchema };

  app.get('/me', { schema: { summary: 'Read your account', response } }, async ({ caller }) =>
    toUser(await userById(context.db, caller.userId)),
  );

  app.patch(
    '/me',
    { schema: { summary: 'Change your name or settings', body: userChangesSchema, response } },
    ({ caller, body: { displayName, notifyAlarms, tempUnit } }) =>
      transact(context, async ({ db, now }) => {
        const user = await db
          .updateTable('users')
          .set({
            name: displayName,
            notifyAlarms: notifyAlarms === undefined ? undefined : toFlag(notifyAlarms),
            tempUnit,
            updatedAt: toInstant(now),
          })
          .where('id', '=', caller.userId)
          .returningAll()
          .executeTakeFirstOrThrow(accountGone);
        return toUser(user);
      }),
  );

  app.delete(
    '/me',
    {
      schema: {
        summary: 'Delete your account and the controllers that it owns',
        response: { 204: z.undefined() },
      },
    },
    async ({ caller }, reply) => {
      await transact(context, (work) => deleteAccount(work, caller.userId));
      return reply.status(204).send();
    },
  );
}
