import { DAY_MS } from '@boiler/shared/clock';
import { MAX_DEVICES_AN_ACCOUNT, PAIRING_WINDOW_MS } from '@boiler/shared/contract/limits';
import type { PairingRequest } from '@boiler/shared/contract/pairing';
import { lockUser } from '../accounts/users.queries.ts';
import type { Work } from '../db/transact.ts';
import { findDeviceBySerial } from '../devices/devices.queries.ts';
import { ApiError } from '../http/apiError.ts';
import { lockController } from './pairing.queries.ts';
import type { ClaimRow } from './pairing.tables.ts';
import { tryCode, type TryOutcome } from './window.ts';

const DEFAULT_TIME_ZONE = 'UTC';
/** An unpaired controller is forgotten when it has been away this long. */
const FORGET_AFTER_MS = DAY_MS;

const selectClaims = ({ db, now }: Work) =>
  db.selectFrom('pairingClaims').selectAll().where('expiresAt', '>', now);

async function saveClaim({ db }: Work, claim: ClaimRow): Promise<void> {
  await db
    .insertInto('pairingClaims')
    .values(claim)
    .onConflict((conflict) => conflict.columns(['serial', 'userId', 'code']).doUpdateSet(claim))
    .execute();
}

/** Remembers how a claim went where its sender may ask again: after a wait, or a lost answer. */
async function settle(work: Work, claim: ClaimRow, hasWaited: boolean): Promise<TryOutcome> {
  const outcome = await tryCode(work, claim);
  if (outcome === 'paired') await saveClaim(work, { ...claim, state: 'paired' });
  if (outcome === 'wrongCode' && hasWaited) await saveClaim(work, { ...claim, state: 'wrong' });
  return outcome;
}

/** Tries the codes that were entered before the controller could be asked, oldest first. */
export async function settleWaitingClaims(work: Work, serial: string): Promise<void> {
  const waiting = await selectClaims(work)
    .where('serial', '=', serial)
    .where('state', '=', 'waiting')
    .orderBy('expiresAt')
    .execute();
  for (const claim of waiting) await settle(work, claim, true);
}

async function leaveWaiting(work: Work, claim: ClaimRow): Promise<void> {
  await lockUser(work, claim.userId);
  const waiting = await selectClaims(work)
    .where('userId', '=', claim.userId)
    .where('state', '=', 'waiting')
    .execute();
  if (waiting.length >= MAX_DEVICES_AN_ACCOUNT) {
    throw new ApiError(
      'limitReached',
      `At most ${MAX_DEVICES_AN_ACCOUNT} codes can wait at a time.`,
    );
  }
  await saveClaim(work, claim);
}

/** Gives the outcome, or the claim itself while it waits for its controller. */
export async function claimController(
  work: Work,
  userId: string,
  request: PairingRequest,
): Promise<TryOutcome | ClaimRow> {
  const { serial, code, timeZone = DEFAULT_TIME_ZONE } = request;
  const controller = await lockController(work, serial);
  const earlier = await selectClaims(work)
    .where((row) => row.and({ serial, userId, code }))
    .executeTakeFirst();
  if (earlier?.state === 'wrong') return 'wrongCode';
  if (earlier?.state === 'waiting')
    return controller?.linkId ? settle(work, earlier, true) : earlier;
  if (earlier && (await findDeviceBySerial(work.db, serial))?.ownerId === userId) return 'paired';

  const expiresAt = work.now + PAIRING_WINDOW_MS;
  const claim: ClaimRow = { serial, userId, code, timeZone, expiresAt, state: 'waiting' };
  if (controller?.linkId) return settle(work, claim, false);
  await leaveWaiting(work, claim);
  return claim;
}

export async function forgetStalePairings({ db, now }: Work): Promise<void> {
  await db.deleteFrom('pairingClaims').where('expiresAt', '<=', now).execute();
  await db
    .deleteFrom('controllers')
    .where('linkId', 'is', null)
    .where('greetedAt', '<', now - FORGET_AFTER_MS)
    .where('windowClosesAt', '<', now)
    .where('serial', 'not in', db.selectFrom('devices').select('serial'))
    .execute();
}
