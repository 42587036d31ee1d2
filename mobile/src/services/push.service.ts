import type { Push } from '../types/push.types';

/** Only Apple's own service can wake an iPhone app, and the product uses none. */
export const push: Push = {
  subscribe: () => Promise.resolve(null),
  unsubscribe: () => Promise.resolve(),
  hasShown: () => Promise.resolve(false),
};
