import { readFile } from 'node:fs/promises';
import { expect, type Download, type Page } from '@playwright/test';
import { axeFindings } from './support/axe.ts';
import { companyWithEachLight } from './support/companies.ts';
import { button, openAs, rows } from './support/office.ts';
import { test } from './support/test.ts';

async function choose(page: Page, choice: string | RegExp): Promise<void> {
  await button(page, 'Export').click();
  await page.getByRole('menuitem', { name: choice }).click();
}

async function exportAs(page: Page, choice: string | RegExp): Promise<Download> {
  const download = page.waitForEvent('download');
  await choose(page, choice);
  return download;
}

async function linesUnderHeader(download: Download): Promise<string[]> {
  const file = await readFile(await download.path(), 'utf8');
  return file.trimEnd().split('\r\n').slice(1);
}

async function openRedAssets(page: Page): Promise<void> {
  const { admin } = await companyWithEachLight();
  await openAs(page, admin, '/equipment?status=red');
}

test('a list exports as it is filtered', async ({ page }) => {
  await openRedAssets(page);

  const download = await exportAs(page, 'This list, as filtered: CSV file');

  expect(await linesUnderHeader(download)).toEqual([expect.stringContaining('Grinder')]);
});

test('a filtered list also exports in full', async ({ page }) => {
  await openRedAssets(page);

  const download = await exportAs(page, 'All assets: CSV file');

  expect(await linesUnderHeader(download)).toHaveLength(3);
});

test('a tab of the accounts is a filter, which the export of all leaves out', async ({ page }) => {
  const { admin } = await companyWithEachLight();
  await admin.addAccount({ name: 'Pier' });
  await openAs(page, admin, '/accounts?only=lacksRevenue');

  const download = await exportAs(page, 'All accounts: CSV file');

  expect(await linesUnderHeader(download)).toHaveLength(3);
});

for (const [address, fileName] of Object.entries({
  '/accounts': 'accounts',
  '/locations': 'locations',
  '/attention': 'misplaced-assets',
  '/changes': 'changes',
})) {
  test(`${address} exports a workbook named for its table and the day`, async ({ page }) => {
    const { admin } = await companyWithEachLight();
    await openAs(page, admin, address);

    const download = await exportAs(page, /^All .*: Excel workbook$/);

    expect(download.suggestedFilename()).toMatch(new RegExp(`^${fileName}-[\\d-]{10}\\.xlsx$`));
  });
}

test('a download that is cut off says that nothing was exported', async ({ page }) => {
  await openRedAssets(page);
  await page.route('**/api/exports/**', (route) => route.abort('connectionreset'));

  await choose(page, 'All assets: CSV file');

  await expect(page.getByRole('alert')).toContainText('Nothing was exported.');
});

test('a field editor is offered no export', async ({ page }) => {
  const { admin } = await companyWithEachLight();

  await openAs(page, await admin.addEditor());

  await expect(rows(page)).toHaveCount(3);
  await expect(button(page, 'Export')).toBeHidden();
});

test('axe finds nothing on the Export menu', async ({ page }) => {
  await openRedAssets(page);
  await button(page, 'Export').click();
  await expect(page.getByRole('menu')).toHaveCSS('opacity', '1');

  expect(await axeFindings(page)).toEqual([]);
});

test('the accounts also export their revenue by month', async ({ page }) => {
  const { admin } = await companyWithEachLight();
  await openAs(page, admin, '/accounts');

  const download = await exportAs(page, 'Revenue by month: CSV file');

  expect(download.suggestedFilename()).toMatch(/^revenue-by-month-/);
});
