import { expect, type Page } from '@playwright/test';
import { emptyCompany } from '../server/testing/companies.ts';
import { axeFindings } from './support/axe.ts';
import { commit, uploadAs } from './support/import-page.ts';
import { button, link } from './support/office.ts';
import { test } from './support/test.ts';

const REPORT = [
  'Sales by Customer Summary,,,',
  ',Oct 2025,Nov 2025,Total',
  'Gull Diner,1200.00,1100.00,2300.00',
  'Pike Bakery LLC,400.00,(50.00),350.00',
  'Cash sales,90.00,,90.00',
  'TOTAL,1690.00,1055.00,2745.00',
].join('\n');

async function previewReport(page: Page) {
  const { admin } = await emptyCompany();
  await admin.addAccount({ name: 'Gull Diner' });
  await admin.addAccount({ name: 'Pike Bakery' });
  await uploadAs(page, admin, 'revenue', REPORT);
  await expect(page.getByRole('note')).toContainText('$5.00 less than the file’s own total');
}

async function settleNamesAndImport(page: Page) {
  await page.getByLabel('The rows are right: import them').check();
  await button(page, 'Same as Pike Bakery').click();
  await page.getByLabel('Ignore them, in later files too').check();
  await commit(page, '2 months');
  await link(page, 'Remembered names').click();
}

test('names are settled in the preview, and can be changed afterwards', async ({ page }) => {
  await previewReport(page);
  await settleNamesAndImport(page);

  await button(page, 'Change Pike Bakery LLC').click();
  await page.getByLabel('Ignore it').check();
  await button(page, 'Save').click();

  await expect(page.getByRole('row', { name: 'Pike Bakery LLC' })).toContainText('Ignored');
});

test('axe finds nothing in a revenue preview or its names', { tag: '@axe' }, async ({ page }) => {
  await previewReport(page);
  expect(await axeFindings(page)).toEqual([]);

  await settleNamesAndImport(page);
  await expect(button(page, 'Change Cash sales')).toBeVisible();
  expect(await axeFindings(page)).toEqual([]);
});
