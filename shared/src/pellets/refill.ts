import { MINUTE_MS } from '../clock.ts';
import type { Device } from '../contract/device.ts';
import type { RefillRequest } from '../contract/pellets.ts';
import { dateIn, instantMeantBy } from '../rules/calendar.ts';
import type { Typed } from '../rules/typedInput.ts';

/** A phone whose clock is this little ahead still means "now". */
const CLOCK_SLACK_MS = MINUTE_MS;
/** An earlier date is a slip in the year, such as 0027. */
export const EARLIEST_REFILL_DATE = '2000-01-01';
const NOON = 12;

export type RefillKgProblem = 'notPositive' | 'negative' | 'overCapacity';
export type RefillDateProblem = 'inFuture' | 'tooLongAgo';

/** Setting the level may say that the hopper is empty; a refill must add something. */
export function refillKgProblem(
  { kg, setsLevel }: Pick<RefillRequest, 'kg' | 'setsLevel'>,
  { hopperCapacityKg }: Pick<Device, 'hopperCapacityKg'>,
): RefillKgProblem | null {
  if (kg > hopperCapacityKg) return 'overCapacity';
  if (setsLevel) return kg >= 0 ? null : 'negative';
  return kg > 0 ? null : 'notPositive';
}

/**
 * When a refill counts from, in epoch ms. `at` is a time, or a date in the boiler's zone:
 * today counts from now and an earlier day from its noon.
 */
export function refillTime(
  at: RefillRequest['at'],
  { timeZone }: Pick<Device, 'timeZone'>,
  now: number,
): Typed<number, RefillDateProblem> {
  const today = dateIn(timeZone, now);
  if (at === undefined || at === today) return { ok: true, value: now };
  if (at < EARLIEST_REFILL_DATE) return { ok: false, problem: 'tooLongAgo' };

  const instant = instantMeantBy(at, timeZone, NOON);
  if (instant > now + CLOCK_SLACK_MS) return { ok: false, problem: 'inFuture' };
  return { ok: true, value: Math.min(instant, now) };
}
