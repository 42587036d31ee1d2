import { createSignal } from '../utils/signal';

// What every store that holds server data has to hear.

/** Everything, what a poll is due for, or only what the server has not confirmed. */
export type RefetchScope = 'all' | 'polled' | 'unconfirmed';

/** Fetch what is on screen again. */
export const refetching = createSignal<RefetchScope>();

/** The app has been out of touch, so what it holds may no longer be true. */
export const unconfirming = createSignal();

/** Drop whatever `isGone` is true for. The account's own data has no device id. */
export const forgetting = createSignal<(deviceId: string | undefined) => boolean>();
