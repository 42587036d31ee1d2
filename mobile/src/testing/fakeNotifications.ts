import type { Event, Notification } from '@notifee/react-native';
import type { CallbackData, Distributor } from 'expo-unified-push';
import { Platform } from 'react-native';
import { createSignal } from '../utils/signal';

const { AuthorizationStatus, EventType } = jest.requireActual(
  '@notifee/react-native/dist/types/Notification',
);
const { AndroidImportance, AndroidStyle } = jest.requireActual(
  '@notifee/react-native/dist/types/NotificationAndroid',
);

const trayEvents = createSignal<Event>();
const distributorMessages = createSignal<CallbackData>();
const definedTasks = new Map<string, () => Promise<unknown>>();

const untouched = () => ({
  permission: 'granted' as 'granted' | 'denied' | 'undecided',
  /** What the person will say when asked. */
  answer: 'granted' as 'granted' | 'denied',
  shown: [] as Notification[],
  /** The notification whose tap started the app. */
  openedBy: undefined as Notification | undefined,
  distributors: [] as Distributor[],
  savedDistributor: null as string | null,
  pushRegistered: false,
  scheduledTasks: new Set<string>(),
});

/** The phone's notification tray, its UnifiedPush distributors and its task scheduler. */
export const system = {
  ...untouched(),
  reset: () => void Object.assign(system, untouched()),
  tap: (notification: Notification) =>
    trayEvents.emit({ type: EventType.PRESS, detail: { notification } }),
  deliverPush: (payload: object) =>
    distributorMessages.emit({
      action: 'message',
      data: { message: JSON.stringify(payload), decrypted: true, instance: 'default' },
    }),
  runScheduledTasks: () =>
    Promise.all([...system.scheduledTasks].map((name) => definedTasks.get(name)!())),
};

function authorizationStatus() {
  if (system.permission === 'granted') return AuthorizationStatus.AUTHORIZED;
  // Android has no word for "not asked yet".
  const undecided = system.permission === 'undecided' && Platform.OS === 'ios';
  return undecided ? AuthorizationStatus.NOT_DETERMINED : AuthorizationStatus.DENIED;
}

export const notifeeModule = {
  __esModule: true,
  ...{ AuthorizationStatus, EventType, AndroidImportance, AndroidStyle },
  default: {
    getNotificationSettings: async () => ({ authorizationStatus: authorizationStatus() }),
    requestPermission: async () => void (system.permission = system.answer),
    createChannel: async ({ id }: { id: string }) => id,
    isChannelBlocked: async () => false,
    async displayNotification(notification: Notification) {
      // The library's own check, which throws on anything that a phone would refuse.
      jest
        .requireActual('@notifee/react-native/dist/validators/validateNotification')
        .default(notification);
      system.shown.push(notification);
    },
    cancelAllNotifications: async () => void (system.shown = []),
    getInitialNotification: async () => system.openedBy && { notification: system.openedBy },
    onForegroundEvent: trayEvents.on,
    onBackgroundEvent() {},
  },
};

export const PUSH_ADDRESS = { url: 'https://push.example.com/1', pubKey: 'key', auth: 'secret' };

export const unifiedPushModule = {
  __esModule: true,
  subscribeDistributorMessages: distributorMessages.on,
  default: {
    getDistributors: () => [{ id: 'app', isInternal: true }, ...system.distributors],
    saveDistributor: (id: string) => void (system.savedDistributor = id),
    async registerDevice() {
      system.pushRegistered = true;
      distributorMessages.emit({
        action: 'registered',
        data: { ...PUSH_ADDRESS, instance: 'default' },
      });
    },
    unregisterDevice: () => void (system.pushRegistered = false),
  },
};

export const taskManagerModule = {
  defineTask: (name: string, task: () => Promise<unknown>) => definedTasks.set(name, task),
  isTaskRegisteredAsync: async (name: string) => system.scheduledTasks.has(name),
};

export const backgroundTaskModule = {
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: async (name: string) => void system.scheduledTasks.add(name),
  unregisterTaskAsync: async (name: string) => void system.scheduledTasks.delete(name),
};
