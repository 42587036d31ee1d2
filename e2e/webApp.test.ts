import { randomUUID } from 'node:crypto';
import { OAUTH } from '@boiler/shared/contract/user';
import type { Page } from '@playwright/test';
import { cacheOnDisk, openTab, OWNER_EMAIL, signIn, untilInstalled } from './support/app.ts';
import { expectAccessible } from './support/axe.ts';
import { expect, test } from './support/fixtures.ts';
import { expectTidyText } from './support/layout.ts';
import { dayRow } from './support/schedules.ts';
import { press } from './support/screens.ts';

const chosenTab = (page: Page) => page.getByRole('tab', { selected: true });

async function swipe(page: Page, fromX: number, toX: number) {
  const touch = await page.context().newCDPSession(page);
  const at = (x: number) => [{ x, y: 760 }];
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(fromX) });
  for (let step = 1; step <= 10; step++) {
    const x = fromX + ((toX - fromX) * step) / 10;
    await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(x) });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('tabs swipe, each screen survives a reload, and Back leads to the list', async ({
  page,
  boiler,
}) => {
  await openTab(page, 'Control');
  await swipe(page, 370, 20);
  await expect(chosenTab(page)).toHaveText('Alarms');
  await expect(page).toHaveURL(`/boiler/${boiler.id}/alarms`);
  await expect(page.getByRole('switch')).toHaveCount(0);

  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Controllers' })).toBeVisible();

  await page.goto(`/boiler/${boiler.id}/control`);
  await expect(page.getByRole('switch', { name: 'Boiler' })).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Controllers' })).toBeVisible();
});

test('after a reload, Back retraces the way to a screen', async ({ page, boiler }) => {
  await page.goto(`/boiler/${boiler.id}/schedules/dhw/2`);
  await expect(page.getByRole('heading', { name: 'Wednesday' })).toBeVisible();
  await press(page, 'Back');
  await expect(chosenTab(page)).toHaveText('Schedules');

  await page.goto(`/boiler/${boiler.id}/cloud`);
  await expect(page.getByRole('switch', { name: 'Cloud link' })).toBeVisible();
  await press(page, 'Back');
  await expect(page).toHaveURL(`/boiler/${boiler.id}/settings`);
  await press(page, 'Back');
  await expect(chosenTab(page)).toHaveText('Status');
});

test('every tab can be read offline after a look at Status alone', async ({
  page,
  context,
  api,
  boiler,
}) => {
  await api('POST', `/devices/${boiler.id}/refills`, { id: randomUUID(), kg: 150 });
  await page.reload();
  await untilInstalled(page);
  for (const entry of [
    '150 kg',
    `schedule/${boiler.id}/dhw`,
    `history/${boiler.id}/month`,
    `events/${boiler.id}/all`,
    `refills/${boiler.id}`,
    `consumption/${boiler.id}`,
  ]) {
    await expect.poll(() => cacheOnDisk(page)).toContain(entry);
  }
  await context.setOffline(true);
  await page.reload();

  await openTab(page, 'Alarms');
  await page.getByRole('radio', { name: 'Refills' }).click();
  await expect(page.getByRole('article')).toHaveText([/150 kg/]);
  await openTab(page, 'Schedules');
  await page.getByRole('radio', { name: 'Hot water' }).click();
  await expect(dayRow(page, 'Monday')).toBeVisible();
  await openTab(page, 'Pellets');
  await expect(page.getByRole('meter')).toHaveAttribute('aria-valuenow', '75');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('signing in returns to the address that was opened, and refuses a stray answer', async ({
  boiler,
  anotherPhone,
}) => {
  const phone = await anotherPhone(`${OAUTH.webRedirectPath}?code=stray&state=unknown`);
  await expect(phone.getByRole('alert')).toContainText('Signing in did not finish');
  await expect(phone).toHaveURL('/');
  await expectAccessible(phone);

  await phone.goto(`/boiler/${boiler.id}/control`);
  await signIn(phone, OWNER_EMAIL);
  await expect(chosenTab(phone)).toHaveText('Control');
});

test('a second tab works, and signing out there clears the first', async ({
  page,
  context,
  boiler,
}) => {
  await expect.poll(() => cacheOnDisk(page)).toContain(boiler.serial);
  const second = await context.newPage();
  await second.goto(`/boiler/${boiler.id}/control`);
  await press(second, 'Raise boiler setpoint');
  await expect(second.getByText(/Boiler setpoint changed/)).toBeVisible();

  await second.goto('/settings');
  await press(second, 'Sign out');
  for (const tab of [second, page]) {
    await expect(tab.getByRole('button', { name: 'Continue with account' })).toBeVisible();
  }
  await expect.poll(() => cacheOnDisk(page)).not.toContain(boiler.serial);
});

test('with the live socket blocked, commands and readings still arrive', async ({
  page,
  standIn,
  boiler,
}) => {
  await page.routeWebSocket('**/live', (socket) => socket.close());
  await page.goto(`/boiler/${boiler.id}/control`);
  await page.getByRole('radio', { name: 'Summer' }).click();
  await expect(page.getByText('Mode changed to Summer')).toBeVisible();

  await standIn.script({ raiseAlarm: { code: 8, text: 'Ignition failed', resettable: true } });
  await expect(page.getByRole('tab', { name: 'Alarms, 1 active' })).toBeVisible();
});

test('the header and Control fit a small phone, at twice the text size too', async ({
  page,
  context,
  standIn,
  boiler,
}) => {
  await standIn.script({ raiseAlarm: { code: 8, text: 'Ignition failed', resettable: true } });
  await page.setViewportSize({ width: 360, height: 1600 });
  await openTab(page, 'Control');
  for (const tab of await page.getByRole('tab').all()) {
    await expect(tab).toBeInViewport({ ratio: 1 });
  }

  const browser = await context.newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.goto(`/boiler/${boiler.id}/control`);
  await expectTidyText(page.getByRole('switch', { name: 'Boiler' }));
  await expectTidyText(page.getByRole('group', { name: 'Hot water setpoint' }));
  await expectTidyText(page.getByRole('radiogroup', { name: 'Mode' }));

  await page.goto(`/boiler/${boiler.id}/pellets`);
  await expect(chosenTab(page)).toBeInViewport({ ratio: 0.95 });
  await expect(page.getByRole('button', { name: 'Device settings' })).toBeInViewport({ ratio: 1 });
});

test('the plain screens fit a small phone at twice the text size', async ({
  page,
  context,
  standIn,
  boiler,
}) => {
  await standIn.script({ snapshot: { pelletLevelPct: 61 } });
  await page.setViewportSize({ width: 360, height: 1600 });
  const browser = await context.newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });

  for (const [path, landmark] of [
    [`/boiler/${boiler.id}/pellets`, 'Boiler’s reading'],
    [`/boiler/${boiler.id}/settings`, 'Invite by e-mail'],
    ['/settings', 'Celsius'],
    ['/add-controller', 'Which controller?'],
  ] as const) {
    await page.goto(path);
    await expect(page.getByText(landmark)).toBeVisible();
    await expectTidyText(page.locator('body'));
  }
});

test('the service worker keeps no data, and prefers the server’s page to its own', async ({
  page,
  context,
  standIn,
  boiler,
}) => {
  await untilInstalled(page);
  const browser = await context.newCDPSession(page);
  expect((await browser.send('Page.getAppManifest')).errors).toEqual([]);
  const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
  // A test's browser is a private one, which no site can be installed from.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  const kept = await page.evaluate(async () => {
    const cache = await caches.open((await caches.keys()).find((name) => name.startsWith('app'))!);
    const headers = { 'content-type': 'text/html' };
    await cache.put('/index.html', new Response('An older version', { headers }));
    return (await cache.keys()).map(({ url }) => new URL(url).pathname);
  });
  expect(
    kept.filter((path) => !/\.(js|html|ico|png|svg|ttf|wasm|webmanifest)$/.test(path)),
  ).toEqual([]);
  await page.reload();
  await expect(page.getByRole('heading', { name: boiler.name })).toBeVisible();

  await standIn.stop();
  await expect(
    page.getByText(/The server does not answer/).filter({ visible: true }),
  ).toBeVisible();
  await expect(page.evaluate(() => fetch('/health'))).rejects.toThrow();
  await page.reload();
  await expect(page.getByText('An older version')).toBeVisible();
});

test('a field that takes the focus while its tab slides in leaves the tabs straight', async ({
  page,
  boiler,
}) => {
  await page.goto(`/boiler/${boiler.id}/pellets`);
  const field = await page.getByRole('textbox', { name: /^Added/ }).elementHandle();
  await openTab(page, 'Status');
  await expect(page.getByText('Log refill').first()).not.toBeInViewport();

  // This is what a browser does for a focused field that is out of sight.
  await field?.evaluate((element) => element.scrollIntoView());
  await expect(page.getByRole('tablist')).toBeInViewport({ ratio: 1 });
});

test('Back returns to a sign-in page only while that sign-in is under way', async ({ page }) => {
  await page.goto('/');
  await press(page, 'Continue with account');
  await page.getByRole('link', { name: 'Forgot your password?' }).click();
  await page.getByRole('heading', { name: 'Reset your password' }).waitFor();
  await page.goBack({ waitUntil: 'commit' });
  await press(page, 'Use the demo account');
  await page.getByText('No controllers yet').waitFor();

  const wentBack = page.waitForURL('/auth/**', { waitUntil: 'commit' });
  await page.evaluate(() => history.back());
  await wentBack;
  await expect(page).toHaveURL('/');
  await expect(page.getByText('No controllers yet')).toBeVisible();
});
