import { randomUUID } from 'node:crypto';
import { weekWith } from '@boiler/shared/schedule/testing/weeks';
import type { Locator, Page } from '@playwright/test';
import { openTab } from './support/app.ts';
import { expectAccessible } from './support/axe.ts';
import { expect, test } from './support/fixtures.ts';
import {
  dayRow,
  dragOnTimeline,
  fingerOnTimeline,
  savedWeek,
  saveWeek,
  timeline,
} from './support/schedules.ts';
import { press } from './support/screens.ts';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });
const field = (page: Page, name: string) => page.getByRole('textbox', { name });
const interval = (page: Page, times: string) => page.getByRole('group', { name: times });
const confirmation = (page: Page) =>
  page.getByRole('status').filter({ hasText: 'The controller has it' });

const onWeekdays = (day: string) => weekWith({ 0: day, 1: day, 2: day, 3: day, 4: day });

/** Counts, in the page, each time that a finger comes down. */
async function countTouches(page: Page) {
  await page.evaluate("touches = 0; addEventListener('touchstart', () => touches++, true)");
  return () => page.evaluate<number>('touches');
}

test.beforeEach(async ({ api, boiler }) => {
  const send = (type: string, payload: object) =>
    api('POST', `/devices/${boiler.id}/commands`, { id: randomUUID(), type, payload });
  await send('boilerSet', { setC: 70 });
  await send('controlMode', { mode: 'auto' });
  await expect
    .poll(() => api('GET', `/devices/${boiler.id}/status`))
    .toMatchObject({ boilerSetC: 70, controlMode: 'auto' });
});

test('check 5: overlapping intervals are flagged and Save is disabled', async ({ page }) => {
  await openTab(page, 'Schedules');
  await dayRow(page, 'Monday').click();
  for (const [start, end] of [
    ['06:00', '08:00'],
    ['07:30', '09:00'],
  ] as const) {
    await press(page, /Add interval/);
    await field(page, 'Start time').fill(start);
    await field(page, 'End time').fill(end);
  }

  await expect(page.getByRole('alert')).toContainText('These overlap from 07:30 to 08:00');
  for (const times of ['06:00–08:00', '07:30–09:00']) {
    await expect(interval(page, times)).toHaveCSS('border-top-color', 'rgb(248, 113, 113)');
  }
  await expect(button(page, 'Save')).toBeDisabled();
  await expectAccessible(page);

  await press(page, /Start the second later/);
  await expect(interval(page, '08:00–09:00')).toBeVisible();
  await expect(button(page, 'Save')).toBeEnabled();
});

test('two periods on five weekdays take at most 10 touches', async ({ page, api, boiler }) => {
  await openTab(page, 'Schedules');
  const touches = await countTouches(page);
  await dayRow(page, 'Monday').tap();
  await dragOnTimeline(page, '05:30', '08:00');
  await expect(interval(page, '05:30–08:00')).toBeVisible();
  await dragOnTimeline(page, '17:00', '22:15');
  await expect(interval(page, '17:00–22:15')).toBeVisible();
  await button(page, 'Copy to days').tap();
  await button(page, 'Copy to 4 days').tap();
  await button(page, 'Save').tap();

  await expect(confirmation(page)).toBeVisible();
  expect(await touches()).toBe(6);
  const { days } = await savedWeek(api, boiler.id);
  expect(days).toEqual(onWeekdays('05:30-08:00@70 17:00-22:15@70'));
});

test('with a starter they take at most 3, and a Boost leaves them be', async ({
  page,
  api,
  boiler,
}) => {
  await openTab(page, 'Schedules');
  const touches = await countTouches(page);
  await button(page, /Working week/).tap();
  await button(page, 'Save').tap();
  await expect(confirmation(page)).toBeVisible();
  expect(await touches()).toBe(2);
  const saved = await savedWeek(api, boiler.id);
  expect(saved.days[4]).toEqual(onWeekdays('06:00-08:00@70 16:00-22:00@70')[4]);
  await expectAccessible(page);

  await press(page, 'Boost');
  await page.getByRole('dialog').waitFor();
  await expectAccessible(page);
  await press(page, /^Hold 80° until/);
  await openTab(page, 'Status');
  await press(page, /80° by Boost until/);
  await press(page, 'End now');
  await expect(button(page, 'End now')).toBeHidden();
  expect(await savedWeek(api, boiler.id)).toEqual(saved);
});

test('a drag moves or resizes one interval, and is one step to undo', async ({
  page,
  api,
  boiler,
}) => {
  await saveWeek(api, boiler.id, weekWith({ 0: '06:00-08:00 16:00-20:00' }));
  await openTab(page, 'Schedules');
  await dayRow(page, 'Monday').tap();

  await dragOnTimeline(page, '18:00', '19:30');
  await expect(interval(page, '17:30–21:30')).toBeVisible();
  await dragOnTimeline(page, '21:30', '24:00');
  await expect(interval(page, '17:30–24:00')).toBeVisible();
  await dragOnTimeline(page, '17:30', '07:00');
  await expect(page.getByRole('alert')).toContainText('These overlap from 07:00 to 08:00');
  await expect(interval(page, '06:00–08:00')).toBeVisible();

  await press(page, 'Undo');
  await expect(interval(page, '17:30–24:00')).toBeVisible();
});

test('both times show above an interval while it is being drawn', async ({ page }) => {
  await openTab(page, 'Schedules');
  await dayRow(page, 'Monday').tap();
  const finger = await fingerOnTimeline(page);
  const pills = timeline(page).locator('input');

  await finger.press('10:00');
  await finger.slideTo('14:00');
  await expect(pills.first()).toHaveValue('10:00');
  await expect(pills.last()).toHaveValue('14:00');
  await finger.lift();

  await press(page, 'Raise start time');
  await expect(pills.first()).toHaveValue('10:15');
});

test('on a small phone a tapped row scrolls into view, and a dragged one does not', async ({
  page,
  api,
  boiler,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await saveWeek(api, boiler.id, weekWith({ 0: '06:00-08:00 16:00-20:00' }));
  await openTab(page, 'Schedules');
  await dayRow(page, 'Monday').tap();
  const topOf = async (name: RegExp) => (await button(page, name).boundingBox())?.y;
  await expect.poll(() => topOf(/^Next day/)).toBe(await topOf(/^Previous day/));

  await dragOnTimeline(page, '18:00', '19:00');
  await expect(interval(page, '17:00–21:00')).toBeVisible();
  await dragOnTimeline(page, '19:00', '20:00');
  await expect(interval(page, '18:00–22:00')).toBeVisible();
  await expect(timeline(page)).toBeInViewport({ ratio: 1 });

  await button(page, /^From 06:00/).tap();
  await expect(interval(page, '06:00–08:00')).toBeInViewport({ ratio: 1 });
  await button(page, /Add interval/).tap();
  await expect(button(page, /^Remove/)).toBeInViewport({ ratio: 1 });
});

test('every edit can be made by keyboard', async ({ page, api, boiler }) => {
  async function tabTo(target: Locator) {
    await target.waitFor();
    for (let presses = 0; presses < 60; presses++) {
      if (await target.evaluate((element) => element === document.activeElement)) return;
      await page.keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
  }
  async function use(target: Locator, ...keys: string[]) {
    await tabTo(target);
    for (const key of keys) await page.keyboard.press(key);
  }
  const slider = (name: string) => page.getByRole('slider', { name });

  await openTab(page, 'Schedules');
  await use(dayRow(page, 'Sunday'), 'Enter');
  await use(button(page, /Add interval/), 'Enter');
  await use(button(page, /^Remove/), 'Enter');
  await use(button(page, 'Undo'), 'Enter');
  await use(button(page, /^From 06:00 to 08:00/), 'Enter');
  await use(field(page, 'Start time'), ...'10pm');
  await use(slider('End time'), 'ArrowDown', 'ArrowDown');
  await use(slider('Water temperature'), 'ArrowUp');
  await expect(slider('Water temperature')).toHaveAttribute('aria-valuetext', '71 degrees Celsius');
  await expectAccessible(page);
  await use(button(page, /Split at midnight/), 'Enter');
  await use(button(page, 'Next day, Mon'), 'Enter');
  await use(button(page, 'Copy to days'), 'Enter');
  await use(page.getByRole('dialog').getByRole('checkbox', { name: /^Friday/ }), 'Space');
  await expectAccessible(page);
  await use(button(page, 'Copy to 3 days'), 'Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
  await use(button(page, 'Save'), 'Enter');

  await expect(confirmation(page)).toBeVisible();
  const morning = '00:00-07:30@71';
  expect((await savedWeek(api, boiler.id)).days).toEqual(
    weekWith({ 0: morning, 1: morning, 2: morning, 3: morning, 6: '22:00-24:00@71' }),
  );
});

test('a draft outlives a rejection, a restart and another’s save', async ({
  page,
  api,
  boiler,
  standIn,
}) => {
  await openTab(page, 'Schedules');
  await dayRow(page, 'Monday').click();
  await press(page, /Add interval/);
  await press(page, 'Back');
  await standIn.script({ acknowledge: 'reject' });
  await press(page, 'Save');
  await expect(page.getByText('Not saved')).toBeVisible();

  await page.reload();
  await expect(dayRow(page, 'Monday')).toHaveAccessibleName(/Edited.*06:00 to 08:00/);

  await standIn.script({ acknowledge: 'accept' });
  await saveWeek(api, boiler.id, weekWith({ 0: '05:00-07:00', 5: '09:00-21:00' }));
  await expect(page.getByText('Owner saved first')).toBeVisible();
  await press(page, 'Save');
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: /^Yours/ })
    .click();
  await expectAccessible(page);
  await press(page, 'Combine and save');

  await expect(confirmation(page)).toBeVisible();
  const { days } = await savedWeek(api, boiler.id);
  expect(days).toEqual(weekWith({ 0: '06:00-08:00@70', 5: '09:00-21:00' }));
});

test('a draft that never reached the database outlives a reload, but no sign-out', async ({
  context,
  boiler,
}) => {
  // The first tab holds the database.
  const page = await context.newPage();
  await page.goto(`/boiler/${boiler.id}/schedules/ch/0`);
  await press(page, /Add interval/);
  await page.reload();
  await expect(interval(page, '06:00–08:00')).toBeVisible();

  await page.goto('/settings');
  await press(page, 'Sign out');
  await button(page, 'Continue with account').waitFor();
  expect(await page.evaluate(() => JSON.stringify(sessionStorage))).not.toContain(boiler.id);
});
