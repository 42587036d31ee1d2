import type { Device } from '@boiler/shared/contract/device';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { OWNER_EMAIL, signUp } from './app.ts';
import { pairThroughApi, startStandIn, type Api, type StandIn } from './standIn.ts';

interface Fixtures {
  /** `test.use({ scripted: false })` gives the boiler its simulated past week. */
  scripted: boolean;
  /** Off only for a test that throws in the page on purpose. */
  failOnPageErrors: boolean;
  standIn: StandIn;
  /** The owner's API. Asking for it signs `page` in, and leaves it on the Device list. */
  api: Api;
  /** The paired, online boiler. Asking for it leaves `page` on its Status tab. */
  boiler: Device;
  /** Another person's phone, on Sign-in at `path`. */
  anotherPhone: (path?: string) => Promise<Page>;
}

/** An error that nothing in the app caught fails the test that met it. */
function watchForErrors(context: BrowserContext) {
  const errors: string[] = [];
  context.on('weberror', (thrown) => errors.push(String(thrown.error().stack)));
  return () => expect(errors, 'uncaught errors in the page').toEqual([]);
}

export const test = base.extend<Fixtures>({
  scripted: [true, { option: true }],
  failOnPageErrors: [true, { option: true }],

  async standIn({ scripted }, use) {
    const standIn = await startStandIn({ scripted });
    await use(standIn);
    await standIn.remove();
  },

  baseURL: ({ standIn }, use) => use(standIn.url),

  async context({ context, failOnPageErrors }, use) {
    const expectNoErrors = watchForErrors(context);
    await use(context);
    if (failOnPageErrors) expectNoErrors();
  },

  async api({ page, standIn }, use) {
    await page.goto('/');
    await signUp(page, OWNER_EMAIL, 'Owner');
    await use(await standIn.apiAs(OWNER_EMAIL));
  },

  async boiler({ page, api }, use) {
    const boiler = await pairThroughApi(api);
    await page.getByRole('button', { name: boiler.name }).click();
    await page.getByRole('tablist').waitFor();
    await use(boiler);
  },

  async anotherPhone({ browser, standIn }, use) {
    const context = await browser.newContext({ baseURL: standIn.url });
    const expectNoErrors = watchForErrors(context);
    await use(async (path = '/') => {
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await context.close();
    expectNoErrors();
  },
});

export { expect };
