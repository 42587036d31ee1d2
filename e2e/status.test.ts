import type { Page } from '@playwright/test';
import { cacheOnDisk, untilInstalled } from './support/app.ts';
import { expectAccessible } from './support/axe.ts';
import { expect, test } from './support/fixtures.ts';
import { expectTidyText } from './support/layout.ts';

const curveStrokes = async (page: Page) =>
  (await page.getByTestId('history-curve').getAttribute('d'))?.match(/M/g)?.length;

const runningAnimations = (page: Page) =>
  page.evaluate(
    () => document.getAnimations().filter((each) => each.playState === 'running').length,
  );

/** Real touch events, which the browser may take for scrolling and the tabs for a swipe. */
async function dragFromChart(page: Page, by: { x: number; y: number }) {
  await page.getByTestId('history-plot').hover();
  const box = (await page.getByTestId('history-plot').boundingBox())!;
  const browser = await page.context().newCDPSession(page);
  for (let step = 0; step <= 12; step++) {
    const x = box.x + box.width * 0.9 + (by.x * step) / 12;
    const y = box.y + 40 + (by.y * step) / 12;
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await browser.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeEach(({ boiler }) => expect(boiler.online).toBe(true));

test.describe('a boiler with a past', () => {
  test.use({ scripted: false });
  // The past week arrives after pairing, which takes a while on a busy machine.
  const patiently = expect.configure({ timeout: 90_000 });
  test.beforeEach(({ page }) => patiently.poll(() => curveStrokes(page)).toBe(2));

  test('fits the first screen of a phone, and charts every period', async ({ page }) => {
    // What a phone's status bar and home bar leave of 844.
    await page.setViewportSize({ width: 390, height: 844 - 47 - 21 });
    await expect(
      page.getByRole('button', { name: /^Flue: .*(Rising|Steady|Falling)/ }),
    ).toBeVisible();
    for (const name of [
      'Mode',
      'Boiler water',
      'Hot water',
      'Room',
      'Burner power',
      'Fan',
      'Mixer',
    ]) {
      const value = page.getByLabel(new RegExp(`^${name}:`)).filter({ visible: true });
      await expect(value).toBeInViewport({ ratio: 1 });
    }

    await page.getByRole('button', { name: /^Outdoor:/ }).click();
    await expect(page.getByRole('slider', { name: 'Outdoor history' })).toBeInViewport({
      ratio: 1,
    });
    // The simulated past has one outage, some fifteen hours ago.
    for (const name of ['1 hour', '24 hours', '7 days', '30 days']) {
      // By key, because a retried click scrolls the tabs' pager sideways.
      await page.getByRole('radio', { name }).press('Space');
      await expect.poll(() => curveStrokes(page)).toBe(name === '1 hour' ? 1 : 2);
      await expectTidyText(page.locator('body'));
    }
    await expectAccessible(page);
  });

  test('is read by finger and by keyboard, and the page still scrolls', async ({ page }) => {
    const readout = page.getByText(/° at (\w+ )?\d\d:\d\d$/);
    const chart = page.getByRole('slider', { name: 'Boiler water history' });
    await page.getByRole('button', { name: /^Boiler water:/ }).click();
    await expect.poll(() => curveStrokes(page)).toBe(2);

    await dragFromChart(page, { x: -220, y: 0 });
    await expect(readout).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Status', selected: true })).toBeVisible();

    const touched = await readout.innerText();
    await chart.press('ArrowRight');
    await expect(readout).not.toHaveText(touched);
    await expect(chart).toHaveAttribute('aria-valuetext', /degrees Celsius, Target/);

    await page.getByRole('button', { name: 'Close' }).click();
    const top = (await chart.boundingBox())!.y;
    await dragFromChart(page, { x: 0, y: 200 });
    await expect.poll(async () => (await chart.boundingBox())!.y).toBeGreaterThan(top + 100);
    await expect(readout).toBeHidden();
  });

  test('opens offline from a cold start, with its chart', async ({ page, context, standIn }) => {
    // Writes go in order, so once this later one has begun, the chart is safely stored.
    await standIn.script({ snapshot: { roomTempC: 9.7 } });
    await patiently.poll(() => cacheOnDisk(page)).toContain('"roomTempC":9.7');
    await untilInstalled(page);
    await context.setOffline(true);
    await page.reload();
    await expect(page.getByText('This phone has no connection').last()).toBeVisible();
    await expect(page.getByRole('button', { name: /^Boiler water: .*Last known/ })).toBeVisible();
    await expect(page.getByTestId('history-curve')).toBeAttached();
  });
});

test('an outage is drawn as a break, then filled', async ({ page, standIn, api, boiler }) => {
  await api('PATCH', `/devices/${boiler.id}`, { reportIntervalS: 10 });
  await expect
    .poll(() => api('GET', `/devices/${boiler.id}`))
    .toMatchObject({ reportIntervalS: 10 });
  await page.getByRole('radio', { name: '1 hour' }).click();
  await expect.poll(() => curveStrokes(page)).toBe(1);

  await standIn.script({ online: false });
  const banner = page.getByText('Controller offline since');
  await expect(banner).toBeVisible({ timeout: 60_000 });

  // The kept readings follow the present one within a moment, so the chart's request is held back.
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(/\/history\?/, (route) => released.then(() => route.continue()));
  await standIn.script({ online: true });
  await expect(banner).toBeHidden();
  await expect.poll(() => curveStrokes(page)).toBe(2);

  release();
  await expect.poll(() => curveStrokes(page)).toBe(1);
});

test('the flame moves only while live, and not with reduced motion', async ({
  page,
  context,
  standIn,
}) => {
  await standIn.script({ snapshot: { mode: 'work', powerPct: 64 } });
  await expect(page.getByRole('slider')).toBeVisible();
  await expect.poll(() => runningAnimations(page)).toBe(1);

  await context.setOffline(true);
  await expect.poll(() => runningAnimations(page)).toBe(0);

  await context.setOffline(false);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.reload();
  await expect(
    page.getByRole('button', { name: 'Burner power: 64 percent', exact: true }),
  ).toBeVisible();
  await expect.poll(() => runningAnimations(page)).toBe(0);
});
