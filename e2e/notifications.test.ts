import type { UserNotification } from '@boiler/shared/contract/notification';
import type { Page } from '@playwright/test';
import { untilInstalled } from './support/app.ts';
import { expect, test } from './support/fixtures.ts';

const ALARM = { raiseAlarm: { code: 8, text: 'Ignition failed', resettable: true } };

// A test has no push service. This one's subscriptions are refused, as in a private window.
test.use({ permissions: ['notifications'] });
test.beforeEach(({ context }) =>
  context.addInitScript(() => {
    PushManager.prototype.subscribe = () => Promise.reject(new Error('No push service'));
  }),
);

const inTray = (page: Page) =>
  page.evaluate(async () => {
    const shown = await (await navigator.serviceWorker.ready).getNotifications();
    return shown.map(({ tag, title, silent }) => ({ tag, title, silent }));
  });

const dismissAll = (page: Page) =>
  page.evaluate(async () => {
    const shown = await (await navigator.serviceWorker.ready).getNotifications();
    shown.forEach((notification) => notification.close());
  });

/** Hands a message to the service worker, as the browser's push service would. */
async function deliverPush(page: Page, origin: string, notification: UserNotification) {
  const browser = await page.context().newCDPSession(page);
  const registrationId = await new Promise<string>((resolve) => {
    browser.on('ServiceWorker.workerRegistrationUpdated', ({ registrations }) => {
      if (registrations[0]) resolve(registrations[0].registrationId);
    });
    void browser.send('ServiceWorker.enable');
  });
  const data = JSON.stringify(notification);
  await browser.send('ServiceWorker.deliverPushMessage', { origin, registrationId, data });
}

test('an alarm is shown once, whether the socket or a push brings it first', async ({
  page,
  standIn,
  api,
  boiler,
}) => {
  const newest = async () => (await api<UserNotification[]>('GET', '/notifications'))[0]!;
  await untilInstalled(page);
  await standIn.script(ALARM);
  const first = await newest();
  await expect.poll(() => inTray(page)).toMatchObject([{ tag: first.id, silent: false }]);
  await deliverPush(page, standIn.url, first);
  await expect.poll(() => inTray(page)).toMatchObject([{ tag: first.id, silent: true }]);
  await dismissAll(page);

  // A server that was restored from a backup gives its ids out again.
  await deliverPush(page, standIn.url, { ...first, at: '2030-01-01T00:00:00.000Z' });
  await expect.poll(() => inTray(page)).toMatchObject([{ tag: first.id, silent: false }]);
  await dismissAll(page);

  // On a page of the same origin that is not the app, only a push can bring the news.
  await page.goto('/stand-in');
  await standIn.script({ raiseAlarm: { code: 2, text: 'Overheating', resettable: false } });
  const second = await newest();
  await deliverPush(page, standIn.url, second);
  await expect.poll(() => inTray(page)).toMatchObject([{ tag: second.id, silent: false }]);
  await dismissAll(page);

  await api('POST', '/notifications/test');
  const third = await newest();
  await page.goto(`/boiler/${boiler.id}/status`);
  await expect.poll(() => inTray(page)).toMatchObject([{ tag: third.id }]);
});
