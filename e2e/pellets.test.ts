import type { Page } from '@playwright/test';
import { openTab } from './support/app.ts';
import { expectAccessible } from './support/axe.ts';
import { expect, test } from './support/fixtures.ts';
import { editRow, press } from './support/screens.ts';

async function logRefill(page: Page, amount: string) {
  await page.getByLabel('Added (kg)').fill(amount);
  await press(page, 'Log refill');
}

const hopper = (page: Page) => page.getByRole('meter', { name: 'Hopper' });

test.beforeEach(({ page, boiler: _ }) => openTab(page, 'Pellets'));

test('check 7: 150 kg less 3000 s at 10 g/s is 30 kg used, 120 kg and 60%', async ({
  page,
  standIn,
}) => {
  await logRefill(page, '150');
  await expect(hopper(page)).toHaveAttribute('aria-valuenow', '75');

  await standIn.script({ feederSecondsToday: 3000 });

  await expect(page.getByText('30 kg used today')).toBeVisible();
  await expect(page.getByText('120 kg', { exact: true })).toBeVisible();
  await expect(hopper(page).locator('..').getByText('60%', { exact: true })).toBeVisible();
  await expect(page.getByText('Days left: —')).toBeVisible();
  await expect(
    page
      .getByRole('img', { name: /^Pellets used/ })
      .locator('text')
      .last(),
  ).toHaveText('30');
  await expectAccessible(page);

  await openTab(page, 'Status');
  await expect(page.getByRole('button', { name: /Pellets.*120 kg · 60%/ })).toBeVisible();
});

test('check 11: a refill of 0 kg is refused and not saved', async ({ page, api, boiler }) => {
  await logRefill(page, '0');

  await expect(page.getByRole('alert')).toHaveText(/Must be more than 0 kg/);
  expect(await api('GET', `/devices/${boiler.id}/refills`)).toEqual([]);
  await expectAccessible(page);
});

test('the level can be set, and a wrong refill deleted', async ({ page }) => {
  await editRow(page, 'Set level', '100');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(hopper(page)).toHaveAttribute('aria-valuenow', '50');
  await logRefill(page, '4 bags');
  await expect(hopper(page)).toHaveAttribute('aria-valuenow', '80');

  await press(page, '60 kg added, Today. Delete');
  await expectAccessible(page);
  await press(page, 'Delete');

  await expect(hopper(page)).toHaveAttribute('aria-valuenow', '50');
});

test.describe('when the chart’s code cannot be fetched', () => {
  test.use({ serviceWorkers: 'block' });

  test('the figures stay, and the chart says so', async ({ page, standIn }) => {
    await page.route('**/BarChart-*', (route) => route.abort());
    await standIn.script({ feederSecondsToday: 3000 });
    await page.reload();

    await expect(page.getByText('The chart could not be loaded')).toBeVisible();
    await expect(page.getByText('30 kg used today')).toBeVisible();
  });
});
