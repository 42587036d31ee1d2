import { join } from 'node:path';
import { modeSchema, type OperatingState } from '@boiler/shared/contract/status';
import { sampleState } from '@boiler/shared/testing/samples';
import type { Page } from '@playwright/test';
import { expectAccessible } from './support/axe.ts';
import { expect, test } from './support/fixtures.ts';
import { expectTidyText } from './support/layout.ts';

// Every state of the Status tab and the list card, at each width and text size.
// Set SCREENSHOTS to a folder to keep a picture of each.

const WIDTHS = [320, 360, 390, 820];
const LONG_NAME = 'The old farmhouse by the lake, boiler room behind the garage';

const IGNITION_FAILED = {
  code: 8,
  text: 'Ignition failed',
  advice: 'Check that pellets reach the burner and that the grate is clean.',
  resettable: true,
};
const SENSOR_FAULT = { code: 103, text: 'Flue gas temperature sensor damaged', resettable: false };

const { boilerTempC, dhwTempC, flueTempC, outdoorTempC, roomTempC, outputs } = sampleState();
const BURNING: Partial<OperatingState> = {
  ...{ boilerTempC, dhwTempC, flueTempC, outdoorTempC, roomTempC, outputs },
  ...{ mode: 'work', powerPct: 64, activeSetC: 70, activeDhwSetC: 55 },
};
const BARE: Partial<OperatingState> = {
  ...{ boilerTempC: null, dhwTempC: null, flueTempC: null, outdoorTempC: null, roomTempC: null },
  ...{ powerPct: null, activeSetC: null, activeDhwSetC: null, sensors: {}, outputs: { fan: true } },
};
const EXTREME: Partial<OperatingState> = {
  ...{ boilerTempC: 101.5, outdoorTempC: -25, flueTempC: 288.8, powerPct: 100, activeSetC: 85 },
  sensors: { return: 48.5, bufferTop: 71, bufferBottom: 38.2, flame: 812, mixer1: 34.5 },
};

/** The header is left out, since it shortens a long name on purpose. */
const scrollingPart = (page: Page) =>
  page.locator('[tabindex="0"]').filter({ visible: true, has: page.getByRole('button') });

async function inspect(page: Page, state: string, shown: string | RegExp) {
  await expect(page.getByText(shown).filter({ visible: true }).first()).toBeVisible();
  const { SCREENSHOTS } = process.env;
  const textSize = await page.evaluate(() => getComputedStyle(document.documentElement).fontSize);
  for (const width of WIDTHS) {
    await test.step(`${state} at ${width}`, async () => {
      await page.setViewportSize({ width, height: 95 * parseInt(textSize) });
      await expectTidyText(scrollingPart(page));
      if (!SCREENSHOTS) return;
      await page.screenshot({ path: join(SCREENSHOTS, `${state}-${width}-${textSize}.png`) });
    });
  }
}

async function inspectWithItsCard(page: Page, state: string, shown: string | RegExp) {
  await inspect(page, state, shown);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await inspect(page, `list-${state}`, 'Add controller');
  await expectAccessible(page);
  await page
    .getByRole('button')
    .filter({ has: page.getByRole('timer') })
    .click();
}

for (const textScale of [1, 2]) {
  test.describe(`with text at ${textScale * 100} %`, () => {
    test.beforeEach(async ({ page }) => {
      const browser = await page.context().newCDPSession(page);
      await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
    });

    test.beforeEach(({ boiler }) => expect(boiler.online).toBe(true));

    test('every mode and alarm fits', async ({ page, standIn }) => {
      for (const mode of modeSchema.options) {
        const rest = mode === 'work' ? {} : { powerPct: 0, modeText: 'Feeder calibration' };
        await standIn.script({ snapshot: { ...BURNING, ...rest, mode } });
        await inspect(page, mode, new RegExp(`^${mode}$`, 'i'));
      }
      await standIn.script({ snapshot: { mode: 'alarm' }, raiseAlarm: IGNITION_FAILED });
      await inspectWithItsCard(page, 'one-alarm', 'Ignition failed');
      await standIn.script({ snapshot: BURNING, raiseAlarm: SENSOR_FAULT });
      await inspect(page, 'two-alarms', '2 alarms');
    });

    test('missing and extreme values fit', async ({ page, standIn, api, boiler }) => {
      await standIn.script({ snapshot: { ...BURNING, ...BARE } });
      await inspectWithItsCard(page, 'missing', 'No sensor');

      const frozen = { mode: 'off', boilerOn: false, powerPct: 0, boilerTempC: 4.2, outputs: {} };
      await standIn.script({
        snapshot: { ...BURNING, ...frozen, outdoorTempC: -25, activeSetC: null },
      });
      await inspect(page, 'frost', 'Frost risk');

      await standIn.script({ snapshot: { ...BURNING, ...EXTREME, boilerOn: true } });
      await api('PATCH', '/me', { tempUnit: 'F' });
      await api('PATCH', `/devices/${boiler.id}`, { name: LONG_NAME });
      await page.reload();
      await inspectWithItsCard(page, 'fahrenheit', '-13.0°');
    });

    test('each kind of offline fits', async ({ page, context, standIn, api, boiler }) => {
      const device = `/devices/${boiler.id}`;
      await standIn.script({ snapshot: BURNING });
      await expect(page.getByText('Heating to 70°, burner at 64%')).toBeVisible();

      await context.setOffline(true);
      await inspectWithItsCard(page, 'phone-offline', 'This phone has no connection');
      await context.setOffline(false);

      await api('PATCH', device, { cloudEnabled: false });
      await inspect(page, 'cloud-off', 'Cloud link off since');

      // The server's answers are rewritten here, since a real silence takes half a minute to count.
      const lastSeenAt = new Date(Date.now() - 28 * 60_000).toISOString();
      const snapshot = await api<object>('GET', `${device}/status`);
      async function reopenWith(changes: object, status: Parameters<Page['route']>[1]) {
        await page.route('/devices', (route) =>
          route.fulfill({ json: [{ ...boiler, ...changes }] }),
        );
        await page.route(`${device}/status`, status);
        await page.reload();
      }
      await page.routeWebSocket('/live', (socket) => socket.close());
      for (const [boilerUnreachable, banner] of [
        [false, 'Controller offline'],
        [true, 'Boiler not answering'],
      ] as const) {
        await reopenWith({ lastSeenAt, boilerUnreachable }, (route) =>
          route.fulfill({ json: { ...snapshot, at: lastSeenAt } }),
        );
        await inspect(page, banner.replaceAll(' ', '-').toLowerCase(), `${banner} since`);
      }

      await reopenWith({ lastSeenAt: null }, (route) =>
        route.fulfill({ status: 404, json: { error: { code: 'notFound', message: 'None yet' } } }),
      );
      await inspectWithItsCard(page, 'no-data', 'No readings yet');

      await page.unrouteAll();
      await expect(page.getByText('Was: Work').filter({ visible: true })).toBeVisible();
      await standIn.stop();
      await inspect(page, 'server-down', 'The server does not answer');
    });
  });
}
