import { expect } from '@playwright/test';
import { BREWER, companyWithBrewer } from '../server/testing/tax.ts';
import { button, link } from './support/office.ts';
import { confirm, headline, openTax } from './support/tax-page.ts';
import { test } from './support/test.ts';

test('a total to which no asset can add is unknown, not 0', async ({ page }) => {
  const { admin } = await companyWithBrewer({ costCents: null });

  await openTax(page, admin, 'year=2024');

  await expect(headline(page, 'Depreciation in 2024')).toHaveText([
    'Unknown',
    '1 of 1 asset missing figures',
  ]);
  await expect(page.getByRole('cell', { name: '$0.00' })).toHaveCount(0);
});

test('a missing life is filled in for all that match the search, and no others', async ({
  page,
}) => {
  const { admin, location } = await companyWithBrewer({ usefulLifeYears: null });
  await admin.addAsset(location, { ...BREWER, name: 'Urn', usefulLifeYears: null });
  await openTax(page, admin, 'year=2024');

  await link(page, '2 assets without a useful life').click();
  await page.getByLabel('Search this list').fill('brewer');
  await button(page, 'Fill in all matches').click();
  await page.getByLabel('Useful life (years)').fill('5');
  await confirm(page, 'Fill in');

  await expect(headline(page, 'Depreciation in 2024')).toHaveText([
    '$240.00',
    '1 of 2 assets missing figures',
  ]);
});

test('a missing cost is filled in for the selected asset', async ({ page }) => {
  const { admin, location } = await companyWithBrewer({ costCents: null });
  await admin.addAsset(location, { ...BREWER, name: 'Urn', costCents: null });
  await openTax(page, admin, 'year=2024&part=missing');

  await page.getByLabel('Select Brewer BR-001').check();
  await button(page, 'Fill in selected').click();
  await page.getByLabel('Cost of each').fill('1,200.00');
  await confirm(page, 'Fill in');

  await expect(headline(page, 'Closing book value')).toHaveText([
    '$960.00',
    '1 of 2 assets missing figures',
  ]);
});

test('a missing rate is filled in without changing the rates that are set', async ({ page }) => {
  const { admin } = await companyWithBrewer();
  await admin.addAsset(await admin.addLocation(), BREWER);
  await openTax(page, admin, 'year=2024');

  await link(page, '1 location without a rate').click();
  await button(page, 'Fill in all').click();
  await page.getByLabel('Use-tax rate').fill('5');
  await confirm(page, 'Set rate');

  await expect(headline(page, 'Use tax due')).toHaveText(['$166.50', '2 assets']);
});

test('a filed year does not offer to replace a rate that was set since', async ({ page }) => {
  const { admin } = await companyWithBrewer();
  const depot = await admin.addLocation();
  await admin.addAsset(depot, BREWER);
  await admin.call('POST', '/tax/filings', { year: 2024 });
  await admin.call('PUT', '/use-tax-rates', { locationIds: [depot.id], useTaxRate: 5 });

  await openTax(page, admin, 'year=2024&part=missing');

  await expect(link(page, 'Set rates in Settings')).toBeVisible();
  await expect(button(page, 'Fill in all')).toBeHidden();
});
