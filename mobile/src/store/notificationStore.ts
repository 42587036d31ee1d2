import type { Cancel } from '@boiler/shared/clock';
import { notificationChannelsSchema } from '@boiler/shared/contract/notification';
import { create } from 'zustand';
import { api } from '../services/api.service';
import { backgroundCheck } from '../services/backgroundCheck.service';
import { push } from '../services/push.service';
import { tray, type TrayPermission } from '../services/tray.service';
import { asFailure } from '../utils/failure';
import { cancelAll } from '../utils/signal';
import { catchUp, watchInbox } from './inboxStore';
import { forgetting, refetching } from './storeSignals';

interface NotificationState {
  /** Undefined for the moment that it takes to ask the system. */
  permission?: TrayPermission;
  /** The three ways to a closed app. With none of them, only an open app hears of an alarm. */
  push: boolean;
  mail: boolean;
  backgroundCheck: boolean;
}

export const useNotificationStore = create<NotificationState>(() => ({
  push: false,
  mail: false,
  backgroundCheck: false,
}));
const { getState, setState } = useNotificationStore;

/** The permission under which the paths were last set up. */
let settledFor: TrayPermission | undefined;

async function openPaths(permitted: boolean) {
  setState({ backgroundCheck: permitted && (await backgroundCheck.start()) });
  const { mail, vapidPublicKey } = await api.get(
    '/notifications/channels',
    notificationChannelsSchema,
  );
  setState({ mail });
  const subscription = permitted ? await push.subscribe(vapidPublicKey) : null;
  if (subscription) await api.call('POST', '/me/push-tokens', subscription);
  setState({ push: subscription !== null });
}

/** The permission may change in the system's settings at any time, so this runs on each return. */
async function review() {
  const permission = await tray.permission();
  setState({ permission });
  if (settledFor === permission) return;
  settledFor = permission;
  try {
    await openPaths(permission === 'granted');
  } catch (error) {
    // The state already says that the path is missing. A refusal would only come again.
    if (asFailure(error).unanswered) settledFor = undefined;
  }
}

/** Asks the system where it has not been asked. A browser allows that only straight after a tap. */
export async function allowNotifications() {
  if (getState().permission === 'undecided') await tray.ask();
  await review();
}

export const openNotificationSettings = tray.openSettings;

/** Goes through the server, so it tries the same path that an alarm would take. */
export const sendTestNotification = () => api.call('POST', '/notifications/test');

/** For as long as someone is signed in. */
export function startNotifications(): Cancel {
  void review();
  return cancelAll(
    watchInbox(),
    refetching.on((scope) => scope !== 'unconfirmed' && void review()),
  );
}

backgroundCheck.define(catchUp);

forgetting.on((isGone) => {
  if (!isGone(undefined)) return;
  settledFor = undefined;
  setState(useNotificationStore.getInitialState(), true);
  void Promise.all([push.unsubscribe(), backgroundCheck.stop(), tray.clear()]);
});
