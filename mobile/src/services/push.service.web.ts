import { pushSubscriptionSchema } from '@boiler/shared/contract/notification';
import type { Push } from '../types/push.types';
import { activeWorker } from './serviceWorker.service';

async function unsubscribe() {
  const subscription = await (await activeWorker())?.pushManager?.getSubscription();
  await subscription?.unsubscribe();
}

export const push: Push = {
  async subscribe(applicationServerKey) {
    try {
      const { pushManager } = await navigator.serviceWorker.ready;
      const subscription = await pushManager.subscribe({
        userVisibleOnly: true,
        applicationServerKey,
      });
      return pushSubscriptionSchema.parse(subscription.toJSON());
    } catch (error) {
      // As in a private window, or where the server's key has changed and the next try needs a clean start.
      console.warn('This browser gave no push subscription.', error);
      await unsubscribe();
      return null;
    }
  },
  unsubscribe,
  // The service worker draws both pushes and the page's notifications, and keeps its own list.
  hasShown: () => Promise.resolve(false),
};
