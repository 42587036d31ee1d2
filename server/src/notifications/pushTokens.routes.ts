import {
  pushEndpointSchema,
  pushSubscriptionSchema,
  type PushSubscriptionBody,
} from '@boiler/shared/contract/notification';
import { z } from 'zod';
import { holdSignIn } from '../accounts/signIns.service.ts';
import type { Context } from '../context.ts';
import { transact, type Work } from '../db/transact.ts';
import { ApiError } from '../http/apiError.ts';
import type { App, Caller } from '../http/http.types.ts';
import { perMinute } from '../http/rateLimits.ts';
import type { WebPush } from './webPush.ts';

/** A reinstalled app never unregisters, so the oldest gives way and the newest is not refused. */
const MAX_PHONES_AN_ACCOUNT = 20;

async function subscribe(work: Work, caller: Caller, { endpoint, keys }: PushSubscriptionBody) {
  const { db, now } = work;
  const { userId, signInId } = caller;
  await holdSignIn(work, caller);

  // What was queued for the phone's last user must not reach its new one.
  await db
    .deleteFrom('pushSubscriptions')
    .where('endpoint', '=', endpoint)
    .where('userId', '!=', userId)
    .execute();
  const othersKept = db
    .selectFrom('pushSubscriptions')
    .select('endpoint')
    .where('userId', '=', userId)
    .where('endpoint', '!=', endpoint)
    .orderBy('registeredAt', 'desc')
    .limit(MAX_PHONES_AN_ACCOUNT - 1);
  await db
    .deleteFrom('pushSubscriptions')
    .where('userId', '=', userId)
    .where('endpoint', '!=', endpoint)
    .where('endpoint', 'not in', othersKept)
    .execute();

  const subscription = { endpoint, ...keys, userId, signInId, registeredAt: now };
  await db
    .insertInto('pushSubscriptions')
    .values(subscription)
    .onConflict((conflict) => conflict.column('endpoint').doUpdateSet(subscription))
    .execute();
}

export function registerPushTokenRoutes(app: App, context: Context, webPush: WebPush): void {
  const response = { 204: z.undefined() };

  app.post(
    '/me/push-tokens',
    {
      config: { rateLimit: perMinute(60) },
      schema: {
        summary: 'Register a Web Push subscription',
        body: pushSubscriptionSchema,
        response,
      },
    },
    async ({ caller, body }, reply) => {
      const problem = webPush.problemWith(body);
      if (problem) throw new ApiError('invalid', problem);
      await transact(context, (work) => subscribe(work, caller, body));
      return reply.status(204).send();
    },
  );

  app.delete(
    '/me/push-tokens',
    {
      schema: { summary: 'Unregister a Web Push subscription', body: pushEndpointSchema, response },
    },
    async ({ caller, body }, reply) => {
      await context.db
        .deleteFrom('pushSubscriptions')
        .where('endpoint', '=', body.endpoint)
        .where('userId', '=', caller.userId)
        .execute();
      return reply.status(204).send();
    },
  );
}
