import { createSignal } from '../utils/signal';

// What every store that holds server data has to hear.

/** Fetch what is on screen: all of it, or only what the server has not confirmed. */
export const refetching = createSignal<'all' | 'unconfirmed'>();

/** The app has been out of touch, so what it holds may no longer be true. */
export const unconfirming = createSignal();

/** Drop whatever `isGone` is true for. The account's own data has no device id. */
export const forgetting = createSignal<(deviceId: string | undefined) => boolean>();
