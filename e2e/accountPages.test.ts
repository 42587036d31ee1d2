import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beginFlow, PASSWORD, signUp } from '@boiler/server/accounts/testing/codeFlow';
import { linkIn, openMailbox } from '@boiler/server/mail/testing/mailbox';
import { startServer, type RunningServer } from '@boiler/server/server';
import { test as base, expect, type Page } from '@playwright/test';
import { expectAccessible } from './support/axe.ts';

const EMAIL = 'owner@example.com';

// These pages are a real server's, which the stand-in's open sign-up would hide.
const test = base.extend<{
  mailbox: Awaited<ReturnType<typeof openMailbox>>;
  server: RunningServer;
}>({
  async mailbox({}, use) {
    const mailbox = await openMailbox();
    await use(mailbox);
    await mailbox.close();
  },
  async server({ mailbox }, use) {
    const dataDir = await mkdtemp(join(tmpdir(), 'boiler-pages-'));
    const server = await startServer({ host: '127.0.0.1', port: 0, dataDir, smtpUrl: mailbox.url });
    await use(server);
    await server.close();
    await rm(dataDir, { recursive: true });
  },
});
test.use({ viewport: { width: 320, height: 568 } });

async function expectPage(page: Page, heading: string) {
  await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  await expectAccessible(page);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
}

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();

test('the set-up link makes the first account, and a mistake loses nothing', async ({
  page,
  server,
}) => {
  await page.goto(server.setUpLink!);
  await expectPage(page, 'Create an account');
  await page.getByLabel('Name').fill('"><b>Owner</b>');
  await page.getByLabel('E-mail').fill(EMAIL);
  await page.getByLabel('Password').fill('short');
  await press(page, 'Create account');

  await expect(page.getByLabel('Password')).toHaveAccessibleDescription(/at least 8 characters/);
  await expect(page.getByLabel('Password')).toBeFocused();
  await expect(page.getByLabel('Name')).toHaveValue('"><b>Owner</b>');
  await expectPage(page, 'Create an account');

  await page.getByLabel('Password').fill(PASSWORD);
  await press(page, 'Create account');
  await expectPage(page, 'Your account is ready');
});

test('sign-up takes the invitation that the web app was opened with', async ({ page, server }) => {
  await page.goto((await beginFlow(server.url)).authorizeUrl);
  await page.evaluate(() => sessionStorage.setItem('invitation', 'the-token'));
  await page.getByRole('link', { name: 'Create an account' }).click();
  await expect(page.getByLabel('Invitation')).toHaveValue('the-token');
});

test('a forgotten password is reset by e-mail', async ({ page, server, mailbox }) => {
  await signUp(server.url, EMAIL, server.setUpLink);
  const flow = await beginFlow(server.url, { redirect_uri: `${server.url}/signed-in` });
  await page.goto(flow.authorizeUrl);
  await page.getByLabel('E-mail').fill(EMAIL);
  await page.getByLabel('Password').fill('not the password');
  await press(page, 'Sign in');
  await expect(page.getByRole('alert')).toHaveText('The e-mail or the password is wrong');
  await expectPage(page, 'Sign in');

  await page.getByRole('link', { name: 'Forgot your password?' }).click();
  await expectPage(page, 'Reset your password');
  await page.getByLabel('E-mail').fill(EMAIL);
  await press(page, 'Send a link');
  await expectPage(page, 'Check your e-mail');

  await expect.poll(() => mailbox.mails).toHaveLength(1);
  await page.goto(linkIn(mailbox.mails[0]!));
  await expectPage(page, 'Choose a new password');
  await page.getByLabel('Password').fill('another long password');
  await press(page, 'Save password');
  await expectPage(page, 'Password saved');

  await page.goto(flow.authorizeUrl);
  await page.getByLabel('E-mail').fill(EMAIL);
  await page.getByLabel('Password').fill('another long password');
  const returning = page.waitForRequest('**/signed-in?*');
  await press(page, 'Sign in');
  expect(await flow.exchange((await returning).url())).toMatchObject({ status: 200 });
});
