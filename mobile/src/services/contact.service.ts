import { createSignal } from '../utils/signal';

/** Emits the server's time whenever the server is heard, and null when a request gets no answer. */
export const serverContact = createSignal<number | null>();
