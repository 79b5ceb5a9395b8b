import { expect } from '@playwright/test';
import { importList } from '../server/testing/imports.ts';
import { BREWER, companyWithBrewer, payAll, setRate, settleAll } from '../server/testing/tax.ts';
import { axeFindings } from './support/axe.ts';
import { button, heading, link } from './support/office.ts';
import { confirm, headline, openTax, rowCells } from './support/tax-page.ts';
import { test } from './support/test.ts';

const USE_TAX = 'year=2024&part=use-tax';

test('a location that is marked paid is listed under Payments', async ({ page }) => {
  const { admin } = await companyWithBrewer();
  await openTax(page, admin, USE_TAX);

  await button(page, 'Mark paid: Harbor Café · Front counter').click();
  await page.getByLabel('Date paid').fill('2025-01-20');
  await confirm(page, 'Mark paid');
  await link(page, 'Payments').click();

  await expect(rowCells(page)).toContainText(['Brewer', 'Jan 20, 2025', '8.875%', '$106.50']);
});

test('one selected asset of a location can be marked as paid to the vendor', async ({ page }) => {
  const { admin, location } = await companyWithBrewer();
  await admin.addAsset(location, { ...BREWER, name: 'Urn', costCents: 80_000 });
  await openTax(page, admin, USE_TAX);

  await link(page, 'Harbor Café · Front counter').click();
  await page.getByLabel('Select Brewer BR-001').check();
  await button(page, 'Mark selected paid').click();
  await page.getByLabel('To the vendor').check();
  await confirm(page, 'Mark paid');

  await expect(headline(page, 'Use tax due')).toHaveText(['$71.00', '1 asset']);
  expect(await admin.list('/tax/payments?year=2024')).toMatchObject([{ paidOn: null }]);
});

test('marking all matches paid leaves the other locations unpaid', async ({ page }) => {
  const { admin } = await companyWithBrewer();
  await admin.addAsset(await admin.addLocation({ name: 'Depot', useTaxRate: 5 }), BREWER);
  await openTax(page, admin, `${USE_TAX}&q=harbor`);

  await button(page, 'Mark all matches paid').click();
  await confirm(page, 'Mark paid');

  await expect(headline(page, 'Use tax due')).toHaveText(['$60.00', '1 asset']);
});

test('marking all paid goes on past one call, and reports what it skipped', async ({ page }) => {
  const { admin } = await companyWithBrewer({ costCents: null });
  const rows = Array.from({ length: 501 }, (_, index) => `UR-${index},Urn,Harbor Café,1200,No`);
  await importList(admin, 'assets', ['Code,Name,Account,Cost,Use tax paid', ...rows]);
  await openTax(page, admin, USE_TAX);

  await button(page, 'Mark all paid').click();
  await confirm(page, 'Mark paid');

  await expect(page.getByLabel('Confirmation')).toHaveText(
    'Marked 501 assets paid: $53,356.50. Skipped 1 asset without a cost or a rate.',
  );
});

test('a payment in the future is refused at its field', async ({ page }) => {
  const { admin } = await companyWithBrewer();
  await openTax(page, admin, USE_TAX);

  await button(page, 'Mark all paid').click();
  await page.getByLabel('Date paid').fill('2099-01-01');
  await confirm(page, 'Mark paid');

  await expect(page.getByLabel('Date paid')).toHaveAccessibleDescription(/future/);
});

test('an undone payment is due again', async ({ page }) => {
  const { admin } = await companyWithBrewer();
  await admin.call('POST', '/tax/payments', { year: 2024, all: true });
  await openTax(page, admin, 'year=2024&part=payments');

  await button(page, 'Undo: Brewer BR-001').click();
  await confirm(page, 'Undo');

  await expect(heading(page, 'No payments yet')).toBeVisible();
  await expect(headline(page, 'Use tax due')).toContainText(['$106.50']);
});

test('a location that was partly paid after filing shows what is left', async ({ page }) => {
  const { admin, location, asset } = await companyWithBrewer();
  await admin.addAsset(location, { ...BREWER, costCents: 80_000 });
  await admin.call('POST', '/tax/filings', { year: 2024 });
  await admin.call('POST', '/tax/payments', { year: 2024, assetIds: [asset.id] });

  await openTax(page, admin, USE_TAX);

  await expect(rowCells(page)).toContainText(['$71.00 still unpaid']);
});

/** 106.50 was paid on a cost of 1,200.00, which should have been 2,000.00. */
async function companyWithShortfall() {
  const company = await companyWithBrewer();
  await payAll(company.admin, 2024);
  await company.admin.edit(`/assets/${company.asset.id}`, { costCents: 200_000 });
  return company;
}

test('a shortfall is found from the notice and settled', { tag: '@axe' }, async ({ page }) => {
  const { admin } = await companyWithShortfall();
  await openTax(page, admin, 'year=2024');

  await link(page, '$71.00 short on 1 asset').click();
  await expect(rowCells(page)).toContainText(['Now $2,000.00', '$71.00 short']);
  expect(await axeFindings(page)).toEqual([]);
  await button(page, 'Settle all').click();
  await confirm(page, 'Settle');

  await expect(page.getByLabel('Confirmation')).toHaveText('Settled 1 asset: $71.00 paid');
});

test('a settlement is taken back from another year’s report', async ({ page }) => {
  const { admin } = await companyWithShortfall();
  await settleAll(admin, 2025);
  await openTax(page, admin, 'year=2024&part=payments');

  await button(page, 'Take back the settlement: Brewer BR-001').click();
  await confirm(page, 'Take back');

  await expect(link(page, '$71.00 short on 1 asset')).toBeVisible();
});

test('one state is marked paid from the subtotals', { tag: '@axe' }, async ({ page }) => {
  const { admin } = await companyWithBrewer();
  await admin.addAsset(await admin.addLocation({ state: 'OR', useTaxRate: 5 }), BREWER);
  await openTax(page, admin, USE_TAX);

  await link(page, 'By state, county and city').click();
  await expect(link(page, 'OR')).toBeVisible();
  expect(await axeFindings(page)).toEqual([]);
  await button(page, 'Mark paid: the locations in no state').click();
  await confirm(page, 'Mark paid');

  await expect(headline(page, 'Use tax due')).toHaveText(['$60.00', '1 asset']);
});

test('a bookkeeper reads each part of the report, and is offered no change', async ({ page }) => {
  const { admin, location } = await companyWithShortfall();
  await setRate(admin, location, 9, '2025-07-01');
  await admin.addAsset(await admin.addLocation({ name: 'Depot' }), { name: 'Urn' });
  await openTax(page, await admin.addMember({ canViewReports: true }), 'year=2024');
  const changes = /Mark|Settle|Undo|Take back|Fill in|Reopen|Set rate|Select|Rates by date/;

  for (const [part, shown] of [
    ['Use tax', 'Depot'],
    ['Payments', '$71.00 short'],
    ['Rates', '9% from Jul 1, 2025'],
    ['What is missing', 'Urn'],
  ] as const) {
    await link(page, part).click();
    await expect(page.locator('tbody')).toContainText(shown);
    await expect(page.getByRole('button', { name: changes })).toHaveCount(0);
    await expect(page.getByRole('table').getByRole('checkbox')).toHaveCount(0);
  }
});
