import { expect } from '@playwright/test';
import { BREWER, companyWithBrewer } from '../server/testing/tax.ts';
import { textDownloadedBy } from './support/import-page.ts';
import { button } from './support/office.ts';
import { openTax } from './support/tax-page.ts';
import { test } from './support/test.ts';

test('the export of all disposals holds no asset that was kept', async ({ page }) => {
  const { admin, location, asset } = await companyWithBrewer();
  await admin.addAsset(location, { ...BREWER, code: 'BR-002' });
  await admin.call('DELETE', `/assets/${asset.id}`, {
    deleteReason: 'scrapped',
    disposedOn: '2024-06-15',
  });
  await openTax(page, admin, 'year=2024&part=disposals');

  await button(page, 'Export').click();
  const file = await textDownloadedBy(page.getByLabel('All disposals: CSV file'));

  expect(file.match(/^BR-\d+/gm)).toEqual(['BR-001']);
});

test('the assets without a category export by themselves', async ({ page }) => {
  const { admin, location } = await companyWithBrewer();
  await admin.addAsset(location, { ...BREWER, code: 'BR-002', category: 'Brewers' });
  await openTax(page, admin, 'year=2024&part=depreciation&category=');

  await button(page, 'Export').click();
  const file = await textDownloadedBy(page.getByLabel('This list, as filtered: CSV file'));

  expect(file.match(/^BR-\d+/gm)).toEqual(['BR-001']);
});
