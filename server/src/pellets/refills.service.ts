import type { Refill, RefillRequest } from '@boiler/shared/contract/pellets';
import {
  EARLIEST_REFILL_DATE,
  refillKgProblem,
  refillTime,
  type RefillDateProblem,
  type RefillKgProblem,
} from '@boiler/shared/pellets/refill';
import { afterCorrection, afterRefill } from '@boiler/shared/pellets/warning';
import { toFlag } from '../db/columns.ts';
import type { Work } from '../db/transact.ts';
import type { MemberDevice } from '../devices/devices.queries.ts';
import { recordEvents } from '../events/events.service.ts';
import { ApiError } from '../http/apiError.ts';
import { splitConsumptionAt } from './consumption.service.ts';
import { figuresOf, ledgerOf, replayRefills, saveLedger } from './ledger.ts';
import { insertRefill, selectRefills, toRefill } from './refills.queries.ts';

function refusal(problem: RefillKgProblem | RefillDateProblem, device: MemberDevice): ApiError {
  const messages: Record<typeof problem, string> = {
    notPositive: 'kg: Must be more than 0',
    negative: 'kg: Must be 0 or more',
    overCapacity: `kg: The hopper holds at most ${device.hopperCapacityKg} kg`,
    inFuture: `at: Must not be in the future, in ${device.timeZone}`,
    tooLongAgo: `at: Must not be before ${EARLIEST_REFILL_DATE}`,
  };
  return new ApiError('invalid', messages[problem]);
}

/** The device must be locked. The same id again changes nothing, and gives the first refill. */
export async function logRefill(
  work: Work,
  device: MemberDevice,
  request: RefillRequest,
): Promise<Refill> {
  const id = request.id.toLowerCase();
  const first = await selectRefills(work.db, device.id).where('id', '=', id).executeTakeFirst();
  if (first) return toRefill(first);

  const kgProblem = refillKgProblem(request, device);
  if (kgProblem) throw refusal(kgProblem, device);
  const time = refillTime(request.at, device, work.now);
  if (!time.ok) throw refusal(time.problem, device);

  const { kg, setsLevel = false } = request;
  const row = {
    deviceId: device.id,
    id,
    at: time.value,
    kg,
    setsLevel: toFlag(setsLevel),
    sensed: toFlag(false),
    byUserId: device.userId,
  };
  await insertRefill(work, row);
  await splitConsumptionAt(work, device.id, row.at);

  const ledger = await ledgerOf(work.db, device.id);
  await replayRefills(work.db, device, ledger, row.at);
  const levelPct = (await figuresOf(work, device, ledger)).exactPct ?? 0;
  ledger.warning = setsLevel
    ? afterCorrection(ledger.warning, levelPct, device.lowPelletPct)
    : afterRefill(levelPct, device.lowPelletPct);
  await saveLedger(work, device, ledger);
  return toRefill(row);
}

/** The device must be locked. */
export async function deleteRefill(work: Work, device: MemberDevice, id: string): Promise<void> {
  const deleted = await work.db
    .deleteFrom('refills')
    .where('deviceId', '=', device.id)
    .where('id', '=', id.toLowerCase())
    .returning('kg')
    .executeTakeFirst();
  if (!deleted) throw new ApiError('notFound', 'This controller has no refill with this id.');

  const detail = { kind: 'refill', change: 'deleted', kg: deleted.kg } as const;
  await recordEvents(work, [
    { deviceId: device.id, at: work.now, byUserId: device.userId, detail },
  ]);

  const ledger = await ledgerOf(work.db, device.id);
  await replayRefills(work.db, device, ledger);
  await saveLedger(work, device, ledger);
}
