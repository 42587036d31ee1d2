import type { Page } from '@playwright/test';
import { expectAccessible } from './support/axe.ts';
import { expect, test } from './support/fixtures.ts';
import { press } from './support/screens.ts';
import { CODE, SERIAL } from './support/standIn.ts';

async function identify(page: Page, code: string) {
  await page.getByLabel('Serial').fill(SERIAL.toLowerCase());
  await page.getByLabel('Pairing code').fill(code);
  await press(page, 'Pair');
}

async function sendPassword(page: Page, password: string) {
  await page.getByLabel('Wi-Fi password').fill(password);
  await press(page, 'Send to controller');
}

test('a controller without Wi-Fi is given a network, and comes online', async ({
  page,
  standIn,
  api,
}) => {
  await standIn.script({ wifi: { joined: false, password: 'the right one' } });
  await press(page, 'Add controller');
  await identify(page, '482 913');
  await press(page, 'Find networks');
  await page.getByRole('radio', { name: 'Workshop' }).click();
  await sendPassword(page, 'the wrong one');
  await expect(page.getByRole('alert')).toHaveText(/refused the password/);
  await expectAccessible(page);

  await sendPassword(page, 'the right one');
  await expect(page.getByRole('tab', { name: 'Status' })).toBeVisible();
  expect(await api('GET', '/devices')).toMatchObject([{ online: true, timeZone: 'Europe/Warsaw' }]);
});

test('a wrong code is named at its field, and can be put right', async ({ page, api }) => {
  await press(page, 'Add controller');
  await identify(page, '000000');
  await expect(page.getByRole('alert')).toHaveText(/not the code/);
  expect(await api('GET', '/devices')).toEqual([]);

  await identify(page, CODE);
  await expect(page.getByRole('tab', { name: 'Status' })).toBeVisible();
});

test('Wi-Fi setup can be run again for a controller that has lost its network', async ({
  page,
  standIn,
  boiler,
}) => {
  await standIn.script({ wifi: { joined: false } });
  await page.goto(`/boiler/${boiler.id}/cloud`);
  await press(page, /Re-run Wi-Fi setup/);
  await page.getByLabel('Pairing code').fill(CODE);
  await press(page, 'Find networks');
  await page.getByRole('radio', { name: 'Guest' }).click();
  await press(page, 'Send to controller');

  await expect(page.getByText(`${boiler.name} is online`)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Cloud settings' })).toBeVisible();
});
