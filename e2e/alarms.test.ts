import { openTab } from './support/app.ts';
import { expectAccessible } from './support/axe.ts';
import { expect, test } from './support/fixtures.ts';
import { press } from './support/screens.ts';

test('check 6: a cleared alarm moves to the history, and a command event is logged', async ({
  page,
  standIn,
  api,
  boiler,
}) => {
  await standIn.script({ raiseAlarm: { code: 8, text: 'Ignition failed', resettable: true } });
  await openTab(page, 'Alarms');
  const rows = page.getByRole('article');
  await expect(rows.filter({ hasText: 'code 08 · raised' })).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Clear Ignition failed');

  await expect(page.getByText('No active alarms')).toBeVisible();
  await expect(
    rows.filter({ hasText: /Ignition failed.*code 08 · cleared\s*\d\d:\d\d/ }),
  ).toBeVisible();
  expect(await api('GET', `/devices/${boiler.id}/alarms`)).toMatchObject([
    { code: 8, clearedAt: expect.any(String) },
  ]);
  await page.getByRole('radio', { name: 'Commands' }).click();
  await expect(rows).toHaveText([/Clear alarm: acceptedCommand by you\d/]);
});

test('scrolling reaches the oldest event, and a new one appears at the top', async ({
  page,
  standIn,
  boiler: _,
}) => {
  const raise = (code) =>
    standIn.script({ raiseAlarm: { code, text: `Fault ${code}.`, resettable: true } });
  await raise(1);
  for (let change = 0; change < 110; change++) {
    await standIn.script({ snapshot: { mode: change % 2 ? 'work' : 'cleaning' } });
  }
  await openTab(page, 'Alarms');
  const rows = page.getByRole('article');

  await raise(2);
  await expect(rows.filter({ hasText: 'Fault 2.' })).toBeInViewport();

  await page.mouse.move(195, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(rows.filter({ hasText: 'Fault 1.' })).toBeInViewport({ timeout: 300 });
  }).toPass();
});
