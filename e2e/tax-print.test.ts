import { expect, type Page } from '@playwright/test';
import { print } from '../server/testing/printed-pages.ts';
import { companyWithAssets } from './support/companies.ts';
import { button, heading, link, PHONE_WINDOW } from './support/office.ts';
import { openTax } from './support/tax-page.ts';
import { test } from './support/test.ts';

const NOT_WHOLE = 'This printout is not the whole list';

async function openDepreciation(page: Page, assetCount: number) {
  const { admin } = await companyWithAssets(assetCount);
  await openTax(page, admin, 'year=2024&part=depreciation');
  await expect(button(page, 'Print')).toBeVisible();
}

test('paper has a heading in place of the sidebar and the controls', async ({ page }) => {
  await openDepreciation(page, 1);

  await page.emulateMedia({ media: 'print' });

  await expect(heading(page, 'Cascade Coffee · Tax 2024 · Depreciation')).toBeVisible();
  await expect(link(page, 'Dashboard')).toBeHidden();
  await expect(page.getByRole('button')).toHaveCount(0);
});

test('a dark screen prints in light colours', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openDepreciation(page, 1);

  await page.evaluate(() => dispatchEvent(new Event('beforeprint')));

  await expect(page.locator('html')).toHaveAttribute('data-mantine-color-scheme', 'light');
});

test('Print gives the browser the rows of every page', async ({ page }) => {
  // Headless Chromium has no print dialog.
  await page.addInitScript(`
    print = () => { document.title = document.querySelectorAll('tbody tr').length + ' rows' };
  `);
  await openDepreciation(page, 51);

  await button(page, 'Print').click();

  await expect(page).toHaveTitle('51 rows');
  await expect(page.getByText(NOT_WHOLE)).toHaveCount(0);
});

test("one page of rows, printed by the browser's own command, says that there are more", async ({
  page,
}) => {
  await openDepreciation(page, 51);

  await page.emulateMedia({ media: 'print' });

  await expect(page.getByText(NOT_WHOLE)).toBeVisible();
});

test('a narrow window prints no blank sheets after the last row', async ({ page }) => {
  await page.setViewportSize(PHONE_WINDOW);
  await openDepreciation(page, 8);

  const sheets = await print(await page.pdf({ preferCSSPageSize: true }));

  expect(sheets.map(({ text }) => text)).toEqual([expect.stringContaining('BR-008')]);
});
