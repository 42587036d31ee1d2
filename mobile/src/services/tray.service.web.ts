import { activeWorker } from './serviceWorker.service';
import type { tray as phoneTray } from './tray.service';

const PERMISSIONS = { granted: 'granted', denied: 'denied', default: 'undecided' } as const;

/** Safari has notifications only for a web app on the home screen. */
const supported = 'Notification' in window && 'serviceWorker' in navigator;

export const tray: typeof phoneTray = {
  permission: () =>
    Promise.resolve(supported ? PERMISSIONS[Notification.permission] : 'unsupported'),

  async ask() {
    if (supported) await Notification.requestPermission();
  },

  async show(notification) {
    const worker = supported && Notification.permission === 'granted' && (await activeWorker());
    if (!worker) return false;
    // The worker draws pushes too, so it is the one place that can show each id only once.
    worker.active?.postMessage(notification);
    return true;
  },

  async clear() {
    const shown = supported ? await (await activeWorker())?.getNotifications() : [];
    shown?.forEach((notification) => notification.close());
  },

  onTapped(listener) {
    if (!supported) return () => {};
    const hear = ({ data }: MessageEvent<{ tappedDeviceId: string }>) =>
      listener(data.tappedDeviceId);
    navigator.serviceWorker.addEventListener('message', hear);
    return () => navigator.serviceWorker.removeEventListener('message', hear);
  },
};
