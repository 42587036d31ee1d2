import type { Cancel } from '@boiler/shared/clock';
import {
  userNotificationSchema,
  type UserNotification,
} from '@boiler/shared/contract/notification';
import { t } from 'i18next';
import { z } from 'zod';
import { api } from '../services/api.service';
import { cache } from '../services/cache.service';
import { live } from '../services/live.service';
import { push } from '../services/push.service';
import { tray } from '../services/tray.service';
import { asFailure } from '../utils/failure';
import { cancelAll, createSignal } from '../utils/signal';
import { serverNow } from './clockStore';
import { forgetting, refetching } from './storeSignals';
import { showToast } from './toastStore';

const CACHE_KEY = 'seenNotifications';
/** More than the server lists, so that no id is forgotten while it could come again. */
const REMEMBERED_IDS = 1000;

const seenSchema = z.object({
  ids: z.array(z.string()),
  /** False until the first catch-up, whose entries date from before this sign-in. */
  caughtUp: z.boolean(),
});

let remembered: Promise<z.infer<typeof seenSchema>> | undefined;

const seen = () =>
  (remembered ??= cache
    .read(CACHE_KEY, seenSchema)
    .then((held) => held ?? { ids: [], caughtUp: false }));

/** Emits the device that the person has asked to see. */
export const boilerWanted = createSignal<string>();

async function show(notification: UserNotification) {
  const { id, at, title, body, deviceId } = notification;
  if (await push.hasShown(id, serverNow() - Date.parse(at))) return;
  if (await tray.show(notification)) return;
  const open = (wanted: string) => ({
    label: t('notifications.open'),
    onPress: () => boilerWanted.emit(wanted),
  });
  showToast({
    tone: 'info',
    message: t('notifications.toast', { title, body }),
    action: deviceId ? open(deviceId) : undefined,
  });
}

/** Every path ends here, so that each id is shown once. The list is newest first. */
async function receive(notifications: UserNotification[], from: 'socket' | 'catchUp') {
  const held = await seen();
  const unseen = notifications.filter(({ id }) => !held.ids.includes(id));
  const isReplay = from === 'catchUp' && !held.caughtUp;
  if (unseen.length === 0 && !isReplay) return;

  held.ids = [...unseen.map(({ id }) => id), ...held.ids].slice(0, REMEMBERED_IDS);
  held.caughtUp ||= isReplay;
  await cache.write(CACHE_KEY, held);
  if (!isReplay) for (const notification of unseen.reverse()) await show(notification);
}

/** Fetches what the socket and push may have missed. A failure is left to the next one. */
export async function catchUp() {
  try {
    await receive(await api.get('/notifications', userNotificationSchema.array()), 'catchUp');
  } catch (error) {
    asFailure(error);
  }
}

export function watchInbox(): Cancel {
  void catchUp();
  return cancelAll(
    live.on('notification:added', (notification) => void receive([notification], 'socket')),
    refetching.on((scope) => scope !== 'unconfirmed' && void catchUp()),
    tray.onTapped(boilerWanted.emit),
  );
}

forgetting.on((isGone) => {
  if (isGone(undefined)) remembered = undefined;
});
