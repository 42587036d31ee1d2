import { expect, type Page } from '@playwright/test';

export const OWNER_EMAIL = 'owner@example.com';
const PASSWORD = 'a long enough password';

/** Makes an account on the server's own page, and ends in the app at the address it began at. */
export async function signUp(page: Page, email: string, name: string) {
  await page.getByRole('button', { name: 'Continue with account' }).click();
  await page.getByRole('link', { name: 'Create an account' }).click();
  await page.getByLabel('Name').fill(name);
  await submitCredentials(page, email, 'Create account');
}

/** For an account that `signUp` made. */
export async function signIn(page: Page, email: string) {
  await page.getByRole('button', { name: 'Continue with account' }).click();
  await submitCredentials(page, email, 'Sign in');
}

async function submitCredentials(page: Page, email: string, button: string) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: button, exact: true }).click();
  await page.getByRole('button', { name: /^(Back|App settings)$/ }).waitFor();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
  await page.getByRole('tab', { name, selected: true }).waitFor();
}

/** Resolves once the web app could be opened again without a network. */
export async function untilInstalled(page: Page) {
  await page.evaluate(async () => void (await navigator.serviceWorker.ready));
}

async function readDatabaseFiles() {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle('expo-sqlite');
  let text = '';
  for await (const entry of folder.values()) {
    if (entry.kind === 'file') text += await (await entry.getFile()).text();
  }
  return text;
}

/** The bytes of the app's database, as text. A write shows here a moment after it shows on screen. */
export async function cacheOnDisk(page: Page) {
  let text = '';
  // A file cannot be read in the middle of a write.
  await expect(async () => (text = await page.evaluate(readDatabaseFiles))).toPass();
  return text;
}
