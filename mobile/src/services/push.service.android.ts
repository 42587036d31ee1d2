import { SECOND_MS, systemClock } from '@boiler/shared/clock';
import {
  userNotificationSchema,
  type PushSubscriptionBody,
} from '@boiler/shared/contract/notification';
import UnifiedPush, { subscribeDistributorMessages } from 'expo-unified-push';
import { z } from 'zod';
import type { Push } from '../types/push.types';
import { readJson } from '../utils/json';
import { cancelAll, pause } from '../utils/signal';
import { cache } from './cache.service';

const SUBSCRIBED_KEY = 'pushSubscribed';
/** A distributor has to ask its own server for an address. */
const REGISTRATION_MS = 30 * SECOND_MS;
/** A push travels further than the live socket's frame, and is drawn whatever the app does. */
const HEAD_START_MS = 4 * SECOND_MS;

const listeningSince = systemClock.now();
const heard = new Set<string>();

subscribeDistributorMessages(({ action, data }) => {
  if (action !== 'message' || typeof data.message !== 'string') return;
  const notification = readJson(data.message, userNotificationSchema);
  if (notification) heard.add(notification.id);
});

function register(vapidPublicKey: string) {
  return new Promise<PushSubscriptionBody | null>((resolve) => {
    const end = (subscription: PushSubscriptionBody | null) => (stop(), resolve(subscription));
    const stop = cancelAll(
      systemClock.after(REGISTRATION_MS, () => end(null)),
      subscribeDistributorMessages(({ action, data }) => {
        if (action === 'registrationFailed') end(null);
        if (action !== 'registered') return;
        end({ endpoint: data.url, keys: { p256dh: data.pubKey, auth: data.auth } });
      }),
    );
    UnifiedPush.registerDevice(vapidPublicKey).catch(() => end(null));
  });
}

/** UnifiedPush, through a distributor app that the person has chosen and installed, such as ntfy. */
export const push: Push = {
  async subscribe(vapidPublicKey) {
    // The library also lists a distributor of its own, which would go through Google.
    const installed = UnifiedPush.getDistributors().filter(({ isInternal }) => !isInternal);
    const distributor = installed.find(({ isSaved }) => isSaved) ?? installed[0];
    if (distributor) UnifiedPush.saveDistributor(distributor.id);
    const subscription = distributor ? await register(vapidPublicKey) : null;
    await cache.write(SUBSCRIBED_KEY, subscription !== null);
    return subscription;
  },

  unsubscribe: () => Promise.resolve(UnifiedPush.unregisterDevice()),

  async hasShown(id, ageMs) {
    if (!(await cache.read(SUBSCRIBED_KEY, z.boolean()))) return false;
    // While the app was not running, the library drew pushes without leaving a record.
    if (ageMs > systemClock.now() - listeningSince) return true;
    if (!heard.has(id)) await pause(HEAD_START_MS);
    return heard.has(id);
  },
};
