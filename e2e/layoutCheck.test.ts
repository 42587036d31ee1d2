import { expect, test } from '@playwright/test';
import { expectTidyText, layoutFaultsIn } from './support/layout.ts';

// Every layout test trusts this check, so it must be seen to fail.
test('the layout check finds each kind of fault, and passes text that scrolls', async ({
  page,
}) => {
  await page.setContent(`
    <main style="font: 16px monospace">
      <p style="width: 40px; overflow: hidden">Supervision</p>
      <p style="width: 40px; border: 1px solid">Extinguishing</p>
      <p style="width: 40px; overflow-wrap: break-word">Ignition</p>
      <p style="margin-bottom: -34px">Target</p><p>Room</p>
    </main>
    <aside style="height: 20px; overflow-y: auto"><p>One</p><p>Two</p><p>Three</p></aside>`);

  expect(await layoutFaultsIn(page.getByRole('main'))).toEqual([
    '"Supervision" is clipped',
    '"Extinguishing" is clipped',
    '"Ignition" breaks across lines',
    '"Target" overlaps "Room"',
  ]);
  await expectTidyText(page.getByRole('complementary'));
});
