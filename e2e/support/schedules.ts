import { randomUUID } from 'node:crypto';
import type { Circuit } from '@boiler/shared/contract/common';
import type { Schedule, Week } from '@boiler/shared/contract/schedule';
import { MINUTES_A_DAY, toMinutes } from '@boiler/shared/schedule/wallTime';
import { expect, type Page } from '@playwright/test';
import type { Api } from './standIn.ts';

/** The timeline's padding, to either side of the bar. */
const BAR_INSET = 16;
/** A finger rests before it lifts. Otherwise Chromium sees a fling, and spends the next tap on stopping it. */
const REST_S = 0.1;

export const savedWeek = (api: Api, deviceId: string, circuit: Circuit = 'ch') =>
  api<Schedule>('GET', `/devices/${deviceId}/schedules/${circuit}`);

/** Saves a week as another phone would, and waits for the controller to accept it. */
export async function saveWeek(api: Api, deviceId: string, days: Week, circuit: Circuit = 'ch') {
  const { revision } = await savedWeek(api, deviceId, circuit);
  const body = { id: randomUUID(), days, revision };
  await api('PUT', `/devices/${deviceId}/schedules/${circuit}`, body);
  await expect
    .poll(async () => (await savedWeek(api, deviceId, circuit)).revision)
    .toBe(revision + 1);
}

export const dayRow = (page: Page, day: string) =>
  page.getByRole('button', { name: new RegExp(`^${day} `) });

export const timeline = (page: Page) => page.getByRole('img', { name: /^Timeline/ });

/** A finger on the day editor's timeline, placed by the time of day. */
export async function fingerOnTimeline(page: Page) {
  const browser = await page.context().newCDPSession(page);
  await timeline(page).waitFor();
  const { x, y, width, height } = (await timeline(page).boundingBox())!;
  const touch = (type: 'touchStart' | 'touchMove', minute: number) =>
    browser.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [
        {
          x: x + BAR_INSET + ((width - 2 * BAR_INSET) * minute) / MINUTES_A_DAY,
          y: y + 0.7 * height,
        },
      ],
    });

  let at = 0;
  return {
    press: (time: string) => touch('touchStart', (at = toMinutes(time))),
    async slideTo(time: string, steps = 8) {
      const from = at;
      at = toMinutes(time);
      for (let step = 1; step <= steps; step++) {
        await touch('touchMove', from + ((at - from) * step) / steps);
      }
    },
    lift: () =>
      browser.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
        timestamp: Date.now() / 1000 + REST_S,
      }),
  };
}

export async function dragOnTimeline(page: Page, from: string, to: string) {
  const finger = await fingerOnTimeline(page);
  await finger.press(from);
  await finger.slideTo(to);
  await finger.lift();
}
