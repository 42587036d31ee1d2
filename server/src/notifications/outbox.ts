import { DAY_MS, MINUTE_MS, SECOND_MS } from '@boiler/shared/clock';
import type { UserNotification } from '@boiler/shared/contract/notification';
import { SCREEN_PATHS, statusPath } from '@boiler/shared/contract/screens';
import { OAUTH } from '@boiler/shared/contract/user';
import type { Selectable } from 'kysely';
import type { Context } from '../context.ts';
import { selectNotifications, toNotification } from './notifications.queries.ts';
import type { DeliveryRow } from './notifications.tables.ts';
import type { WebPush } from './webPush.ts';

/** New notifications go at once. This finds retries, and what a killed server left. */
const POLL_MS = 10 * SECOND_MS;
/** A delivery that a server took and never finished is due again after this. */
const CLAIM_MS = 30 * SECOND_MS;
const FIRST_RETRY_MS = 10 * SECOND_MS;
const LONGEST_RETRY_MS = 15 * MINUTE_MS;
const GIVE_UP_AFTER_MS = 3 * DAY_MS;
/** Each goes on its own, so that a service that hangs holds up no other. */
const MAX_UNDER_WAY = 64;

type Delivery = Selectable<DeliveryRow>;

const retryDelayMs = (attempts: number) =>
  Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (attempts - 1));

const APP_SCHEME = new URL(OAUTH.nativeRedirectUri).protocol;

/** Sends each queued delivery at least once. Any number of servers can work on one queue. */
export class Outbox {
  private readonly underWay = new Set<number>();
  private stopped = false;
  private readonly wake: () => void;

  constructor(
    private readonly context: Context,
    private readonly webPush: WebPush,
  ) {
    this.wake = context.jobs.repeat('outbox', POLL_MS, () => this.startDue());
  }

  start(): void {
    this.context.signals.on('toUser', ({ update }) => {
      if (update.type === 'notification:added') this.wake();
    });
    this.wake();
  }

  /** What is under way finishes. The rest waits in its table. */
  stop(): void {
    this.stopped = true;
  }

  private async startDue(): Promise<void> {
    if (this.stopped) return;
    for (const delivery of await this.claim(MAX_UNDER_WAY - this.underWay.size)) {
      this.underWay.add(delivery.id);
      this.context.jobs.run('delivery', () =>
        this.attempt(delivery).finally(() => {
          this.underWay.delete(delivery.id);
          this.wake();
        }),
      );
    }
  }

  private claim(limit: number): Promise<Delivery[]> {
    const { db, engine, clock } = this.context;
    const now = clock.now();
    const due = db
      .selectFrom('deliveries')
      .select('id')
      .where('dueAt', '<=', now)
      // A slow mail server can outlast a claim.
      .$if(this.underWay.size > 0, (query) => query.where('id', 'not in', [...this.underWay]))
      .orderBy('attempts')
      .orderBy('id')
      .limit(limit)
      .$if(engine === 'postgres', (query) => query.forUpdate().skipLocked());
    return db
      .updateTable('deliveries')
      .set((row) => ({ dueAt: now + CLAIM_MS, attempts: row('attempts', '+', 1) }))
      .where('id', 'in', due)
      .returningAll()
      .execute();
  }

  private async attempt({ id, notificationId, endpoint, attempts }: Delivery): Promise<void> {
    const { db, clock, log } = this.context;
    const row = await selectNotifications(db)
      .where('notifications.id', '=', notificationId)
      .executeTakeFirst();
    // Its reader has lost access since, and the delivery went with the notification.
    if (!row) return;

    try {
      const notification = toNotification(row);
      await (endpoint === null
        ? this.mail(row.email, notification)
        : this.push(endpoint, notification));
    } catch (error) {
      const retries = clock.now() - row.at < GIVE_UP_AFTER_MS;
      const [path, reason] = [endpoint === null ? 'mail' : 'push', String(error)];
      log.warn({ notificationId, path, attempts, retries, reason }, 'A notification was not taken');
      if (retries) {
        const dueAt = clock.now() + retryDelayMs(attempts);
        await db.updateTable('deliveries').set({ dueAt }).where('id', '=', id).execute();
        return;
      }
    }
    await db.deleteFrom('deliveries').where('id', '=', id).execute();
  }

  private async mail(to: string, { title, body, deviceId }: UserNotification): Promise<void> {
    const { mailer, publicUrl } = this.context;
    const link = publicUrl + (deviceId ? statusPath(deviceId) : SCREEN_PATHS.DeviceList);
    const text = [body, link, 'To stop these, switch notifications off in App settings.'];
    await mailer?.send({ to, subject: title, text: text.join('\n\n') });
  }

  private async push(endpoint: string, notification: UserNotification): Promise<void> {
    const { db } = this.context;
    const keys = await db
      .selectFrom('pushSubscriptions')
      .select(['p256dh', 'auth'])
      .where('endpoint', '=', endpoint)
      .executeTakeFirst();
    if (!keys) return;

    // Android opens `url` on a tap, without running the app's code first.
    const { deviceId } = notification;
    const url = deviceId ? `${APP_SCHEME}/${statusPath(deviceId)}` : undefined;
    if ((await this.webPush.send({ endpoint, keys }, { ...notification, url })) === 'gone') {
      await db.deleteFrom('pushSubscriptions').where('endpoint', '=', endpoint).execute();
    }
  }
}
