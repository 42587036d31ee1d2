import { openTab, OWNER_EMAIL, signUp } from './support/app.ts';
import { expectAccessible } from './support/axe.ts';
import { expect, test } from './support/fixtures.ts';
import { editRow, press } from './support/screens.ts';

const PARTNER_EMAIL = 'partner@example.com';

test('check 10: a shared user sees Device settings read-only, without Remove or Sharing', async ({
  page,
  anotherPhone,
  boiler,
}) => {
  await press(page, 'Device settings');
  await editRow(page, 'Invite by e-mail', ' Partner@Example.com ');
  const link = await page.getByLabel('Invitation link').inputValue();
  await press(page, 'Close');

  const partner = await anotherPhone(link);
  await expect(partner.getByText(/^You are invited to share a boiler/)).toBeVisible();
  await signUp(partner, PARTNER_EMAIL, 'Partner');
  await press(partner, 'Accept invitation');
  await openTab(partner, 'Control');
  await expect(partner.getByRole('switch', { name: 'Boiler' })).toBeDisabled();
  await expect(partner.getByRole('button', { name: 'Raise boiler setpoint' })).toBeEnabled();

  await press(partner, 'Device settings');
  await expect(partner.getByRole('group', { name: 'Pellets' })).toContainText('200 kg');
  await expect(partner.getByRole('button')).toHaveText([
    /./,
    /Cloud settings/,
    /Leave this boiler/,
  ]);
  await expect(partner.getByRole('textbox')).toHaveCount(0);
  await expect(partner.getByText(/Sharing|Invite|Remove/i)).toHaveCount(0);
  await expectAccessible(partner);

  await press(partner, /^Cloud settings/);
  await expect(partner.getByRole('switch', { name: 'Cloud link' })).toBeDisabled();
  await expect(partner.getByText('Re-run Wi-Fi setup')).toHaveCount(0);

  await press(page, new RegExp(`^${PARTNER_EMAIL}`));
  await press(page, 'Revoke');
  await expect(partner.getByRole('switch', { name: 'Cloud link' })).toHaveCount(0);
  await partner.goto('/');
  await expect(partner.getByText('No controllers yet')).toBeVisible();
  await expect(partner.getByText(boiler.name, { exact: true })).toHaveCount(0);
});

test('every device and cloud setting is saved as typed', async ({ page, api, boiler }) => {
  const saved = () => api('GET', `/devices/${boiler.id}`);
  await press(page, 'Device settings');
  await expectAccessible(page);

  await editRow(page, 'Low-pellet warning', '51');
  await expect(page.getByRole('alert')).toHaveText(/Must be from 5 to 50 %/);
  await expectAccessible(page);
  await press(page, 'Close');

  await editRow(page, 'Name', ' Cottage <b> ');
  await editRow(page, 'Hopper capacity', '6 000 kg');
  await editRow(page, 'Bag size', '12,5');
  await editRow(page, 'Low-pellet warning', '25%');
  await editRow(page, 'Feeder rate', '8.2');
  await editRow(page, 'Time zone', 'europe/lisbon');
  await expect.poll(saved).toMatchObject({
    name: 'Cottage <b>',
    hopperCapacityKg: 6000,
    bagSizeKg: 12.5,
    lowPelletPct: 25,
    feederRateGps: 8.2,
    timeZone: 'Europe/Lisbon',
  });
  await expect(page.getByText('Not calibrated')).toHaveCount(0);

  await press(page, /^Cloud settings/);
  await page.getByRole('radio', { name: 'Every 10 s' }).click();
  await expect.poll(saved).toMatchObject({ reportIntervalS: 10 });
  for (const cloudEnabled of [false, true]) {
    await page.getByRole('switch', { name: 'Cloud link' }).click();
    await expect.poll(saved).toMatchObject({ cloudEnabled, online: cloudEnabled });
  }
  await expectAccessible(page);
});

test('removing a device takes its name', async ({ page, api, boiler }) => {
  await press(page, 'Device settings');
  await editRow(page, 'Remove device', 'something else');
  await expect(page.getByRole('alert')).toHaveText(/not this device’s name/);
  expect(await api('GET', '/devices')).toHaveLength(1);

  await page.getByRole('textbox').fill(boiler.name.toUpperCase());
  await press(page, 'Remove');

  await expect(page.getByText('No controllers yet')).toBeVisible();
  expect(await api('GET', '/devices')).toEqual([]);
});

test('App settings change the unit, and delete the account', async ({ page, api, boiler }) => {
  await press(page, 'Back');
  await press(page, 'App settings');
  await expect(page.getByText(/^Boiler Monitoring \d+\.\d+\.\d+$/)).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Fahrenheit' }).click();
  await page.getByRole('switch', { name: 'Alarm notifications' }).click();
  await expect.poll(() => api('GET', '/me')).toMatchObject({ tempUnit: 'F', notifyAlarms: false });
  await press(page, 'Back');
  await expect(page.getByRole('button', { name: boiler.name })).toContainText('149°');

  await press(page, 'App settings');
  await editRow(page, 'Delete account', OWNER_EMAIL);
  await expect(page.getByRole('button', { name: 'Continue with account' })).toBeVisible();
  await expect(api('GET', '/me')).rejects.toThrow('401');
});
