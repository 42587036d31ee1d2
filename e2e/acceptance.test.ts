import type { Command } from '@boiler/shared/contract/command';
import type { StatusSnapshot } from '@boiler/shared/contract/status';
import type { Locator, Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { cacheOnDisk, openTab, untilInstalled } from './support/app.ts';
import { expectAccessible } from './support/axe.ts';
import { expect, test } from './support/fixtures.ts';
import { CODE, SERIAL } from './support/standIn.ts';

const GREYED = 'rgb(148, 163, 184)';

const toast = (page: Page, role: 'status' | 'alert', text: string) =>
  page.getByRole(role).filter({ hasText: text });

/** Presses + or − until the stepper shows the value. */
async function stepTo(page: Page, stepper: Locator, setC: number) {
  const steps = setC - Number(await stepper.getAttribute('aria-valuenow'));
  const name = `${steps > 0 ? 'Raise' : 'Lower'} boiler setpoint`;
  await page.getByRole('button', { name }).click({ clickCount: Math.abs(steps) });
}

test('check 1: a fresh, signed-in install shows "No controllers yet" with an Add button', async ({
  page,
  api,
}) => {
  expect(await api('GET', '/devices')).toEqual([]);
  await page.reload();
  await expect(page.getByText('No controllers yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add controller' })).toBeEnabled();
  await expectAccessible(page);
});

test('check 2: pairing brings the controller online, and Status shows its temperatures', async ({
  page,
  standIn,
  api,
}) => {
  await standIn.script({ snapshot: { boilerTempC: 66.4, dhwTempC: 52, outdoorTempC: -3.5 } });
  await page.getByRole('button', { name: 'Add controller' }).click();
  await page.getByLabel('Serial').fill(SERIAL);
  await page.getByLabel('Pairing code').fill(CODE);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Pair' }).click();

  await expect(page.getByRole('tab', { name: 'Status', selected: true })).toBeVisible({
    timeout: 120_000,
  });
  await expect(page.getByRole('timer')).toContainText('Live');
  for (const reading of [/Boiler water.* 66\.4 /, /Hot water.* 52 /, /Outdoor.* -3\.5 /]) {
    await expect(page.getByLabel(reading).filter({ visible: true })).toBeVisible();
  }
  expect(await api('GET', '/devices')).toMatchObject([{ serial: SERIAL, online: true }]);
});

test('check 3: a setpoint of 70 shows a spinner, is accepted, and ends in a success toast', async ({
  page,
  api,
  boiler,
}) => {
  await openTab(page, 'Control');
  const stepper = page.getByRole('slider', { name: 'Boiler setpoint' });
  await expect(stepper).not.toHaveText('70°');
  await expectAccessible(page);

  // The command is held back until the spinner has been seen, however slow the machine is.
  const spinner = page.getByRole('progressbar', { name: 'Sending 70°' });
  await page.route('**/commands', async (route) => {
    await spinner.waitFor();
    await route.continue();
  });
  await stepTo(page, stepper, 70);

  await expect(toast(page, 'status', 'Boiler setpoint changed to 70°')).toBeVisible();
  await expect(stepper).toHaveText('70°');
  await expect(spinner).toBeHidden();
  await expect
    .poll(() => api<StatusSnapshot>('GET', `/devices/${boiler.id}/status`))
    .toMatchObject({ boilerSetC: 70 });
});

test('check 4: with no acknowledgement, Off times out after 30 s, reverts and shows an error', async ({
  page,
  standIn,
  api,
  boiler,
}) => {
  await standIn.script({ acknowledge: 'never' });
  await openTab(page, 'Control');
  const power = page.getByRole('switch', { name: 'Boiler' });
  const posted = page.waitForRequest('**/commands');
  await power.click();
  await expect(power).not.toBeChecked();
  await expect(page.getByRole('progressbar', { name: 'Turning off' })).toBeVisible();

  await expect(toast(page, 'alert', 'No reply')).toBeVisible({ timeout: 60_000 });
  await expect(power).toBeChecked();
  const { id } = (await posted).postDataJSON();
  const command = await api<Command>('GET', `/devices/${boiler.id}/commands/${id}`);
  expect(command.state).toBe('timeout');
  expect(Date.parse(command.resolvedAt!) - Date.parse(command.createdAt)).toBeGreaterThanOrEqual(
    30_000,
  );
});

test('check 8: falling below the low-pellet level notifies once, until the next refill', async ({
  page,
  standIn,
  api,
  boiler,
}) => {
  const refill = (kg: number) =>
    api('POST', `/devices/${boiler.id}/refills`, { id: randomUUID(), kg });
  // At 10 g/s, 100 s of feeding are 1 kg, and 2 kg are a point of the 200 kg hopper.
  async function burnUntil(feederSecondsToday: number, levelPct: number) {
    await standIn.script({ feederSecondsToday });
    await expect
      .poll(() => api('GET', `/devices/${boiler.id}/pellets`))
      .toMatchObject({ levelPct });
  }
  const warnings = async () =>
    (await api<{ kind: string }[]>('GET', '/notifications')).filter(
      ({ kind }) => kind === 'lowPellets',
    );
  const shown = toast(page, 'status', 'Pellets are low');

  await refill(42);
  await burnUntil(0, 21);
  expect(await warnings()).toHaveLength(0);

  await burnUntil(400, 19);
  await expect(shown).toContainText(/19\s?%/);
  await expect(shown).toBeHidden();

  await burnUntil(2200, 10);
  await page.reload();
  await expect(page.getByRole('timer')).toContainText('Live');
  expect(await warnings()).toHaveLength(1);
  await expect(shown).toBeHidden();

  await refill(30);
  await burnUntil(3600, 18);
  await expect(shown).toContainText(/18\s?%/);
  expect(await warnings()).toHaveLength(2);
});

test.describe('in airplane mode', () => {
  async function expectCachedAndDisabled(page: Page, name: string) {
    await page.getByRole('button', { name }).click();
    await expect(page.getByRole('status').filter({ hasText: /Offline/ })).toBeVisible();
    const reading = page.getByLabel(/Hot water.* 52 /).filter({ visible: true });
    await expect(reading.getByText(/^52/)).toHaveCSS('color', GREYED);

    await openTab(page, 'Control');
    await expect(page.getByRole('switch', { name: 'Boiler' })).toBeDisabled();
    await expect(page.getByRole('button', { name: 'Raise boiler setpoint' })).toBeDisabled();
    await expect(page.getByRole('radio', { name: 'Summer' })).toBeDisabled();
    await expectAccessible(page);
  }

  test.beforeEach(async ({ page, standIn, boiler }) => {
    await standIn.script({ snapshot: { dhwTempC: 52 } });
    await expect(page.getByLabel(/Hot water.* 52 /)).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByRole('button', { name: boiler.name })).toBeVisible();
  });

  test('check 9: a device shows its cached status greyed, an "Offline" banner and no Control', async ({
    page,
    context,
    boiler,
  }) => {
    await context.setOffline(true);
    await expectCachedAndDisabled(page, boiler.name);

    await context.setOffline(false);
    await expect(page.getByRole('switch', { name: 'Boiler' })).toBeEnabled();
  });

  test('check 9: the same from a cold start with an expired token', async ({
    page,
    context,
    standIn,
    boiler,
  }) => {
    await untilInstalled(page);
    // Writes go in order, so once a later one has begun, the reading above is safely stored.
    await standIn.script({ snapshot: { roomTempC: 19.7 } });
    await expect.poll(() => cacheOnDisk(page)).toContain('"roomTempC":19.7');
    await page.evaluate(() => {
      const tokens = JSON.parse(localStorage.getItem('tokens')!);
      localStorage.setItem('tokens', JSON.stringify({ ...tokens, access_token: 'expired' }));
    });
    await page.close();
    // The browser's offline switch does not reach a service worker's own requests.
    await standIn.stop();
    await context.setOffline(true);

    const reopened = await context.newPage();
    await reopened.goto('/');
    await expectCachedAndDisabled(reopened, boiler.name);

    await standIn.restart();
    await context.setOffline(false);
    await expect(reopened.getByRole('switch', { name: 'Boiler' })).toBeEnabled();
  });
});
