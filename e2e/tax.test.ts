import { expect, type Page } from '@playwright/test';
import { emptyCompany } from '../server/testing/companies.ts';
import { BREWER, companyWithBrewer } from '../server/testing/tax.ts';
import { axeFindings } from './support/axe.ts';
import { button, heading, link, openAs, PHONE_WINDOW } from './support/office.ts';
import { confirm, headline, openTax, rowCells, totalCells } from './support/tax-page.ts';
import { test } from './support/test.ts';

const SALE = { deleteReason: 'sold', disposedOn: '2024-06-15', proceedsCents: 100_000 };

/** 2024 was filed, and then the brewer's cost went from 1,200.00 to 1,500.00. */
async function companyWithCorrection() {
  const company = await companyWithBrewer();
  await company.admin.call('POST', '/tax/filings', { year: 2024 });
  await company.admin.edit(`/assets/${company.asset.id}`, { costCents: 150_000 });
  return company;
}

test('1,200.00 over 5 years, bought on 1 January, depreciates by 240.00', async ({ page }) => {
  const { admin } = await companyWithBrewer();
  await openAs(page, admin);

  await link(page, 'Tax').click();
  await page.getByLabel('Year', { exact: true }).selectOption('2024');
  await link(page, 'Depreciation').click();

  await expect(rowCells(page)).toHaveText([
    /Brewer/,
    'Jan 1, 2024',
    '5 years',
    '$1,200.00',
    '$0.00',
    '$0.00' + '$1,200.00 added',
    '$240.00',
    '$240.00',
    '$960.00',
  ]);
});

test('an address without a usable year opens last year', async ({ page }) => {
  const { admin } = await emptyCompany();

  await openTax(page, admin, 'year=soon');

  await expect(heading(page, `No assets in ${new Date().getUTCFullYear() - 1}`)).toBeVisible();
});

test('a year that is not over says so, and cannot be filed', async ({ page }) => {
  const { admin } = await companyWithBrewer();

  await openAs(page, admin, `/tax?year=${new Date().getUTCFullYear()}`);

  await expect(page.locator('hgroup')).toContainText('Its depreciation runs to December.');
  await expect(button(page, 'Mark as filed')).toBeHidden();
});

test('an editor has no Tax page', async ({ page }) => {
  const { admin } = await emptyCompany();

  await openAs(page, await admin.addEditor(), '/tax');

  await expect(link(page, 'Tax')).toBeHidden();
  await expect(page.getByRole('main').getByRole('heading').first()).not.toHaveText('Tax');
});

test('a category of the roll-forward opens to its assets', async ({ page }) => {
  const { admin, location } = await companyWithBrewer();
  await admin.addAsset(location, { ...BREWER, name: 'Mill', category: 'Grinders' });
  await openTax(page, admin, 'year=2024');

  await link(page, 'No category').first().click();

  await expect(rowCells(page).getByRole('link')).toHaveText(['Brewer']);
});

test('the total cost leads to the closing book value, also when an asset lacks a life', async ({
  page,
}) => {
  const { admin, location } = await companyWithBrewer();
  await admin.addAsset(location, { ...BREWER, costCents: 50_000, usefulLifeYears: null });

  await openTax(page, admin, 'year=2024');

  await expect(totalCells(page)).toContainText(['$1,700.00', '$500.00', '$240.00', '$960.00']);
});

test('the depreciation total shows the additions and disposals that lead to its closing', async ({
  page,
}) => {
  const { admin, asset } = await companyWithBrewer();
  await admin.call('DELETE', `/assets/${asset.id}`, SALE);

  await openTax(page, admin, 'year=2024&part=depreciation');

  await expect(totalCells(page)).toContainText([
    '$1,200.00 added',
    '$120.00',
    '$1,080.00 disposed',
  ]);
});

test('a sale shows its book value, proceeds and loss', async ({ page }) => {
  const { admin, asset } = await companyWithBrewer();
  await admin.call('DELETE', `/assets/${asset.id}`, SALE);

  await openTax(page, admin, 'year=2024&part=disposals');

  await expect(rowCells(page)).toContainText([
    'Jun 15, 2024',
    'Sold',
    '$1,080.00',
    '$1,000.00',
    '-$80.00',
  ]);
  await expect(totalCells(page)).toContainText(['$1,200.00', '$1,080.00', '$1,000.00', '-$80.00']);
});

test('a location of the property listing opens to its assets, and marks what is assumed', async ({
  page,
}) => {
  const { admin } = await companyWithBrewer();
  await openTax(page, admin, 'year=2024&part=property');

  await link(page, 'Harbor Café · Front counter').click();

  await expect(rowCells(page)).toContainText(['Brewer', 'Assumed', '$1,200.00']);
});

test('the property listing follows the chosen date', async ({ page }) => {
  const { admin } = await companyWithBrewer();
  await openTax(page, admin, 'year=2024&part=property');

  await page.getByLabel('Assessment date').pressSequentially('12312023');

  await expect(heading(page, 'Property at each location on Dec 31, 2023')).toBeVisible();
  await expect(heading(page, 'Nothing was held on this date')).toBeVisible();
});

test('the workbook is that of the chosen year and date', async ({ page }) => {
  const { admin } = await companyWithBrewer();
  await openTax(page, admin, 'year=2024&date=2024-04-01');
  const request = page.waitForRequest(/format=xlsx/);
  const download = page.waitForEvent('download');

  await button(page, 'Download workbook').click();

  expect((await request).url()).toContain('/tax?year=2024&format=xlsx&date=2024-04-01');
  expect((await download).suggestedFilename()).toBe('tax-report-2024.xlsx');
});

test('a filed year is marked in the year picker', async ({ page }) => {
  const { admin } = await companyWithBrewer();
  await openTax(page, admin, 'year=2024');

  await button(page, 'Mark as filed').click();
  await confirm(page, 'Mark as filed');

  await expect(page.getByRole('option', { selected: true })).toHaveText('2024 (filed)');
});

test('a correction to a filed year is listed as a difference', async ({ page }) => {
  const { admin } = await companyWithCorrection();
  await openTax(page, admin, 'year=2024');

  await link(page, 'Since filing').click();

  await expect(rowCells(page)).toContainText([
    'Cost: $1,200.00 → $1,500.00',
    '+$60.00',
    '+$240.00',
  ]);
});

test('a filed year says on its first page that it has differences', async ({ page }) => {
  const { admin } = await companyWithCorrection();

  await openTax(page, admin, 'year=2024');

  await expect(page.getByText('differ from what was filed for 1 asset')).toBeVisible();
});

test('the year after a corrected filing explains its opening', async ({ page }) => {
  const { admin } = await companyWithCorrection();

  await openTax(page, admin, 'year=2025');

  await expect(page.getByRole('note')).toContainText('open $240.00 higher, at $1,200.00');
});

test('a reopened year takes in its corrections', async ({ page }) => {
  const { admin } = await companyWithCorrection();
  await openTax(page, admin, 'year=2024');

  await button(page, 'Reopen').click();
  await confirm(page, 'Reopen');

  await expect(headline(page, 'Depreciation in 2024')).toContainText(['$300.00']);
});

test('a report that did not load says so', async ({ page }) => {
  const { admin } = await emptyCompany();
  await page.route('**/api/tax?*', (route) => route.abort());

  await openTax(page, admin);

  await expect(heading(page, 'The tax report did not load')).toBeVisible();
});

async function openWithGap(page: Page, query: string) {
  const { admin, location } = await companyWithCorrection();
  await admin.addAsset(location, { name: 'Urn' });
  await openTax(page, admin, query);
  await expect(totalCells(page)).toContainText(['Total']);
}

test('axe finds nothing on the roll-forward', async ({ page }) => {
  await openWithGap(page, 'year=2025');

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on the use tax', async ({ page }) => {
  await openWithGap(page, 'year=2025&part=use-tax');

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on the property listing', async ({ page }) => {
  await openWithGap(page, 'year=2025&part=property');

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on the differences since filing', async ({ page }) => {
  await openWithGap(page, 'year=2024&part=differences');

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on the depreciation in a narrow window', async ({ page }) => {
  await page.setViewportSize(PHONE_WINDOW);
  await openWithGap(page, 'year=2025&part=depreciation');

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on the dialog that marks use tax paid', async ({ page }) => {
  await openWithGap(page, 'year=2025&part=use-tax');
  await button(page, 'Mark all paid').click();
  await expect(page.getByRole('dialog')).toBeVisible();

  expect(await axeFindings(page)).toEqual([]);
});
