import type { PushSubscriptionBody } from '@boiler/shared/contract/notification';

/** The way by which the server reaches this phone while the app is closed. */
export interface Push {
  /** Null where this phone has no push service. */
  subscribe: (vapidPublicKey: string) => Promise<PushSubscriptionBody | null>;
  unsubscribe: () => Promise<void>;
  /** Whether a push has put this in the tray already, past the app's own list of what it showed. */
  hasShown: (id: string, ageMs: number) => Promise<boolean>;
}
