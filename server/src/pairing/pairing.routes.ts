import { HOUR_MS, toInstant } from '@boiler/shared/clock';
import { deviceSchema } from '@boiler/shared/contract/device';
import { pairingRequestSchema, waitingClaimSchema } from '@boiler/shared/contract/pairing';
import type { Context } from '../context.ts';
import { transact } from '../db/transact.ts';
import { ACCOUNT_IS_FULL } from '../devices/accountLimit.ts';
import { selectMemberDevices, toDevice } from '../devices/devices.queries.ts';
import { ApiError } from '../http/apiError.ts';
import type { App } from '../http/http.types.ts';
import { perMinute } from '../http/rateLimits.ts';
import { claimController, forgetStalePairings } from './claims.ts';
import type { TryOutcome } from './window.ts';

/** Guessing is stopped by each window's five tries. This only bounds the work that one account causes. */
const PAIRING_RATE_LIMIT = perMinute(300);

const REFUSALS: Record<Exclude<TryOutcome, 'paired'>, string> = {
  wrongCode: 'That is not the code that the controller shows.',
  alreadyPaired: 'This controller is paired already. Its owner can share it or remove it.',
  pairingClosed: 'The controller is not open for pairing. Restart it to get a new code.',
  limitReached: ACCOUNT_IS_FULL,
};

export function registerPairing(app: App, context: Context): void {
  context.jobs.repeat('stale pairings', HOUR_MS, () => transact(context, forgetStalePairings));

  app.post(
    '/devices/pair',
    {
      config: { rateLimit: PAIRING_RATE_LIMIT },
      schema: {
        summary: 'Pair a controller. After a 202, post the same again to ask how it went',
        body: pairingRequestSchema,
        response: { 201: deviceSchema, 202: waitingClaimSchema },
      },
    },
    async ({ caller, body }, reply) => {
      const outcome = await transact(context, (work) => claimController(work, caller.userId, body));
      if (typeof outcome === 'object') {
        return reply
          .status(202)
          .send({ serial: body.serial, expiresAt: toInstant(outcome.expiresAt) });
      }
      if (outcome !== 'paired') throw new ApiError(outcome, REFUSALS[outcome]);

      const device = await selectMemberDevices(context.db)
        .where('devices.serial', '=', body.serial)
        .where('deviceMembers.userId', '=', caller.userId)
        .executeTakeFirstOrThrow();
      return reply.status(201).send(toDevice(device, context.clock.now()));
    },
  );
}
