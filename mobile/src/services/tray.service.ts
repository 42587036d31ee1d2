import type { Cancel } from '@boiler/shared/clock';
import type { UserNotification } from '@boiler/shared/contract/notification';
import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';
import { createSignal } from '../utils/signal';
import { secrets } from './secrets.service';

export type TrayPermission = 'granted' | 'denied' | 'undecided' | 'unsupported';

interface Tray {
  permission: () => Promise<TrayPermission>;
  ask: () => Promise<void>;
  /** False where the system will not show it. */
  show: (notification: UserNotification) => Promise<boolean>;
  clear: () => Promise<void>;
  /** Gives the device of each tapped notification, the one that started the app included. */
  onTapped: (listener: (deviceId: string) => void) => Cancel;
  /** Missing where an app cannot open the system's settings. */
  openSettings?: () => Promise<void>;
}

/** Android says "denied" before it has asked, so the app has to remember whether it has. */
const ASKED_KEY = 'askedToNotify';

const tapped = createSignal<string>();

function open(notification: Notification | undefined) {
  const deviceId = notification?.data?.deviceId;
  if (typeof deviceId === 'string') tapped.emit(deviceId);
}

function hear({ type, detail }: Event) {
  if (type === EventType.PRESS) open(detail.notification);
}
notifee.onForegroundEvent(hear);
notifee.onBackgroundEvent((event) => Promise.resolve(hear(event)));

/** Android reads a notification's text as HTML, and a boiler's name may hold anything. */
const asText = (text: string) =>
  Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;

async function permission(): Promise<TrayPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) return 'granted';
  const asked =
    Platform.OS === 'android'
      ? await secrets.read(ASKED_KEY)
      : authorizationStatus === AuthorizationStatus.DENIED;
  return asked ? 'denied' : 'undecided';
}

/** The system's notifications. This is the only module that knows notifee. */
export const tray: Tray = {
  permission,

  async ask() {
    await notifee.requestPermission();
    await secrets.write(ASKED_KEY, 'yes');
  },

  async show({ id, title, body, deviceId, at }) {
    if ((await permission()) !== 'granted') return false;
    const channelId = await notifee.createChannel({
      id: 'boiler',
      name: t('notifications.channel'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    if (await notifee.isChannelBlocked(channelId)) return false;

    await notifee.displayNotification({
      id,
      title: asText(title),
      body: asText(body),
      data: deviceId ? { deviceId } : {},
      ios: { sound: 'default' },
      android: {
        channelId,
        pressAction: { id: 'default' },
        timestamp: Date.parse(at),
        showTimestamp: true,
        style: { type: AndroidStyle.BIGTEXT, text: asText(body || title) },
      },
    });
    return true;
  },

  clear: () => notifee.cancelAllNotifications(),

  onTapped(listener) {
    void notifee.getInitialNotification().then((initial) => open(initial?.notification));
    return tapped.on(listener);
  },

  openSettings: () => Linking.openSettings(),
};
