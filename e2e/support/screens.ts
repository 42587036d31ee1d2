import type { Page } from '@playwright/test';

export const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: typeof name === 'string' }).click();

/** Opens a settings row's sheet, types a value and saves it. */
export async function editRow(page: Page, row: string, text: string) {
  await press(page, new RegExp(`^${row}`));
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('textbox').fill(text);
  await sheet.getByRole('textbox').press('Enter');
}
