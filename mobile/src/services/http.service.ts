import { SECOND_MS, systemClock } from '@boiler/shared/clock';
import type { z } from 'zod';
import { ownFailure } from '../utils/failure';
import { phone } from './phone.service';

/** Past this, a person is better served by a Retry button than by a spinner. */
const TIME_OUT_MS = 15 * SECOND_MS;

export interface Answer {
  status: number;
  ok: boolean;
  headers: Pick<Headers, 'get'>;
  text: string;
}

/** One whole exchange, body included, or a Failure that says why no answer came. */
export async function exchange(url: string, init: RequestInit): Promise<Answer> {
  const aborter = new AbortController();
  const cancelTimeOut = systemClock.after(TIME_OUT_MS, () => aborter.abort());
  try {
    const response = await fetch(url, { ...init, signal: aborter.signal });
    const { status, ok, headers } = response;
    return { status, ok, headers, text: await response.text() };
  } catch (error) {
    if (aborter.signal.aborted) throw ownFailure('timeout', error);
    throw ownFailure((await phone.isOnline()) ? 'unreachable' : 'offline', error);
  } finally {
    cancelTimeOut();
  }
}

export function readAnswer<Data>({ text }: Answer, schema: z.ZodType<Data>): Data {
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    throw ownFailure('unreadable', error);
  }
}
