import { everyDay, weekWith } from '@boiler/shared/schedule/testing/weeks';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';
import { expectTidyText } from './support/layout.ts';
import { dayRow, saveWeek } from './support/schedules.ts';
import { press } from './support/screens.ts';

const SIX_SHORT =
  '06:00-06:15@85 06:15-06:30@5 06:30-06:45@62 07:00-07:15@75 07:30-07:45@40 23:45-24:00@80';
const USUAL = '06:00-08:00@75 10:00-14:00@62 16:00-22:00@70';

const SETTINGS = [
  { name: '320 dp', width: 320, tempUnit: 'C', fontPx: 16 },
  { name: '390 dp in °F', width: 390, tempUnit: 'F', fontPx: 16 },
  { name: '820 dp', width: 820, tempUnit: 'C', fontPx: 16 },
  { name: '360 dp in °F at 200 % text', width: 360, tempUnit: 'F', fontPx: 32 },
];

test('no label is clipped or collides, at any size', async ({ page, api, boiler }, testInfo) => {
  await saveWeek(api, boiler.id, weekWith({ 0: SIX_SHORT, 1: USUAL, 5: '00:00-24:00@85' }));
  await saveWeek(api, boiler.id, everyDay(SIX_SHORT), 'dhw');
  const browser = await page.context().newCDPSession(page);

  for (const { name, width, tempUnit, fontPx } of SETTINGS) {
    async function look(view: string, area = screenOf(page)) {
      await expectTidyText(area);
      await page.screenshot({
        path: testInfo.outputPath(`${name} ${view}.png`),
        animations: 'disabled',
      });
    }
    const sheet = page.getByRole('dialog');

    await test.step(name, async () => {
      await api('PATCH', '/me', { tempUnit });
      await page.setViewportSize({ width, height: 844 });
      await browser.send('Page.setFontSizes', { fontSizes: { standard: fontPx } });
      await page.goto(`/boiler/${boiler.id}/schedules`);
      await expect(dayRow(page, 'Monday')).toHaveAccessibleName(new RegExp(`degrees ${tempUnit}`));

      await dayRow(page, 'Monday').click();
      await press(page, /^From 06:15 to 06:30/);
      await look('six short intervals');
      await press(page, 'Next day, Tue');
      await press(page, 'Copy to days');
      await look('copy', sheet);
      await press(page, 'Close');
      await press(page, /^From 10:00 to 14:00/);
      await page.getByRole('textbox', { name: 'Start time' }).fill('07:30');
      await look('overlap');

      await press(page, 'Back');
      await look('week');
      await press(page, 'Away');
      await look('away', sheet);
      await press(page, 'Close');
      await press(page, 'Discard');
      await press(page, 'Discard edits');
      await page.getByRole('radio', { name: 'Hot water' }).click();
      await page.getByText(/can scald/).waitFor();
      await look('hot water');
    });
  }
});

const screenOf = (page: Page) => page.locator('#root');
