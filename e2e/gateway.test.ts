import { IDS } from '@boiler/controller/drivers/econet300/econet.menu';
import { FakeEconet } from '@boiler/controller/drivers/econet300/testing/fakeEconet';
import { MINUTE_MS, SECOND_MS } from '@boiler/shared/clock';
import type { Page } from '@playwright/test';
import { openTab } from './support/app.ts';
import { test as base, expect } from './support/fixtures.ts';
import { startEconetGateway } from './support/gateway.ts';
import { press } from './support/screens.ts';

/** Time to type an interval and save it. On a slower machine it is simply in force at once. */
const LEAD_MS = 10 * SECOND_MS;

/** A zone in which it is now about noon, so that the day does not end during the test. */
const hoursBehind = new Date().getUTCHours() - 12;
const timeZone = `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
const local = (at: number, parts: Intl.DateTimeFormatOptions) =>
  new Date(at).toLocaleString('en-GB', { timeZone, ...parts });

interface Fixtures {
  econet: FakeEconet;
  gateway: Awaited<ReturnType<typeof startEconetGateway>>;
}

const test = base.extend<Fixtures>({
  timezoneId: timeZone,

  async econet({}, use) {
    const econet = await new FakeEconet().start();
    await use(econet);
    await econet.stop();
  },

  async gateway({ econet, standIn }, use) {
    const gateway = await startEconetGateway(econet.url, standIn.url);
    await use(gateway);
    await gateway.stop();
  },
});

const field = (page: Page, name: string) => page.getByRole('textbox', { name });
const toast = (page: Page, text: string) => page.getByRole('status').filter({ hasText: text });

const valuesWritten = ({ writes }: FakeEconet, id: number) =>
  writes
    .filter((write) => write.includes(`Key=${id}&`))
    .map((write) => Number(write.split('=').at(-1)));
const heating = (econet: FakeEconet) => valuesWritten(econet, IDS.ch);

test('an ecoNET300 is paired, set, scheduled and heard from through a gateway', async ({
  page,
  api: _,
  econet,
  gateway,
}) => {
  await test.step('pairing shows its readings and writes nothing', async () => {
    const { serial, code } = await gateway.pairingDetails();
    await press(page, 'Add controller');
    await page.getByLabel('Serial').fill(serial);
    await page.getByLabel('Pairing code').fill(code);
    await press(page, 'Pair');

    for (const reading of [/^Boiler water.* 64\.4 /, /^Room: no sensor/i, /^Mixer: unknown/i]) {
      await expect(page.getByLabel(reading).filter({ visible: true })).toBeVisible();
    }
    expect(econet.writes).toEqual([]);
  });

  await test.step('a new setpoint reaches it', async () => {
    await openTab(page, 'Control');
    await press(page, 'Raise boiler setpoint');

    await expect(toast(page, 'Boiler setpoint changed to 69°')).toBeVisible();
    expect(heating(econet)).toEqual([69]);
  });

  await test.step('a saved schedule is written at its boundary, and not before', async () => {
    await page.getByRole('radio', { name: /^Auto by schedule/ }).click();
    await expect.poll(() => heating(econet)).toEqual([69, 59]);

    await openTab(page, 'Schedules');
    await press(page, new RegExp(`^${local(Date.now(), { weekday: 'long' })}`));
    await press(page, /^Add interval/);
    const boundary = Math.ceil((Date.now() + LEAD_MS) / MINUTE_MS) * MINUTE_MS;
    await field(page, 'End time').fill('20:00');
    await field(page, 'Start time').fill(local(boundary, { timeStyle: 'short' }));
    await field(page, 'Water temperature').fill('75');
    await press(page, 'Save');
    await expect(page.getByText('The controller has it').filter({ visible: true })).toBeVisible();

    const untilWritten = { timeout: 2 * MINUTE_MS, intervals: [100] };
    await expect.poll(() => heating(econet), untilWritten).toEqual([69, 59, 75]);
    expect(Date.now()).toBeGreaterThan(boundary - SECOND_MS);
  });

  await test.step('an alarm is notified, and has to be cleared at the boiler', async () => {
    econet.raiseAlarm(7, '2027-01-11 12:00:00');
    await expect(toast(page, 'Lighting failed')).toBeVisible();

    await press(page, 'Back');
    await openTab(page, 'Alarms');
    await expect(
      page.getByText('Clear this at the boiler.').filter({ visible: true }),
    ).toBeVisible();
  });

  await test.step('stopping the gateway puts the owner’s setpoints back', async () => {
    await gateway.stop();
    expect(heating(econet)).toEqual([69, 59, 75, 69]);
    expect(valuesWritten(econet, IDS.dhw)).toEqual([42, 52]);
  });
});
