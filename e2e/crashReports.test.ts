import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { Page } from '@playwright/test';
import { OWNER_EMAIL } from './support/app.ts';
import { expect, test } from './support/fixtures.ts';
import { press } from './support/screens.ts';
import { CODE } from './support/standIn.ts';

const WIFI_PASSWORD = 'two "quoted" words';

// The service worker would answer with the bundle as it was built, without the DSN.
test.use({ serviceWorkers: 'block', failOnPageErrors: false });

/** Takes Sentry's place, and keeps each request's body. */
async function startReceiver() {
  const received: string[] = [];
  const server = createServer((request, response) => {
    void text(request).then((body) => {
      received.push(body);
      response.writeHead(200, { 'access-control-allow-origin': '*', connection: 'close' }).end();
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { received, dsn: `http://key@127.0.0.1:${port}/1`, close: () => server.close() };
}

/** Serves the bundle as a build with this SENTRY_DSN would have written it. */
const buildWith = (page: Page, dsn: string) =>
  page.route('**/index-*.js', async (route) => {
    const body = await (await route.fetch()).text();
    const withDsn = body.replace(String.raw`sentryDsn\":\"`, `$&${dsn}`);
    await route.fulfill({ contentType: 'text/javascript', body: withDsn });
  });

const crash = (page: Page, message: string) =>
  page.evaluate((thrown) => reportError(new Error(thrown)), message);

test('without a DSN, Sentry is not even downloaded', async ({ page, boiler }) => {
  await expect(page.getByRole('heading', { name: boiler.name })).toBeVisible();
  const loaded = await page.evaluate(() => performance.getEntries().map(({ name }) => name));
  expect(loaded.join()).toContain('index-');
  expect(loaded.join()).not.toContain('sentry');
});

test('only an unhandled error is reported, without secrets, and a dead Sentry stops nothing', async ({
  page,
  standIn,
  boiler,
}) => {
  const sentry = await startReceiver();
  await buildWith(page, sentry.dsn);
  await standIn.script({ wifi: { joined: false, password: 'another one' } });
  await page.goto(`/boiler/${boiler.id}/wifi?email=${OWNER_EMAIL}`);
  await page.waitForFunction(() => '__SENTRY__' in window);

  await page.getByLabel('Pairing code').fill(CODE);
  await press(page, 'Find networks');
  await page.getByRole('radio', { name: 'Home' }).click();
  await page.getByLabel('Wi-Fi password').fill(WIFI_PASSWORD);
  await press(page, 'Send to controller');
  await expect(page.getByRole('alert')).toHaveText(/refused the password/);

  const tokens = JSON.parse((await page.evaluate(() => localStorage.getItem('tokens')))!);
  const carried = JSON.stringify({ tokens, email: OWNER_EMAIL, password: WIFI_PASSWORD });
  await crash(page, `Broke on ${carried} and ${WIFI_PASSWORD}`);
  await expect.poll(() => sentry.received).toEqual([expect.stringContaining('Broke on')]);
  for (const secret of [tokens.access_token, tokens.refresh_token, 'example.com', 'quoted']) {
    expect(sentry.received[0]).not.toContain(secret);
  }

  sentry.close();
  const dropped = page.waitForEvent('requestfailed', (sent) => sent.url().includes('/envelope/'));
  await crash(page, 'Broke again');
  await dropped;
  await press(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Cloud settings' })).toBeVisible();
});
